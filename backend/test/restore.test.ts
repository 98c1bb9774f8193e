import { DAY_MS } from '@home-safety/domain';
import { expect, test } from 'vitest';
import { cancelDeletion, eraseDueAccounts } from '../services/deletion';
import { issueResetLink } from '../services/passwordChanges';
import { finishRestore } from '../services/restore';
import { collectionsHolding, contents, replaceContents } from './support/contents';
import { uploadPhoto } from './support/photos';
import { PASSWORD, useServer } from './support/server';

const server = useServer();
const codeOf = async (person) => (await person.get('/account')).body.error?.code;

/** Takes a backup, lets `meanwhile` happen, then restores it. Revocations keep their live rows. */
async function restoreOver(meanwhile) {
  const backup = await contents();
  delete backup.revocations;
  const result = await meanwhile();
  await replaceContents(backup);
  await finishRestore(server.now());
  return result;
}

test('deleted accounts stay locked or erased, and a canceled deletion stays canceled', async () => {
  const [erased, locked, spared] = [await server.member(), await server.member(), await server.member()];
  await erased.post('/account/deletion');
  server.advance(20 * DAY_MS);
  await spared.post('/account/deletion');
  await restoreOver(async () => {
    server.advance(10 * DAY_MS);
    await eraseDueAccounts(server.now());
    await locked.post('/account/deletion');
    await cancelDeletion(spared.id, server.now());
  });
  expect([await codeOf(erased), await codeOf(locked)]).toEqual(['deleted', 'deleted']);
  expect(await collectionsHolding(erased.id)).toEqual([]);
  expect(await codeOf(await server.signIn(spared))).toBeUndefined();
});

test('an account that the restore lost is not told that it was deleted, which would wipe its phone', async () => {
  expect(await codeOf(await restoreOver(() => server.member()))).toBe('session_ended');
});

test('ended sessions, old passwords, used reset links and removed photos do not come back', async () => {
  const [ruth, sam] = [await server.member(), await server.member()];
  const lostPhone = await server.signIn(ruth);
  await uploadPhoto(ruth, 'private');
  const reset = async (link) =>
    (await server.client().post('/auth/reset', { token: link.split('#')[1], newPassword: 'a new password' }))
      .status;
  const link = await issueResetLink(sam.id, server.url, server.now());
  await restoreOver(() =>
    Promise.all([lostPhone.post('/auth/logout'), ruth.delete('/media/private'), reset(link)]),
  );

  expect(await Promise.all([ruth, lostPhone, sam].map(codeOf))).toEqual([
    undefined,
    'session_ended',
    'session_ended',
  ]);
  expect((await ruth.get('/media/private/link')).status).toBe(404);
  await expect(server.signIn(sam, PASSWORD)).rejects.toThrow(/wrong_credentials/);
  expect(await reset(link)).toBe(410);
  expect(await reset(await issueResetLink(sam.id, server.url, server.now()))).toBe(200);
});
