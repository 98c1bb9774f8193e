import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ProviderError, type Tokens } from './provider';

const CALL_TIMEOUT_MS = 10_000;
const MAX_PAGES = 50;

const client = axios.create({
  headers: { 'User-Agent': 'SeniorHomeSafety/1.0' },
  maxContentLength: 20_000_000,
  maxRedirects: 0,
  validateStatus: null,
});

/** Resolves for any HTTP status. Axios's own errors hold the request's secrets, so they stop here. */
export async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    return await client.request({ ...request, signal: AbortSignal.timeout(CALL_TIMEOUT_MS) });
  } catch (error) {
    throw new ProviderError('failed', `No reply (${axios.isAxiosError(error) ? error.code : 'unknown'})`);
  }
}

export function postForm(
  url: string,
  fields: Record<string, string>,
  headers?: Record<string, string>,
): Promise<AxiosResponse<unknown>> {
  return send({ method: 'POST', url, headers, data: new URLSearchParams(fields) });
}

export function bearer(tokens: Tokens): Record<string, string> {
  return { Authorization: `Bearer ${tokens.accessToken}` };
}

export function withQuery(address: string, query: Record<string, string>): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

/** What an HTTP failure means when the brand gives no more exact reason. */
export function httpFailure({ status, headers }: AxiosResponse): ProviderError {
  const message = `HTTP ${status}`;
  if (status === 401) return new ProviderError('unauthorized', message);
  if (status === 403) return new ProviderError('refused', message);
  if (status !== 429) return new ProviderError('failed', message);
  return new ProviderError('throttled', message, (Number(headers['retry-after']) || 0) * 1000);
}

/** A reply that we do not understand is a failure. Reading it as empty would erase the member's days. */
export function parseReply<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  throw new ProviderError('failed', `Unexpected reply at "${parsed.error.issues[0]?.path.join('.')}"`);
}

/** A page may be empty and still name a next one. */
export async function allPages<T>(
  readPage: (cursor: string | undefined) => Promise<{ items: T[]; next: string | null | undefined }>,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  for (let count = 0; count < MAX_PAGES; count++) {
    const page = await readPage(cursor);
    items.push(...page.items);
    if (!page.next) return items;
    if (page.next === cursor) break;
    cursor = page.next;
  }
  throw new ProviderError('failed', 'The pages did not end');
}
