import { type ApiErrorBody, apiErrorSchema } from '@home-safety/domain';
import { isAxiosError } from 'axios';

export interface Problem extends Partial<ApiErrorBody['error']> {
  /**
   * `unreachable`: no answer, or none in time. `refused`: our server said no, and would again.
   * `failed`: anything else, which is worth another try.
   */
  kind: 'unreachable' | 'refused' | 'failed';
  status?: number;
}

const WORTH_RETRYING = [401, 408, 429];

export function problemOf(error: unknown): Problem {
  if (!isAxiosError(error)) return { kind: 'failed' };
  if (!error.response) return { kind: 'unreachable' };
  const { status } = error.response;
  const body = apiErrorSchema.safeParse(error.response.data).data?.error;
  const refused = body && status < 500 && !WORTH_RETRYING.includes(status);
  return { ...body, kind: refused ? 'refused' : 'failed', status };
}
