export type MedicinesRoutes = Record<never, undefined>;
