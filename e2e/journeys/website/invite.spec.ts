import { randomUUID } from 'node:crypto';
import { type Account, expect, JOURNEY_PASSWORD, test } from '../../support';

async function invitePath(member: Account, name: string): Promise<string> {
  const id = randomUUID();
  const { data } = await member.api.post('/circle/invite', { id, name, role: 'friend' });
  return `/join/${data.people.find((person) => person.id === id).invite.code}`;
}

const peopleOf = async (member: Account) =>
  (await member.api.get('/circle')).data.people.map(({ name, status }) => `${name}: ${status}`);

test('A helper signs up from an invite link, and later joins more circles', async ({
  openPhone,
  accounts,
}) => {
  const [ruth, walter, edith] = await Promise.all(
    ['Ruth', 'Walter', 'Edith'].map((name) => accounts.member(name)),
  );
  const helper = { email: `${randomUUID().slice(0, 8)}@example.com`, password: JOURNEY_PASSWORD };
  const path = await invitePath(ruth, 'Sam');
  const site = await openPhone({ path: path.toLowerCase() });
  await expect(site.field('Your name')).toHaveValue('Sam');
  await site.audit('website-invite');
  await site.field('Email').fill(helper.email);
  await site.field('Password').fill(helper.password);
  await site.tap('Make my account and join');
  await expect(site.heading("You are in Ruth's circle")).toBeVisible();
  await site.audit('website-joined');
  expect(await peopleOf(ruth)).toEqual(['Sam: active']);

  await site.page.goto(path);
  await expect(site.text('already been used')).toBeVisible();
  await site.audit('website-invite-used');

  await site.page.goto('/join');
  await site.field('Invite code').fill('aaaa aaaa');
  await site.press('Find my invite');
  await expect(site.text("We can't find that invite.")).toBeVisible();
  await site.audit('website-invite-code');
  await site.field('Invite code').fill((await invitePath(walter, 'Sam')).slice(-8).toLowerCase());
  await site.press('Find my invite');
  await site.tap('Join the circle');
  await expect(site.heading("You are in Walter's circle")).toBeVisible();

  await site.page.goto(await invitePath(edith, 'Sam'));
  await site.tap('Use a different account');
  await site.tap('I already have an account');
  await site.field('Email').fill(helper.email);
  await site.field('Password').fill(helper.password);
  await site.tap('Sign in and join');
  await expect(site.heading("You are in Edith's circle")).toBeVisible();

  await site.goOffline();
  await site.tap(site.role('link', 'Home Safety'));
  await expect(site.heading("This page didn't load")).toBeVisible();
  await site.audit('website-offline');
  await site.goOnline();
  await site.tap('Try again');
  await expect(site.text('Covered as a helper')).toBeVisible();
  await site.audit('website-covered');

  await site.page.goto('/nowhere');
  await expect(site.heading("We can't find that page")).toBeVisible();
});
