import express, { type Express } from 'express';

export const createOpenFdaStandIn: (options: { labelsFile?: string }) => Express = () => express();
