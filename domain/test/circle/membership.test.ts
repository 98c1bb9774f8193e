import { describe, expect, it } from 'vitest';
import {
  acceptInvite,
  addInvite,
  circleSeenBy,
  endMembership,
  erasePerson,
  INVITE_LIFE_MS,
  inviteCodeSchema,
  locationNeedsConfirming,
  MINUTE_MS,
  requireSeat,
  switchLocation,
} from '../../src';
import { acting, asking, circleOf, joined, lena, NOW, refusalOf, ruth, sam } from './support';

const invite = (circle, code = 'CODE') =>
  addInvite(circle, { id: code, name: 'Sammy', role: 'friend' }, code, NOW);

describe('an invite code', () => {
  it.each([
    'ACDE3467',
    ' acde-3467 ',
    'a c d e 3 4 6 7',
    'ACDE\u20133467\u200b',
    'https://example.com/join/ACDE3467',
    'Please join my circle: https://example.com/join/ACDE3467. The code is ACDE-3467.',
  ])('is read from %j', (typed) => expect(inviteCodeSchema.parse(typed)).toBe('ACDE3467'));

  it.each([
    ['ACDE346', '8 letters'],
    ['', '8 letters'],
    ['ACDE346O', 'never use'],
  ])('names what is wrong with %j', (typed, cause) => {
    expect(inviteCodeSchema.safeParse(typed).error.issues[0].message).toContain(cause);
  });
});

describe('accepting', () => {
  it('works until the seventh day ends', () => {
    const accept = (at) => refusalOf(() => acceptInvite(invite(circleOf()), 'CODE', sam, at));
    expect(accept(NOW + INVITE_LIFE_MS - 1)).toBeNull();
    expect(accept(NOW + INVITE_LIFE_MS)).toBe('invite_expired');
  });

  it('works once, and a repeat by the same person changes nothing', () => {
    const circle = acceptInvite(invite(circleOf()), 'CODE', sam, NOW);
    expect(circle.members).toMatchObject([{ name: 'Sam', status: 'active', shareLocation: false }]);
    expect(acceptInvite(circle, 'CODE', sam, NOW)).toBe(circle);
    expect(refusalOf(() => acceptInvite(circle, 'CODE', lena, NOW))).toBe('invite_used');
    expect(refusalOf(() => acceptInvite(endMembership(circle, 'CODE', NOW), 'CODE', sam, NOW))).toBe(
      'invite_used',
    );
  });

  it('is refused for a canceled invite, the owner and someone already in', () => {
    const circle = invite(circleOf(sam));
    expect(refusalOf(() => acceptInvite(endMembership(circle, 'CODE', NOW), 'CODE', lena, NOW))).toBe(
      'invite_canceled',
    );
    expect(refusalOf(() => acceptInvite(circle, 'CODE', ruth, NOW))).toBe('own_invite');
    expect(refusalOf(() => acceptInvite(circle, 'CODE', sam, NOW))).toBe('already_in_circle');
  });

  it('stops at 12 people, and the code still works once someone leaves', () => {
    const twelve = Array.from({ length: 12 }, (_, index) => ({ id: `p${index}`, name: 'P' }));
    const full = twelve.reduce((circle, person) => joined(circle, person), invite(circleOf()));
    expect(refusalOf(() => acceptInvite(full, 'CODE', sam, NOW))).toBe('circle_full');
    expect(refusalOf(() => invite(full, 'MORE'))).toBe('circle_full');
    expect(refusalOf(() => acceptInvite(endMembership(full, 'seat-p0', NOW), 'CODE', sam, NOW))).toBeNull();
  });
});

describe('leaving', () => {
  const claimed = ['ride', 'bulb'].reduce(
    (circle, id) => acting(asking(circle, id), id, [sam, 'claim']),
    circleOf(sam),
  );
  const board = acting(claimed, 'bulb', [sam, { type: 'note', id: 'n', body: 'Hi' }], [ruth, 'done']);

  it('ends access, reopens live claims and keeps the credit for finished ones', () => {
    const after = endMembership(board, 'seat-sam', NOW);
    expect(refusalOf(() => requireSeat(after, sam.id, 'anyone'))).toBe('not_in_circle');
    expect(after.requests).toMatchObject([
      { status: 'open', claim: null },
      { status: 'done', claim: { name: 'Sam' } },
    ]);
  });

  it('leaves no trace of an erased account', () => {
    expect(JSON.stringify(erasePerson(board, sam.id))).not.toMatch(/sam/i);
  });
});

it('hides invites and location switches from other helpers', () => {
  const circle = switchLocation(invite(circleOf(sam, lena)), 'seat-sam', true);
  const flags = (person) =>
    circleSeenBy(circle, person.id).people.map((p) => [p.shareLocation, p.invite?.code]);
  expect(flags(ruth)).toEqual([
    [true, undefined],
    [false, undefined],
    [false, 'CODE'],
  ]);
  expect(flags(lena)).toEqual([
    [false, undefined],
    [false, undefined],
  ]);
});

it('asks again before a location more than 15 minutes old is sent', () => {
  const after = (type, minutes) =>
    locationNeedsConfirming({ content: { type } }, NOW, NOW + minutes * MINUTE_MS);
  expect([after('location', 15), after('location', 16), after('photo', 16)]).toEqual([false, true, false]);
});
