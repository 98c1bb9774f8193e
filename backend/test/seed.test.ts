import { expect, test } from 'vitest';
import { pullAll } from './support/records';
import { PASSWORD, useServer } from './support/server';

const server = useServer({ demoPassword: PASSWORD, runJobs: true });
const signIn = (name, password?) => server.signIn({ email: `${name}@example.com` }, password);

test('the demo accounts have their plans and history', async () => {
  expect((await pullAll(await signIn('member'))).records.length).toBeGreaterThan(30);
  expect((await pullAll(await signIn('new'))).records).toEqual([]);
  expect((await (await signIn('noplan')).get('/auth/session')).body.planActive).toBe(false);
});

test('a restart seeds nothing again, and takes a new password', async () => {
  const before = await pullAll(await signIn('member'));
  await server.restart({ demoPassword: 'another password' });
  expect(await pullAll(await signIn('member', 'another password'))).toEqual(before);
});

test('the OpenAPI document is made from the routes', async () => {
  const { body } = await server.client().get('/openapi.json');
  expect(body.paths['/auth/login'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
});
