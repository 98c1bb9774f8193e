import { expect, it } from 'vitest';
import { useServer } from '../support/server';
import { ask, boardOf, helpRequest, invite, join, newId, post, refusal } from './support';

const server = useServer();
const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const people = (count) => atOnce(count, (index) => server.person(`Helper ${index}`));

it('gives fifty claims at once one winner, and tells the others who', async () => {
  const ruth = await server.member();
  const helpers = await Promise.all((await people(12)).map((person) => join(ruth, person)));
  const act = await ask(ruth);
  const answers = await atOnce(50, (index) => act(helpers[index % 12], 'claim'));
  const [{ claim }] = await boardOf(ruth);
  answers.forEach((answer, index) => {
    if (helpers[index % 12].id === claim.userId) expect(answer.status).toBe(200);
    else
      expect(answer.body.error).toEqual({
        code: 'already_claimed',
        message: `${claim.name} has already claimed this.`,
      });
  });
});

it('never lets twenty acceptances at once pass 12 people', async () => {
  const ruth = await server.member();
  const invites = await atOnce(20, () => invite(ruth));
  const guests = await people(20);
  const answers = await atOnce(20, (index) =>
    guests[index].post('/circle/join', { code: invites[index].code }),
  );
  expect(answers.filter(({ status }) => status !== 200).map(refusal)).toEqual(
    Array(8).fill('409 circle_full'),
  );
  expect((await ruth.get('/circle')).body.people.filter(({ status }) => status === 'active')).toHaveLength(
    12,
  );
});

it('lets one of ten people use one code', async () => {
  const { code } = await invite(await server.member());
  const answers = await Promise.all((await people(10)).map((guest) => guest.post('/circle/join', { code })));
  expect(answers.filter(({ status }) => status !== 200).map(refusal)).toEqual(
    Array(9).fill('409 invite_used'),
  );
});

it('leaves no claim with a helper who is removed at the same moment', async () => {
  const ruth = await server.member();
  for (const person of await people(8)) {
    const helper = await join(ruth, person);
    const act = await ask(ruth);
    await Promise.all([act(helper, 'claim'), ruth.delete(`/circle/members/${helper.seat}`)]);
  }
  expect((await boardOf(ruth)).map(({ status }) => status)).toEqual(Array(8).fill('open'));
});

it('keeps one live request for a fix asked about from many devices', async () => {
  const ruth = await server.member();
  const subject = { kind: 'fix', id: 'bathroom.loose-rug.1', room: 'Bathroom', steps: [], urgent: false };
  await atOnce(10, () => ruth.post('/help-requests', helpRequest({ subject })));
  expect(await boardOf(ruth)).toHaveLength(1);
});

it('stores a repeated invite, request, note, post and reply once', async () => {
  const ruth = await server.member();
  const sam = await join(ruth, await server.person());
  const repeat = async (path, body) => {
    const answers = await atOnce(5, () => ruth.post(path, body));
    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(200));
  };
  const [request, shared] = [helpRequest(), post([sam])];
  await repeat('/circle/invite', { id: newId(), name: 'Lena', role: 'friend' });
  await repeat('/help-requests', request);
  await repeat(`/help-requests/${request.id}/actions`, { type: 'note', id: newId(), body: 'Hi' });
  await repeat('/posts', shared);
  await repeat(`/posts/${shared.id}/replies`, { id: newId(), body: 'Hi' });
  expect((await ruth.get('/circle')).body.people).toHaveLength(2);
  expect(await boardOf(ruth)).toMatchObject([{ notes: [{ body: 'Hi' }] }]);
  expect((await ruth.get('/posts')).body.posts).toMatchObject([{ replies: [{ body: 'Hi' }] }]);
});

it('keeps no post that was taken back, and no invite that was canceled, while it was on its way', async () => {
  const ruth = await server.member();
  const sam = await join(ruth, await server.person());
  for (let round = 0; round < 10; round++) {
    const [draft, id] = [post([sam]), newId()];
    await Promise.all([ruth.post('/posts', draft), ruth.delete(`/posts/${draft.id}`)]);
    await Promise.all([
      ruth.post('/circle/invite', { id, name: 'Lena', role: 'friend' }),
      ruth.delete(`/circle/members/${id}`),
    ]);
  }
  expect((await sam.get(sam.at('/posts'))).body.posts).toEqual([]);
  expect((await ruth.get('/circle')).body.people).toMatchObject([{ id: sam.seat }]);
});

it('loses no note and passes no limit when many write at once', async () => {
  const ruth = await server.member();
  const shared = post([await join(ruth, await server.person())]);
  await ruth.post('/posts', shared);
  const act = await ask(ruth);
  const notes = await atOnce(45, () => act(ruth, { type: 'note', id: newId(), body: 'Hi' }));
  const replies = await atOnce(55, () =>
    ruth.post(`/posts/${shared.id}/replies`, { id: newId(), body: 'Hi' }),
  );
  expect([...notes, ...replies].filter(({ status }) => status !== 200).map(refusal)).toEqual([
    ...Array(5).fill('409 notes_full'),
    ...Array(5).fill('409 replies_full'),
  ]);
  expect((await boardOf(ruth))[0].notes).toHaveLength(40);
});
