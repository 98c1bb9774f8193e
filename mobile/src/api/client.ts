import { SESSION_END_REASONS, type SessionEndReason } from '@home-safety/domain';
import axios, { type AxiosInstance } from 'axios';
import { problemOf } from './problem';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface SessionEnd {
  reason: SessionEndReason;
  requestedAt?: number;
}

interface Credentials {
  readToken(): Promise<string | null>;
  onSessionEnd(end: SessionEnd): void;
}

export function createApi(baseURL: string): AxiosInstance {
  return axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });
}

/** A client bound to one account, so that a late request can never carry another person's token. */
export function createAccountApi(baseURL: string, credentials: Credentials): AxiosInstance {
  const api = createApi(baseURL);
  api.interceptors.request.use(async (request) => {
    const token = await credentials.readToken();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    const { status, code, requestedAt } = problemOf(error);
    if (status === 401) {
      const reason = SESSION_END_REASONS.find((known) => known === code) ?? 'session_ended';
      credentials.onSessionEnd({ reason, requestedAt });
    }
    throw error;
  });
  return api;
}
