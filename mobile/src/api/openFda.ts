import { type CountRows, countRowsSchema, type LabelQuery } from '@home-safety/domain';
import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';
import { createApi } from './client';
import { labelServiceOverride } from './labelServiceAddress';

export type LabelServiceProblem = 'unreachable' | 'slow' | 'busy' | 'failed';

export interface LabelPage {
  records: unknown[];
  total: number;
}

// A client of its own, so that the member's session token never reaches openFDA.
const openFda = createApi(labelServiceOverride ?? 'https://api.fda.gov');

const countReplySchema = z.object({ results: countRowsSchema });
const labelReplySchema = z.object({
  meta: z.object({ results: z.object({ total: z.number() }) }),
  results: z.array(z.unknown()),
});
const noMatchSchema = z.object({ error: z.object({ code: z.literal('NOT_FOUND') }) });

/** Null when nothing matches. Any other 404, such as a proxy's, is a failure. */
async function ask(params: LabelQuery, signal?: AbortSignal): Promise<unknown> {
  try {
    return (await openFda.get<unknown>('/drug/label.json', { params, signal })).data;
  } catch (error) {
    if (isAxiosError(error) && noMatchSchema.safeParse(error.response?.data).success) return null;
    throw error;
  }
}

export async function countLabels(query: LabelQuery, signal?: AbortSignal): Promise<CountRows> {
  const reply = await ask(query, signal);
  return reply === null ? [] : countReplySchema.parse(reply).results;
}

export async function fetchLabels(query: LabelQuery, signal?: AbortSignal): Promise<LabelPage> {
  const reply = await ask(query, signal);
  if (reply === null) return { records: [], total: 0 };
  const { meta, results } = labelReplySchema.parse(reply);
  return { records: results, total: meta.results.total };
}

export function labelServiceProblem(error: unknown): LabelServiceProblem {
  if (!isAxiosError(error)) return 'failed';
  if (error.response) return error.response.status === 429 ? 'busy' : 'failed';
  return error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT
    ? 'slow'
    : 'unreachable';
}
