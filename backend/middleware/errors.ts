import { CircleRefusal } from '@home-safety/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../services/refusal';

export const notFound = (): Refusal => new Refusal(404, 'not_found', "We couldn't find that.");

export const tooLarge = (): Refusal => new Refusal(413, 'too_large', 'That is too large to send.');

export const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', "We're busy right now. Please try again in a moment.");

/** Answers every failure in the one error shape, and never with its details. */
export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, _req, res, _next) => {
    const refusal = refusalFor(error);
    // A caller who hangs up during a download is not a fault.
    if (refusal.status >= 500 && !res.destroyed) log.error({ err: error }, 'request failed');
    if (res.headersSent) res.destroy();
    else res.status(refusal.status).type('json').json(refusal.body);
  };
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof CircleRefusal) return new Refusal(error.status, error.code, error.message);
  const { status, name, isAxiosError } = Object(error) as Partial<Refusal & { isAxiosError: boolean }>;
  // Express and its body parser mark a request that they cannot read with a 4xx status.
  if (!isAxiosError && status !== undefined && status < 500) {
    if (status === 404) return notFound();
    if (status === 413) return tooLarge();
    return new Refusal(400, 'unreadable', "We couldn't read that request.");
  }
  if (name?.startsWith('Mongo')) return unavailable();
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}
