import { DAY_MS, HOUR_MS } from '@home-safety/domain';
import { describe, expect, test } from 'vitest';
import { runOperatorCommand } from '../scripts/operatorCommands';
import { MAX_SESSIONS } from '../services/sessions';
import { PASSWORD, useServer } from './support/server';

const server = useServer();
const login = (email, password) => server.client().post('/auth/login', { email, password });
const operator = (...words) =>
  runOperatorCommand(words, { publicUrl: 'https://example.com/', now: server.now() });
const refusalOf = ({ status, body }) => [status, body.error?.code];
const ENDED = [401, 'session_ended'];

describe('signing up and in', () => {
  const form = {
    displayName: '  José \n Núñez ',
    email: ' Jose@Example.COM ',
    password: 'cafe\u0301 con leche',
  };

  test('tidies what was typed, and is safe to send again', async () => {
    const [first, second] = await Promise.all([1, 2].map(() => server.client().post('/auth/sign-up', form)));
    expect(first.body).toMatchObject({
      user: { displayName: 'José Núñez', email: 'jose@example.com' },
      planActive: false,
    });
    expect(second.body.user).toEqual(first.body.user);
    expect((await login('JOSE@example.com', 'caf\u00e9 con leche')).status).toBe(200);
    const taken = await server.client().post('/auth/sign-up', { ...form, password: 'something else' });
    expect(refusalOf(taken)).toEqual([409, 'email_taken']);
  });

  test('names each field at fault', async () => {
    const { body } = await server
      .client()
      .post('/auth/sign-up', { displayName: ' ', email: 'x', password: 'é'.repeat(37) });
    expect(body.error.fields).toEqual({
      displayName: 'Type your name.',
      email: 'Type your email address, like name@example.com.',
      password: 'That password is too long. Use a shorter one.',
    });
  });

  test('a wrong password and an unknown address look the same', async () => {
    const wrong = await login((await server.person()).email, 'wrong');
    expect(refusalOf(wrong)).toEqual([401, 'wrong_credentials']);
    expect(await login('nobody@example.com', 'wrong')).toMatchObject({ status: 401, body: wrong.body });
  });
});

describe('sessions', () => {
  test('signing out ends that session alone', async () => {
    const phone = await server.member();
    const tablet = await server.signIn(phone);
    await phone.post('/auth/logout');
    expect(refusalOf(await phone.get('/changes'))).toEqual(ENDED);
    expect((await tablet.get('/changes')).status).toBe(200);
  });

  test('a session slides while it is used, and ends after 90 idle days', async () => {
    const used = await server.person();
    const idle = await server.signIn(used);
    for (let visit = 0; visit < 3; visit += 1) {
      server.advance(80 * DAY_MS);
      expect((await used.get('/auth/session')).status).toBe(200);
    }
    expect(refusalOf(await idle.get('/auth/session'))).toEqual(ENDED);
  });

  test('one session too many ends the least recently used', async () => {
    const oldest = await server.person();
    const next = await server.signIn(oldest);
    for (let count = 2; count <= MAX_SESSIONS; count += 1) await server.signIn(oldest);
    expect(refusalOf(await oldest.get('/auth/session'))).toEqual(ENDED);
    expect((await next.get('/auth/session')).status).toBe(200);
  });

  test('an altered or unsigned token is refused', async () => {
    const [, claims] = (await server.person()).token.split('.');
    const [header, , signature] = (await server.person()).token.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [`${header}.${claims}.${signature}`, `${unsigned}.${claims}.`, 'x', undefined])
      expect(refusalOf(await server.client(token).get('/auth/session'))).toEqual(ENDED);
  });
});

describe('plans', () => {
  test('a code starts a plan, as it is typed, and adds its days once', async () => {
    const sam = await server.person();
    expect(refusalOf(await sam.get('/checks'))).toEqual([401, 'plan_inactive']);
    const code = await operator('plan-code', '30');
    const started = await sam.post('/account/plan', { code: ` ${code.toLowerCase().replace('-', ' – ')} ` });
    expect(started.body).toMatchObject({ planActive: true, ownPlanActive: true });
    expect((await sam.post('/account/plan', { code })).body).toEqual(started.body);
    const extended = await sam.post('/account/plan', { code: await operator('plan-code', '10') });
    expect(extended.body.planEndsAt).toBe(started.body.planEndsAt + 10 * DAY_MS);
    expect((await sam.get('/checks')).status).toBe(200);

    server.advance(41 * DAY_MS);
    expect(refusalOf(await sam.get('/checks'))).toEqual([401, 'plan_inactive']);
    expect(refusalOf(await sam.post('/account/plan', { code }))).toEqual([409, 'code_used']);
  });

  test('of ten people with the same code, one gets the plan', async () => {
    const code = await operator('plan-code');
    const people = await Promise.all(Array.from({ length: 10 }, () => server.person()));
    const replies = await Promise.all(people.map((person) => person.post('/account/plan', { code })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  test('an unknown code is refused, and a production server hands out none', async () => {
    const sam = await server.person();
    expect(refusalOf(await sam.post('/account/plan', { code: 'AAAA-AAAA-AAAA' }))).toEqual([
      404,
      'code_unknown',
    ]);
    expect((await sam.post('/account/local-plan-code')).status).toBe(404);
    expect((await sam.get('/account')).body.offersPlanCode).toBe(false);
  });

  test('the operator starts and ends a plan, which shows on the next request', async () => {
    const sam = await server.person();
    expect(await operator('start-plan', sam.email.toUpperCase(), '5')).toMatch(/has a plan until \d{4}-/);
    expect((await sam.get('/checks')).status).toBe(200);
    expect(await operator('end-plan', sam.email)).toMatch(/has no plan/);
    expect((await sam.get('/checks')).status).toBe(401);
  });

  test("the operator's mistakes are explained", async () => {
    await expect(operator('plan-code', '-3')).rejects.toThrow(/whole number/);
    await expect(operator('show', 'nobody@example.com')).rejects.toThrow(/No account/);
    await expect(operator('show')).rejects.toThrow('Use: show <email>');
    await expect(operator('constructor')).rejects.toThrow(/no command/);
  });
});

describe('passwords', () => {
  const newPassword = 'a new password';
  const reset = (link) => server.client().post('/auth/reset', { token: link.split('#')[1], newPassword });

  test('a change needs the current one, signs out other devices, and is safe to repeat', async () => {
    const here = await server.person();
    const there = await server.signIn(here);
    const wrong = await here.post('/account/password', { currentPassword: 'wrong', newPassword });
    expect(refusalOf(wrong)).toEqual([400, 'wrong_password']);
    for (let attempt = 0; attempt < 2; attempt += 1)
      expect((await here.post('/account/password', { currentPassword: PASSWORD, newPassword })).status).toBe(
        200,
      );
    expect(refusalOf(await there.get('/account'))).toEqual(ENDED);
    expect((await login(here.email, PASSWORD)).status).toBe(401);
    expect((await login(here.email, newPassword)).status).toBe(200);
  });

  test('a reset link works once, and signs out every device', async () => {
    const sam = await server.person();
    const link = await operator('reset-link', sam.email);
    expect(link).toMatch(/^https:\/\/example\.com\/reset#/);
    const replies = await Promise.all([reset(link), reset(link)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(refusalOf(await sam.get('/account'))).toEqual(ENDED);
    expect((await login(sam.email, newPassword)).status).toBe(200);
  });

  test('a reset link stops working after a day, or when a newer one is made', async () => {
    const { email } = await server.person();
    const [older, newer] = [await operator('reset-link', email), await operator('reset-link', email)];
    expect(refusalOf(await reset(older))).toEqual([410, 'link_expired']);
    server.advance(25 * HOUR_MS);
    expect(refusalOf(await reset(newer))).toEqual([410, 'link_expired']);
  });
});
