import { expect, test } from '../../support';

test('Acceptance check 2: an account without a plan gets the plan message, and no Home', async ({
  openPhone,
  accounts,
}) => {
  const phone = await openPhone();
  await phone.audit('sign-in');
  await phone.trySignIn(await accounts.noPlan());
  await expect(phone.text("Your plan isn't active. Please visit the website to set it up.")).toBeVisible();
  await expect(phone.role('button')).toHaveText([/Show password/, /Sign in/, /Emergency/]);
  await expect(phone.role('link')).toHaveCount(0);
  await phone.audit('sign-in-no-plan');

  await phone.restart();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('Sign-in explains each mistake, keeps what was typed, and always offers Emergency', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone();
  await phone.tap('Sign in');
  await expect(phone.text('Type your email address')).toBeVisible();
  await expect(phone.text('Type your password.')).toBeVisible();
  await phone.audit('sign-in-errors');

  await phone.trySignIn({ email: member.email, password: 'not the password' });
  await expect(phone.text(/email|password/i).filter({ hasText: /match|right|wrong/ })).toBeVisible();
  await phone.tap('Show password');
  await expect(phone.field('Password')).toHaveValue('not the password');
  await expect(phone.field('Password')).not.toHaveAttribute('type', 'password');

  await phone.goOffline();
  await phone.trySignIn(member);
  await expect(phone.text("We couldn't connect.")).toBeVisible();
  await phone.tap('Emergency: call local number 911');
  await expect.poll(() => phone.handed.dialed).toEqual(['tel:911']);

  await phone.goOnline();
  await phone.signIn({ email: `  ${member.email.toUpperCase()} `, password: member.password });
});

test('Settings change the text, the units and the emergency number, and last', async ({
  openPhone,
  member,
}) => {
  await member.addHistory();
  const phone = await openPhone({ account: member, locale: 'en-GB' });
  await expect(phone.text('Everything is saved and sent.')).toBeVisible();
  await phone.audit('home');
  await expect(phone.button('Emergency: call local number 999')).toBeInViewport();
  await phone.tap('Settings');
  await expect(phone.text('It is not a medical device.')).toBeVisible();
  await expect(phone.role('radio', 'Kilograms')).toBeChecked();
  await phone.audit('settings');

  const titleSize = () =>
    phone.heading('Settings').evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
  const before = await titleSize();
  await phone.tap(phone.role('switch', 'Larger text'));
  await expect.poll(titleSize).toBeGreaterThan(before);
  await phone.tap(phone.role('radio', 'Pounds'));
  await phone.tap(/^Emergency number/);
  await phone.field('Number to call').fill('ask at the desk');
  await phone.tap('Save');
  await expect(phone.text('digits only')).toBeVisible();
  await phone.field('Number to call').fill(' 1-1-2 ');
  await phone.tap('Save');
  await expect(phone.button('Emergency number, 112')).toBeVisible();

  await phone.restart();
  await phone.tap('Emergency: call local number 112');
  await expect.poll(() => phone.handed.dialed).toEqual(['tel:112']);
  await phone.tap('Settings');
  await expect(phone.role('switch', 'Larger text')).toBeChecked();
  await expect(phone.role('radio', 'Pounds')).toBeChecked();
});
