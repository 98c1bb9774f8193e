import { checkRecord } from '../support/records';
import { uploadPhoto } from '../support/photos';
import type { TestServer } from '../support/server';
import { helpRequest, invite, join, newId, post } from '../circle/support';

/** In the order of a row's columns. */
export const CALLERS = ['owner', 'recipient', 'notAddressed', 'removed', 'otherCircle', 'signedOut'] as const;

export type World = Awaited<ReturnType<typeof buildWorld>>;

/** Ruth's circle with one of everything. The removed helper was a recipient, and held links, until removed. */
export async function buildWorld(server: TestServer) {
  const [owner, otherCircle] = await Promise.all([server.member('Ruth'), server.member('Walter')]);
  const [recipient, notAddressed, removed] = await Promise.all(
    ['Sam', 'Lena', 'Marco'].map(async (name) => join(owner, await server.person(name))),
  );
  const photos = { private: newId(), inPost: newId(), onBoard: newId() };
  const shared = {
    ...post([recipient, removed], { type: 'photo', photoKey: photos.inPost }),
    body: 'in the post',
  };
  const request = helpRequest({ title: 'on the board', photoKey: photos.onBoard });
  const record = checkRecord(1, { photoKey: photos.private });
  const [unused] = await Promise.all([
    invite(owner),
    owner.post('/posts', shared),
    owner.post('/help-requests', request),
    owner.post('/checks', { records: [record] }),
    ...Object.values(photos).map((key) => uploadPhoto(owner, key)),
  ]);
  await removed.post(removed.at(`/posts/${shared.id}/replies`), { id: newId(), body: 'in a reply' });
  const linkTo = (key) => `/media/${key}/link?owner=${owner.id}`;
  const heldLink = (await removed.get(linkTo(photos.inPost))).body.url;
  await owner.delete(`/circle/members/${removed.seat}`);

  return {
    callers: { owner, recipient, notAddressed, removed, otherCircle, signedOut: server.client() },
    at: recipient.at,
    linkTo,
    heldLink,
    photos,
    shared,
    request,
    unused,
    /** Words that no reply may carry to anyone but these callers. */
    secrets: [
      { words: [photos.private, owner.email, unused.code], knownTo: ['owner'] },
      { words: [shared.body, 'in a reply'], knownTo: ['owner', 'recipient'] },
      { words: [request.title], knownTo: ['owner', 'recipient', 'notAddressed'] },
    ],
  };
}
