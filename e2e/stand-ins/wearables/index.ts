import express, { type Express } from 'express';

export const createWearableStandIns: () => Express = () => express();

/** The server's settings that point it at the stand-ins, which are mounted at `url`. */
export const wearableStandInEnv: (url: string) => Record<string, string> = () => ({});
