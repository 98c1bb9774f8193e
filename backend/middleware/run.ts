import type { Request, RequestHandler, Response } from 'express';

/** Runs a piece of Express middleware as one step of a handler. */
export function run(middleware: RequestHandler, req: Request, res: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    void middleware(req, res, (error?: unknown) => (error ? reject(error) : resolve()));
  });
}
