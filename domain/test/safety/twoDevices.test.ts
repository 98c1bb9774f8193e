import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  actionPlan,
  ANSWER_VALUES,
  answersOfCheck,
  checksOfRoom,
  completedChecks,
  DAY_MS,
  dayOf,
  finishedFixes,
  HOUR_MS,
  moveFix,
  openFixesByDay,
  readFixes,
  reorderPlan,
  shiftDay,
  startOf,
  suggestedOrder,
  unfinishedCheck,
} from '../../src';
import { Home, sync } from './home';

const MAT = 'bathroom:slick-tub:1';
const pair = () => [new Home('a'), new Home('b')];
const say = (home, value) => home.answer(home.open('bathroom'), 'slick-tub', value);

describe('two offline devices', () => {
  it.each([0, DAY_MS])('make one fix of the same hazard, found %i ms apart', (gap) => {
    const [a, b] = pair();
    b.now += gap;
    say(a, 'yes');
    say(b, 'yes');
    sync(a, b);
    expect([a.plan, b.plan]).toEqual([[MAT], [MAT]]);
  });

  it('keep a fix that one withdrew and the other found in its own check', () => {
    const [a, b] = pair();
    say(a, 'yes');
    b.now += DAY_MS;
    say(b, 'yes');
    say(b, 'no');
    sync(a, b);
    expect(b.plan).toEqual([MAT]);
  });

  it('keep a fix done that the other withdrew', () => {
    const [a, b] = pair();
    say(a, 'yes');
    sync(a, b);
    a.close(MAT);
    b.now += HOUR_MS;
    say(b, 'no');
    sync(a, b);
    expect(finishedFixes(readFixes(b.records.fixes))).toMatchObject([{ id: MAT, status: 'done' }]);
  });

  it.each([
    ['before', -HOUR_MS, []],
    ['after', HOUR_MS, [MAT]],
  ])('go by the last word when a Yes came %s Mark done', (_, gap, plan) => {
    const [a, b] = pair();
    say(a, 'yes');
    a.close(MAT);
    b.now += gap;
    say(b, 'yes');
    sync(a, b);
    expect(a.plan).toEqual(plan);
  });

  it('have one open fix when one undid it and the other found it again', () => {
    const [a, b] = pair();
    a.check('bathroom', { 'slick-tub': 'yes' });
    a.close(MAT);
    sync(a, b);
    a.undo(MAT);
    say(b, 'yes');
    sync(a, b);
    expect(a.plan).toEqual(['bathroom:slick-tub:2']);
  });

  it('pool their answers in a check that both started on one day', () => {
    const [a, b] = pair();
    say(a, 'no');
    b.answer(b.open('bathroom'), 'no-gfci', 'no');
    sync(a, b);
    expect(answersOfCheck(a.records.answers, a.open('bathroom')).size).toBe(2);
  });

  it('continue the newer of two unfinished checks, and keep the fixes of both', () => {
    const [a, b] = pair();
    say(a, 'yes');
    b.now += DAY_MS;
    const newer = b.open('bathroom');
    b.answer(newer, 'no-gfci', 'yes');
    sync(a, b);
    expect(a.open('bathroom')).toBe(newer);
    expect(a.plan).toHaveLength(2);
    a.check('bathroom');
    expect(unfinishedCheck(a.records.checks, 'bathroom')).toBeUndefined();
    expect(completedChecks(a.records.checks)).toHaveLength(1);
  });
});

const ROOMS = ['bathroom', 'bathroom-up'];
const QUESTIONS = ['slick-tub', 'no-gfci', 'loose-rug'];
const pick = (list, n) => list[n % list.length];

/** Each takes two random numbers, and checks its own effect where it has a promised one. */
const ACTIONS = {
  answer(home, _, n, m) {
    const [roomId, questionId, value] = [pick(ROOMS, n), pick(QUESTIONS, m), pick(ANSWER_VALUES, n >> 1)];
    const checkId = (m > 60 && checksOfRoom(home.records.checks, roomId)[0]?.id) || home.open(roomId);
    const repeated = answersOfCheck(home.records.answers, checkId).get(questionId)?.value === value;
    const before = home.plan;
    home.answer(checkId, questionId, value);
    if (value !== 'yes' || repeated) return;
    expect(actionPlan(home.records)).toContainEqual(expect.objectContaining({ roomId, questionId }));
    expect(home.plan.filter((id) => before.includes(id))).toEqual(before);
  },
  check: (home, _, n, m) => home.check(pick(ROOMS, n), { [pick(QUESTIONS, m)]: 'yes', 'slick-tub': 'yes' }),
  close(home, _, n, m) {
    const before = home.plan;
    home.close(pick(before, n), m % 3 ? 'done' : 'dismissed');
    expect(home.plan).toEqual(before.filter((id) => id !== pick(before, n)));
  },
  closeAndUndo(home, _, n) {
    const before = home.plan;
    home.close(pick(before, n));
    home.undo(pick(before, n));
    expect(home.plan).toEqual(before);
  },
  undo: (home, _, n) => home.undo(pick(finishedFixes(readFixes(home.records.fixes)), n)?.id),
  move(home, _, n, m) {
    const before = home.plan;
    const [id, priority] = [pick(before, n), (m % before.length) + 1];
    home.do((records, now) => moveFix(records, id, priority, now));
    expect(home.plan[priority - 1]).toBe(id);
    expect(home.plan.filter((other) => other !== id)).toEqual(before.filter((other) => other !== id));
  },
  suggest: (home) =>
    home.do((records, now) => reorderPlan(records, suggestedOrder(actionPlan(records)), now)),
  wait: (home, _, n) => void (home.now += (n - 10) * HOUR_MS),
  pull: (home, other) => home.pull(other),
};

function expectSound(home) {
  const plan = actionPlan(home.records);
  const fixes = readFixes(home.records.fixes);
  // Priorities are the plan's positions, so they are 1..n when it lists every open fix once.
  expect([...home.plan].sort()).toEqual(fixes.flatMap((fix) => (fix.status === 'open' ? fix.id : [])).sort());
  expect(new Set(plan.map((fix) => `${fix.roomId} ${fix.questionId}`)).size).toBe(plan.length);
  const chart = openFixesByDay(fixes, dayOf(home.now));
  expect(chart.pop().open).toBe(plan.length);
  for (const { day, open } of chart) {
    const end = startOf(shiftDay(day, 1));
    expect(open).toBe(fixes.filter((fix) => fix.foundAt < end && (fix.closedAt ?? end) >= end).length);
  }
}

it('keeps the plan and the chart sound over random actions, clocks and merges', () => {
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('answer', 'answer', ...Object.keys(ACTIONS)),
    fc.nat(99),
    fc.nat(99),
  );
  const property = fc.property(fc.array(step, { maxLength: 50, size: 'max' }), (steps) => {
    const homes = pair();
    for (const [device, action, n, m] of steps) {
      ACTIONS[action](homes[device], homes[1 - device], n, m);
      expectSound(homes[device]);
    }
    const [a, b] = homes;
    sync(a, b);
    expect(actionPlan(a.records)).toEqual(actionPlan(b.records));
    for (const room of ROOMS)
      expect(unfinishedCheck(a.records.checks, room)).toEqual(unfinishedCheck(b.records.checks, room));
    homes.forEach(expectSound);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
