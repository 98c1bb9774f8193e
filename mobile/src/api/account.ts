import {
  type DeletionReply,
  deletionReplySchema,
  type SignInForm,
  type SignInReply,
  signInReplySchema,
  type Standing,
  standingSchema,
} from '@home-safety/domain';
import type { AxiosInstance } from 'axios';
import { createApi } from './client';
import { serverAddress } from './server';

export async function postSignIn(form: SignInForm): Promise<SignInReply> {
  return signInReplySchema.parse((await createApi(serverAddress()).post('/auth/login', form)).data);
}

export async function postSignOut(token: string): Promise<void> {
  await createApi(serverAddress()).post(
    '/auth/logout',
    {},
    { headers: { Authorization: `Bearer ${token}` } },
  );
}

export async function getStanding(api: AxiosInstance): Promise<Standing> {
  return standingSchema.parse((await api.get('/auth/session')).data);
}

export async function postDeletion(api: AxiosInstance): Promise<DeletionReply> {
  return deletionReplySchema.parse((await api.post('/account/deletion', {})).data);
}
