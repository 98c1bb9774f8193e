import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';

/** Runs a piece of Express middleware as one step of a handler. */
export async function run(middleware: RequestHandler, req: Request, res: Response): Promise<void> {
  await promisify((next: (error?: unknown) => void) => void middleware(req, res, next))();
}
