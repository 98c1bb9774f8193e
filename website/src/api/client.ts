import { type ApiErrorBody, apiErrorSchema } from '@home-safety/domain';
import axios, { isAxiosError } from 'axios';
import { longDate, t } from '../i18n';

const TOKEN_KEY = 'home-safety/website-session';

/** Kept for this tab only, since the site is often opened on a shared or borrowed computer. */
export const session = {
  token: (): string | null => sessionStorage.getItem(TOKEN_KEY),
  start: (token: string): void => sessionStorage.setItem(TOKEN_KEY, token),
  end: (): void => sessionStorage.removeItem(TOKEN_KEY),
};

export const api = axios.create({ timeout: 15_000 });

api.interceptors.request.use((request) => {
  const token = session.token();
  if (token) request.headers.setAuthorization(`Bearer ${token}`);
  return request;
});

/** Why a call failed, in words to show. `status` is missing when the server was not reached. */
export type Problem = ApiErrorBody['error'] & { status?: number };

export function problemOf(error: unknown): Problem {
  if (!isAxiosError(error)) return { code: 'failed', message: t('problem.failed') };
  const refusal = apiErrorSchema.safeParse(error.response?.data).data?.error;
  if (!refusal) return { code: 'unreachable', message: t('problem.unreachable') };
  const { requestedAt } = refusal;
  const message = requestedAt ? t('problem.locked', { date: longDate(requestedAt) }) : refusal.message;
  return { ...refusal, message, status: error.response?.status };
}
