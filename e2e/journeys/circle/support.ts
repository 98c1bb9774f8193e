import { randomUUID } from 'node:crypto';
import type { Circle, FeedPage, PostContent } from '@home-safety/domain';
import type { Account, Phone } from '../../support';

const NO_READINGS = { mood: 4, steps: null, sleepMinutes: null, weightKg: null, pressure: null, note: null };
const CHECK_IN: PostContent = { type: 'checkin', day: '2027-01-06', readings: NO_READINGS };

export async function peopleOf(member: Account) {
  return (await member.api.get<Circle>('/circle')).data.people;
}

export async function personId(member: Account, name: string) {
  return (await peopleOf(member)).find((person) => person.name === name)!.id;
}

export async function feedOf(reader: Account, member = reader) {
  return (await reader.api.get<FeedPage>('/posts', { params: { circle: member.id } })).data.posts;
}

export async function post(member: Account, body: string, recipientIds: string[]) {
  await member.api.post('/posts', { id: randomUUID(), content: CHECK_IN, body, recipientIds });
}

export const posts = (phone: Phone) => phone.page.getByTestId('post').filter({ visible: true });

export const dialogButton = (phone: Phone, name: string) =>
  phone.role('dialog').getByRole('button', { name, exact: true });
