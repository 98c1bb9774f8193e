import {
  type Circle,
  circleSchema,
  type CirclesReply,
  circlesReplySchema,
  type NewInvite,
  type NewPost,
  type Post,
  postSchema,
} from '@home-safety/domain';
import type { AxiosInstance } from 'axios';

export async function getCircles(api: AxiosInstance): Promise<CirclesReply['circles']> {
  return circlesReplySchema.parse((await api.get('/circles')).data).circles;
}

export async function postInvite(api: AxiosInstance, invite: NewInvite): Promise<Circle> {
  return circleSchema.parse((await api.post('/circle/invite', invite)).data);
}

export async function postJoin(api: AxiosInstance, code: string): Promise<Circle> {
  return circleSchema.parse((await api.post('/circle/join', { code })).data);
}

export async function patchPerson(api: AxiosInstance, id: string, shareLocation: boolean): Promise<Circle> {
  return circleSchema.parse((await api.patch(`/circle/members/${id}`, { shareLocation })).data);
}

export async function deletePerson(api: AxiosInstance, id: string): Promise<Circle> {
  return circleSchema.parse((await api.delete(`/circle/members/${id}`)).data);
}

export async function postLeave(api: AxiosInstance, circle: string): Promise<void> {
  await api.post('/circle/leave', {}, { params: { circle } });
}

export async function postToCircle(api: AxiosInstance, post: NewPost): Promise<Post> {
  return postSchema.parse((await api.post('/posts', post)).data);
}

export async function deletePost(api: AxiosInstance, id: string): Promise<void> {
  await api.delete(`/posts/${id}`);
}
