import {
  type AccountView,
  accountViewSchema,
  deletionReplySchema,
  type PasswordChange,
  type SignInForm,
  signInReplySchema,
  type SignUpForm,
} from '@home-safety/domain';
import { api, problemOf, session } from './client';

async function enter(path: string, form: object): Promise<void> {
  session.start(signInReplySchema.parse((await api.post(path, form)).data).token);
}

export const signIn = (form: SignInForm): Promise<void> => enter('/auth/login', form);

export const signUp = (form: SignUpForm): Promise<void> => enter('/auth/sign-up', form);

export const resetPassword = (token: string, newPassword: string): Promise<void> =>
  enter('/auth/reset', { token, newPassword });

/** This browser forgets the session even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.post('/auth/logout')]);
  session.end();
}

/** Null when nobody is signed in. */
export async function fetchAccount(): Promise<AccountView | null> {
  if (!session.token()) return null;
  try {
    return accountViewSchema.parse((await api.get('/account')).data);
  } catch (error) {
    if (problemOf(error).status !== 401) throw error;
    session.end();
    return null;
  }
}

export async function startPlan(code: string): Promise<void> {
  await api.post('/account/plan', { code });
}

export async function fetchLocalPlanCode(): Promise<string> {
  return (await api.post<{ code: string }>('/account/local-plan-code')).data.code;
}

export async function changePassword(form: PasswordChange): Promise<void> {
  await api.post('/account/password', form);
}

/** Returns when it was requested. After a lost reply, the second try is refused with that same date. */
export async function requestDeletion(): Promise<number> {
  const reply = await api.post<unknown>('/account/deletion').then(
    ({ data }) => data,
    (error: unknown) =>
      problemOf(error).code === 'deleted' ? problemOf(error) : Promise.reject(error as Error),
  );
  session.end();
  return deletionReplySchema.parse(reply).requestedAt;
}
