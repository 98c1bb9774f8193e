import { applyEdit, editOf, FIX_ORDER_ID, fixOrderKind, roomKind } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import { issueResetLink } from '../../services/passwordChanges';
import { issuePlanCode } from '../../services/plans';
import { storeRecords } from '../../services/records';
import { ask, join, newId, post } from '../circle/support';
import { uploadPhoto } from './photos';

/** A few records of every kind. */
function someOfEveryKind(now: number) {
  const room = { type: 'bathroom', label: 'Upstairs', addedAt: now, hidden: false } as const;
  const unsampled = [
    editOf(roomKind, 'bathroom-2', { set: room }),
    editOf(fixOrderKind, FIX_ORDER_ID, { set: { fixIds: ['own:rail:2027-01'] } }),
  ].map((edit) => [edit.kind, [applyEdit(undefined, edit, { now, deviceId: 'phone' })]]);
  const sampled = [...sampleRecords({ now, days: 30, seed: 1 })].map(([kind, all]) => [kind, all.slice(-2)]);
  return new Map([...unsampled, ...sampled]);
}

/** A member with something in every collection, who also helps in a neighbor's circle. */
export async function fullHousehold({ server, connect, consent, brands }, name: string) {
  const member = await server.member(name);
  await member.post('/account/plan', { code: await issuePlanCode(30) });
  await issueResetLink(member.id, server.url, server.now());
  for (const [kind, records] of someOfEveryKind(server.now())) await storeRecords(member.id, kind, records);
  await uploadPhoto(member, 'bathroom');
  await uploadPhoto(member, 'blurry');
  await member.delete('/media/blurry');
  for (const [name, records] of Object.entries(brands.oura.records))
    brands.oura.records[name] = records.slice(-2);
  await connect(member, 'oura');
  await consent(member, 'fitbit');

  const helper = await join(member, await server.person('Sam'));
  await member.post('/posts', post([helper], { type: 'photo', photoKey: 'bathroom' }));
  await (
    await ask(member, { title: `A ride for ${name}` })
  )(helper, 'claim');

  const neighbor = await server.member('Walter');
  const seat = await join(neighbor, member);
  const news = post([seat]);
  await neighbor.post('/posts', news);
  await member.post(seat.at(`/posts/${news.id}/replies`), { id: newId(), body: `Well done, says ${name}` });
  const act = await ask(neighbor);
  await act(member, 'claim');
  await act(member, { type: 'note', id: newId(), body: `${name} has a car` });
  return { member, helper, neighbor };
}
