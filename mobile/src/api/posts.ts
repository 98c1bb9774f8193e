import { type FeedPage, feedPageSchema, type NewReply, type Post, postSchema } from '@home-safety/domain';
import type { AxiosInstance } from 'axios';

export async function getFeedPage(api: AxiosInstance, circle: string, before?: string): Promise<FeedPage> {
  return feedPageSchema.parse((await api.get('/posts', { params: { circle, before } })).data);
}

export async function getPost(api: AxiosInstance, circle: string, id: string): Promise<Post> {
  return postSchema.parse((await api.get(`/posts/${id}`, { params: { circle } })).data);
}

export async function postReply(
  api: AxiosInstance,
  circle: string,
  id: string,
  reply: NewReply,
): Promise<Post> {
  return postSchema.parse((await api.post(`/posts/${id}/replies`, reply, { params: { circle } })).data);
}
