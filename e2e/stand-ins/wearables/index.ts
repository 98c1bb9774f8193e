import express, { type Express } from 'express';

export const wearableStandIns: () => { app: Express } = () => ({ app: express() });

export const wearableStandInSettings: (url: string) => Record<string, string> = () => ({});
