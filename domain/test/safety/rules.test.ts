import { describe, expect, it } from 'vitest';
import {
  actionPlan,
  addOwnFix,
  addRoom,
  answersOfCheck,
  changeFix,
  changeRoom,
  checkTally,
  completedChecks,
  DAY_MS,
  dayOf,
  fixDoneTimes,
  moveFix,
  openFixesByDay,
  postContentSchema,
  readFixes,
  reorderPlan,
  resumeIndex,
  ROOM_TYPES,
  roomOverviews,
  roomToCheckNext,
  safetySummary,
  suggestedOrder,
  unfinishedCheck,
} from '../../src';
import { safetySample } from '../../src/samples/safety';
import { Home, MONDAY } from './home';

const THREE = { 'no-bath-grab-bar': 'yes', 'slick-tub': 'yes', 'no-gfci': 'yes' };
const [BAR, MAT, OUTLET] = Object.keys(THREE).map((id) => `bathroom:${id}:1`);
const overviewOf = (home, roomId) => roomOverviews(home.records).find(({ room }) => room.id === roomId);
const chartOf = (home) =>
  openFixesByDay(readFixes(home.records.fixes), dayOf(home.now)).map(({ open }) => open);

function withThreeFixes() {
  const home = new Home('a');
  return { home, checkId: home.check('bathroom', THREE) };
}

describe('a check', () => {
  it('makes a fix at once for each Yes, and resumes where it stopped', () => {
    const home = new Home('a');
    const checkId = home.open('bathroom');
    home.answer(checkId, 'no-bath-grab-bar', 'yes');
    home.now += 3 * DAY_MS;
    expect(home.plan).toEqual([BAR]);
    expect(home.open('bathroom')).toBe(checkId);
    expect(resumeIndex('bathroom', answersOfCheck(home.records.answers, checkId))).toBe(1);
    expect(completedChecks(home.records.checks)).toEqual([]);
  });

  it('completes with its last answer', () => {
    const { home, checkId } = withThreeFixes();
    expect(home.plan).toEqual([BAR, MAT, OUTLET]);
    expect(unfinishedCheck(home.records.checks, 'bathroom')).toBeUndefined();
    expect(home.open('bathroom')).not.toBe(checkId);
  });

  it('withdraws an untouched fix when its answer changes, and puts a new Yes last', () => {
    const { home, checkId } = withThreeFixes();
    home.answer(checkId, 'no-bath-grab-bar', 'no');
    expect(home.plan).toEqual([MAT, OUTLET]);
    expect(chartOf(home).at(-1)).toBe(2);
    home.answer(checkId, 'no-bath-grab-bar', 'yes');
    expect(home.plan).toEqual([MAT, OUTLET, 'bathroom:no-bath-grab-bar:2']);
  });

  it('keeps a fix that was moved, photographed or asked about', () => {
    const { home, checkId } = withThreeFixes();
    home.do((records, now) => moveFix(records, MAT, 1, now));
    home.do(() => changeFix(BAR, { photoKey: 'photo' }));
    for (const id of Object.keys(THREE)) home.answer(checkId, id, 'no', [OUTLET]);
    expect(home.plan).toEqual([MAT, BAR, OUTLET]);
  });

  it('lists Not sure until it is answered, and never calls that room clear', () => {
    const home = new Home('a');
    home.check('kitchen', { 'no-gfci': 'unsure' });
    const next = home.open('kitchen');
    home.answer(next, 'items-out-of-reach', 'no');
    expect(home.plan).toEqual([]);
    expect(overviewOf(home, 'kitchen')).toMatchObject({ clear: false, unsure: [{ id: 'no-gfci' }] });
    home.answer(next, 'no-gfci', 'no');
    expect(overviewOf(home, 'kitchen')).toMatchObject({ clear: true, unsure: [] });
  });

  it('treats two bathrooms as two rooms, through a rename', () => {
    const { home } = withThreeFixes();
    home.do((_, now) => addRoom('bathroom-up', 'Upstairs', now));
    home.check('bathroom-up', { 'slick-tub': 'yes' });
    home.do(() => changeRoom('bathroom', { label: 'Downstairs' }));
    expect(roomOverviews(home.records).slice(0, 2)).toMatchObject([
      { room: { label: 'Downstairs' }, openFixes: 3 },
      { room: { label: 'Upstairs' }, openFixes: 1 },
    ]);
  });
});

describe('a re-check', () => {
  it('keeps an open fix in its place, makes a new one after a closed fix, and leaves earlier rows alone', () => {
    const { home, checkId } = withThreeFixes();
    home.close(BAR);
    home.now += DAY_MS;
    home.check('bathroom', { 'no-bath-grab-bar': 'yes', 'slick-tub': 'yes' });
    expect(home.plan).toEqual([MAT, OUTLET, 'bathroom:no-bath-grab-bar:2']);
    const answers = answersOfCheck(home.records.answers, checkId);
    expect(checkTally(answers, readFixes(home.records.fixes))).toEqual({ hazards: 3, done: 1 });
  });

  it('reopens the same fix when "fixed" is taken back with Yes', () => {
    const { home } = withThreeFixes();
    const again = home.open('bathroom');
    home.answer(again, 'no-bath-grab-bar', 'no');
    home.close(BAR);
    home.answer(again, 'no-bath-grab-bar', 'yes');
    expect(home.plan).toEqual([BAR, MAT, OUTLET]);
  });
});

describe('the plan', () => {
  it('undoes for 24 hours, back to the same place, even after a reorder', () => {
    const { home } = withThreeFixes();
    home.close(MAT);
    home.do((records, now) => moveFix(records, OUTLET, 1, now));
    home.undo(MAT);
    expect(home.plan).toEqual([OUTLET, MAT, BAR]);
    home.close(MAT);
    home.now += DAY_MS;
    home.undo(MAT);
    expect(home.plan).toEqual([OUTLET, BAR]);
  });

  it('gives no credit for Not needed', () => {
    const { home } = withThreeFixes();
    home.close(MAT, 'dismissed');
    home.close(BAR);
    expect(fixDoneTimes(home.records.fixes)).toEqual([home.now]);
  });

  it('suggests urgent fixes, then quick ones', () => {
    const { home } = withThreeFixes();
    home.do((records, now) => reorderPlan(records, suggestedOrder(actionPlan(records)), now));
    expect(home.plan).toEqual([OUTLET, MAT, BAR]);
  });

  it('adds a new fix last, and closes it, when the clock has gone back', () => {
    const { home } = withThreeFixes();
    home.now -= 2 * DAY_MS;
    home.do(({ fixes }, now) =>
      addOwnFix(fixes, { id: 'own:x:2027-01', title: 'Oil the gate', roomId: null }, now),
    );
    expect(home.plan[3]).toBe('own:x:2027-01');
    home.close('own:x:2027-01');
    expect(chartOf(home).at(-1)).toBe(3);
  });
});

describe('the whole picture', () => {
  it('counts the fixes open at the end of each local day', () => {
    const { home } = withThreeFixes();
    home.now = new Date(2027, 0, 5, 23, 59).getTime();
    home.close(BAR);
    home.now = new Date(2027, 0, 7, 0, 0).getTime();
    home.close(MAT);
    expect(chartOf(home)).toEqual([0, 0, 0, 3, 2, 2, 1]);
  });

  it('suggests an unfinished room, then a new one, then the oldest after six months', () => {
    const home = new Home('a');
    const next = () => roomToCheckNext(roomOverviews(home.records), home.now);
    expect(next()).toMatchObject({ reason: 'never', overview: { room: { id: 'bathroom' } } });
    home.answer(home.open('entry'), 'loose-rug', 'no');
    expect(next()).toMatchObject({ reason: 'unfinished', overview: { room: { id: 'entry' } } });
    home.check('entry');
    expect(next()).toMatchObject({ reason: 'never', overview: { room: { id: 'whole_home' } } });
    for (const type of ROOM_TYPES) home.check(type);
    expect(next()).toBeUndefined();
    home.now += 183 * DAY_MS;
    expect(next()).toMatchObject({ reason: 'due', overview: { room: { id: 'bathroom' } } });
  });

  it('has 200 checks and 100 open fixes in the five-year sample, and a summary that fits a post', () => {
    const home = new Home('a');
    home.save(safetySample({ now: MONDAY, days: 1826, seed: 1 }), MONDAY);
    expect(completedChecks(home.records.checks)).toHaveLength(200);
    const summary = postContentSchema.parse(safetySummary(home.records, String, MONDAY));
    expect(summary).toMatchObject({ openCount: 100 });
  });
});
