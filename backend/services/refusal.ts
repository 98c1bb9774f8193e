import type { ApiErrorBody } from '@home-safety/domain';

type Details = Pick<ApiErrorBody['error'], 'fields' | 'requestedAt'>;

/** Thrown anywhere under a route to answer with the one error shape. The message is shown as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get body(): ApiErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** A refusal that a form shows beside one input. */
export function fieldRefusal(status: number, code: string, field: string, message: string): Refusal {
  return new Refusal(status, code, message, { fields: { [field]: message } });
}
