import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { apiClient, expect, JOURNEY_PASSWORD, type Phone, test } from '../../support';

async function operator(server: string, ...words: string[]): Promise<string> {
  const env = { ...process.env, MONGODB_URI: process.env.JOURNEY_DATABASE, PUBLIC_URL: server };
  const command = ['--import', 'tsx', 'backend/scripts/operator.ts', ...words];
  return (await promisify(execFile)(process.execPath, command, { env })).stdout.trim();
}

const follow = (site: Phone, name: string) => site.tap(site.role('link', name));

test('A new member makes an account, starts a plan and reaches the app', async ({ openPhone }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const name = 'Ruth <b>Lee</b>';
  const site = await openPhone({ path: '/' });
  await expect(site.heading('Feel safer at home')).toBeVisible();
  await site.audit('website-welcome');

  await follow(site, 'Make an account');
  await site.field('Password').fill('short');
  await site.tap('Make my account');
  await expect(site.field('Your name')).toBeFocused();
  await expect(site.field('Password')).toHaveAccessibleDescription(/Use at least 8 characters/);
  await site.audit('website-sign-up-errors');

  await site.field('Your name').fill(name);
  await site.field('Email').fill(` ${email.toUpperCase()} `);
  await site.field('Password').fill(JOURNEY_PASSWORD);
  await site.tap('Show password');
  await expect(site.field('Password')).toHaveAttribute('type', 'text');
  await site.goOffline();
  await site.tap('Make my account');
  await expect(site.text("We can't reach the server")).toBeVisible();
  await site.goOnline();
  await site.field('Password').press('Enter');
  await expect(site.heading(`Hello, ${name}`)).toBeVisible();

  await site.field('Plan code').fill('aaaa aaaa aaaa');
  await site.tap('Start my plan');
  await expect(site.text("We don't know that code")).toBeVisible();
  await site.audit('website-no-plan');
  await site.tap('Fill in a free code');
  await expect(site.field('Plan code')).toHaveValue(/^\w{4}-\w{4}-\w{4}$/);
  await site.tap('Start my plan');
  await expect(site.text('Your plan runs until')).toBeVisible();
  await site.audit('website-account');

  await follow(site, 'Open the app');
  await site.signIn({ email, password: JOURNEY_PASSWORD });
});

test('A member resets and changes the password, then requests deletion', async ({
  openPhone,
  member,
  server,
}) => {
  const site = await openPhone({ path: '/password' });
  await site.trySignIn({ email: member.email, password: 'forgotten' });
  await expect(site.text("don't match")).toBeVisible();
  await site.tap('I forgot my password');
  await site.audit('website-sign-in');

  const link = await operator(server, 'reset-link', member.email);
  const useLink = async () => {
    await site.page.goto(link);
    await site.field('New password').fill('my second password');
    await site.tap('Save new password');
  };
  await useLink();
  await expect(site.heading('Your password is changed')).toBeVisible();
  await site.audit('website-password-changed');
  await expect(member.api.get('/account')).rejects.toThrow(/session_ended/);
  await site.page.goto('/');
  await useLink();
  await expect(site.text('This link has been used')).toBeVisible();
  await site.audit('website-reset');

  await follow(site, 'Home Safety');
  await follow(site, 'Change password');
  await site.field('Current password').fill('forgotten');
  await site.field('New password').fill('my third password');
  await site.tap('Save new password');
  await expect(site.field('Current password')).toHaveAccessibleDescription(/isn't your current password/);
  await site.audit('website-change-password');
  await site.field('Current password').fill('my second password');
  await site.tap('Save new password');
  await follow(site, 'Go to your account');
  await site.tap('Sign out');
  await follow(site, 'Sign in');
  const credentials = { email: member.email, password: 'my third password' };
  await site.trySignIn(credentials);

  await follow(site, 'Request data deletion');
  await site.tap('Delete my data');
  await expect(site.text('Check the box to go on')).toBeVisible();
  await site.audit('website-deletion');
  await site.tap(site.role('checkbox'));
  await site.tap('Delete my data');
  await expect(site.heading('Your account is locked')).toBeVisible();
  await site.audit('website-locked');
  await expect(apiClient(server).post('/auth/login', credentials)).rejects.toThrow(/deleted/);
  await site.page.goto('/sign-in');
  await site.trySignIn(credentials);
  await expect(site.text(/You asked for it to be deleted on \w+ \d+, \d{4}/)).toBeVisible();
});
