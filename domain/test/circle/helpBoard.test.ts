import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyHelpAction,
  arrangeBoard,
  CircleRefusal,
  endMembership,
  helpNewsSince,
  helpNoticesSince,
  helpRequestSchema,
  helpWordingSchema,
  isLiveRequest,
  helpMarksOf,
  membershipOf,
  promisesOf,
  requestsSeenBy,
} from '../../src';
import { acting, asking, circleOf, fixSubject, lena, NOW, refusalOf, ruth, sam } from './support';

const board = asking(circleOf(sam, lena), 'bar', {
  subject: fixSubject('f1'),
  photoKey: 'photo',
  neededBy: '2027-01-09',
});
const after = (...steps) => acting(board, 'bar', ...steps).requests[0];
const viewer = (person) => ({ userId: person.id, isOwner: person === ruth });

describe('a request', () => {
  it('tells the second helper who came first', () => {
    expect(() => after([sam, 'claim'], [lena, 'claim'])).toThrow('Sam has already claimed this.');
  });

  it('is only marked done by the member', () => {
    const finish = [sam, { type: 'finish', finished: true }];
    expect(after([sam, 'claim'], finish)).toMatchObject({ status: 'claimed', claim: { finished: true } });
    expect(refusalOf(() => after([sam, 'claim'], [sam, 'done']))).toBe('member_only');
    expect(after([sam, 'claim'], finish, [ruth, 'done']).status).toBe('done');
  });

  it("does not let one helper release or plan another's claim", () => {
    expect(after([sam, 'claim'], [lena, 'release']).claim.name).toBe('Sam');
    expect(refusalOf(() => after([sam, 'claim'], [lena, { type: 'plan', day: null }]))).toBe(
      'not_your_claim',
    );
  });

  it('keeps its helper on Undo, and starts afresh when asked again', () => {
    const reopen = (keepHelper) =>
      after([sam, 'claim'], [ruth, 'done'], [ruth, { type: 'reopen', keepHelper }]);
    expect(reopen(true)).toMatchObject({ status: 'claimed', closedAt: null, neededBy: '2027-01-09' });
    expect(reopen(false)).toMatchObject({ status: 'open', claim: null, neededBy: null });
  });

  it('is the only live one for its fix, also on reopening', () => {
    expect(refusalOf(() => asking(board, 'again', { subject: fixSubject('f1') }))).toBe('already_asked');
    const second = asking(acting(board, 'bar', [ruth, 'done']), 'again', { subject: fixSubject('f1') });
    expect(refusalOf(() => acting(second, 'bar', [ruth, { type: 'reopen', keepHelper: false }]))).toBe(
      'already_asked',
    );
  });

  it('once withdrawn, is seen only by its helper, without the photo', () => {
    const circle = acting(board, 'bar', [sam, 'claim'], [ruth, 'withdraw']);
    expect(requestsSeenBy(circle, sam.id)).toMatchObject([{ status: 'withdrawn', photoKey: null }]);
    expect(requestsSeenBy(circle, lena.id)).toEqual([]);
  });

  it('lets a note be removed by its author or the member', () => {
    const remove = (person) =>
      after([sam, { type: 'note', id: 'n', body: 'Hi' }], [person, { type: 'removeNote', id: 'n' }]);
    expect([remove(sam).notes, remove(ruth).notes]).toEqual([[], []]);
    expect(refusalOf(() => remove(lena))).toBe('member_only');
  });

  it('cleans a pasted title and refuses a blank one', () => {
    const title = (typed) => helpWordingSchema.safeParse({ title: typed, details: '', neededBy: null });
    expect(title('  A ride\n to  town ').data.title).toBe('A ride to town');
    expect(title(' \u200b ').error.issues[0].message).toBe('Say what you need help with.');
  });
});

describe('the board', () => {
  it('holds 30 live requests and the last 20 closed', () => {
    const ids = Array.from({ length: 30 }, (_, index) => `r${index}`);
    const full = ids.reduce((circle, id) => asking(circle, id), circleOf());
    expect(refusalOf(() => asking(full, 'more'))).toBe('board_full');
    const closed = ids.reduce(
      (circle, id, index) => applyHelpAction(circle, id, { type: 'done' }, ruth.id, NOW + index),
      full,
    );
    expect(closed.requests.map(({ id }) => id)).toEqual(ids.slice(10));
  });

  it('puts fire hazards first, then the soonest day, and a helper sees their own promises on top', () => {
    let circle = asking(asking(board, 'someday'), 'soon', { neededBy: '2027-01-07' });
    circle = acting(asking(asking(circle, 'alarm', { subject: fixSubject('f2', true) }), 'ride'), 'ride', [
      sam,
      'claim',
    ]);
    const open = { section: 'open', ids: ['alarm', 'soon', 'bar', 'someday'] };
    expect(arrangeBoard(circle.requests, viewer(sam))).toEqual([{ section: 'mine', ids: ['ride'] }, open]);
    expect(arrangeBoard(circle.requests, viewer(ruth))).toEqual([
      open,
      { section: 'beingHelped', ids: ['ride'] },
    ]);
  });

  it('lists promises across circles, soonest first', () => {
    const promised = (id, day) =>
      acting(asking(circleOf(sam), id), id, [sam, 'claim'], [sam, { type: 'plan', day }]);
    const circles = [promised('later', '2027-02-01'), board, promised('sooner', '2027-01-08')];
    expect(promisesOf(circles, sam.id).map(({ request }) => request.id)).toEqual(['sooner', 'later']);
  });
});

describe('news', () => {
  const kinds = (find, request, person, marks = {}) =>
    find([request], viewer(person), marks).map(({ event }) => event.kind);

  it('tells the member of a claim even when a note followed, and nothing after a look', () => {
    const request = after([sam, 'claim'], [sam, { type: 'note', id: 'n', body: 'Hi' }]);
    expect(kinds(helpNoticesSince, request, ruth)).toEqual(['claimed']);
    expect(kinds(helpNewsSince, request, ruth, helpMarksOf([request]))).toEqual([]);
  });

  it('tells helpers of a request only while it is open', () => {
    expect(kinds(helpNoticesSince, after(), lena)).toEqual(['asked']);
    for (const helper of [lena, sam]) expect(kinds(helpNewsSince, after([sam, 'claim']), helper)).toEqual([]);
  });

  it('never tells of a claim that was released', () => {
    expect(kinds(helpNewsSince, after([sam, 'claim'], [sam, 'release']), ruth)).toEqual(['released']);
  });

  it('thanks only the helper', () => {
    const request = after([sam, 'claim'], [ruth, 'done'], [ruth, 'thank']);
    expect([kinds(helpNewsSince, request, sam), kinds(helpNewsSince, request, lena)]).toEqual([
      ['thanked'],
      [],
    ]);
  });
});

it('stays consistent under any actions, each of which is safe to repeat', () => {
  const action = fc.constantFrom(
    ...['claim', 'release', 'done', 'withdraw', 'thank', 'leave'].map((type) => ({ type })),
    ...[true, false].flatMap((flag) => [
      { type: 'finish', finished: flag },
      { type: 'reopen', keepHelper: flag },
      { type: 'edit', wording: { title: 'New', details: '', neededBy: null }, keepPhoto: flag },
    ]),
    { type: 'plan', day: '2027-01-08' },
    { type: 'note', id: 'n', body: 'Hi' },
    { type: 'removeNote', id: 'n' },
  );
  const steps = fc.array(fc.tuple(fc.constantFrom(ruth, sam, lena), action), { maxLength: 40, size: 'max' });
  const apply = (circle, [person, step]) => {
    try {
      if (step.type === 'leave') return endMembership(circle, `seat-${person.id}`, NOW);
      return applyHelpAction(circle, 'bar', step, person.id, NOW);
    } catch (error) {
      if (error instanceof CircleRefusal) return circle;
      throw error;
    }
  };
  fc.assert(
    fc.property(steps, (all) => {
      let circle = board;
      for (const step of all) {
        circle = apply(circle, step);
        expect(apply(circle, step)).toBe(circle);
        const [request] = circle.requests;
        helpRequestSchema.parse({ ...request, id: 'a-long-id' });
        expect(request.closedAt === null).toBe(isLiveRequest(request));
        if (request.status === 'open') expect(request.claim).toBeNull();
        if (request.status === 'claimed') expect(membershipOf(circle, request.claim.userId)).toBeDefined();
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});
