import express, { type Request, type Response } from 'express';
import { tooLarge } from './errors';
import { run } from './run';

/** A schema reports each wrong value, and a million reports take seconds and hundreds of megabytes. */
export const MAX_BODY_VALUES = 50_000;

export function jsonBodyReader(maxBytes: number): (req: Request, res: Response) => Promise<void> {
  const readJson = express.json({ limit: maxBytes });
  return async (req, res) => {
    await run(readJson, req, res);
    if (hasTooManyValues(req.body)) throw tooLarge();
  };
}

/** Without recursion, since a body may be nested deeper than the stack. */
function hasTooManyValues(body: unknown): boolean {
  const found = [body];
  for (const value of found) {
    if (typeof value !== 'object' || value === null) continue;
    for (const inner of Object.values(value)) if (found.push(inner) > MAX_BODY_VALUES) return true;
  }
  return false;
}
