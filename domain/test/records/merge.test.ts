import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { applyEdit, defineKind, editOf, LOWEST_STAMP, merge, nextStamp, stampSchema } from '../../src';

const kind = defineKind({
  name: 'notes',
  groups: {
    title: z.string(),
    pressure: z.object({ top: z.number(), bottom: z.number() }).nullable(),
    tags: z.array(z.number()),
  },
  shelfOf: () => 'all',
  atLaunch: true,
  combine: { tags: (a, b) => [...new Set([...a, ...b])].sort() },
});
const blank = { title: '', pressure: null, tags: [] };
const edit = (held, changes, now, deviceId = 'a') =>
  applyEdit(held, editOf(kind, 'n1', { fallback: blank, ...changes }), { now, deviceId });

// Few distinct stamps and values, so that ties are common.
const stamp = fc.oneof(
  fc.constant(LOWEST_STAMP),
  fc.record({ now: fc.nat(3), deviceId: fc.constantFrom('a', 'b') }).map((source) => nextStamp([], source)),
);
const group = (value) => fc.tuple(value, stamp);
const record = fc
  .record(
    {
      title: group(fc.constantFrom('x', 'y', 'z')),
      pressure: group(fc.option(fc.record({ top: fc.nat(2), bottom: fc.nat(2) }, { noNullPrototype: true }))),
      tags: group(fc.subarray([1, 2, 3, 4])),
      removed: group(fc.boolean()),
    },
    { requiredKeys: ['title', 'pressure', 'tags'] },
  )
  .map((groups) => {
    const part = (index) =>
      Object.fromEntries(Object.entries(groups).map(([key, pair]) => [key, pair[index]]));
    return { id: 'n1', values: part(0), stamps: part(1) };
  });
const holds = (property) => fc.assert(property, { seed: 7, numRuns: 1000 });
const join = (a, b) => merge(kind, a, b);

describe('merge', () => {
  it('is commutative', () => {
    holds(fc.property(record, record, (a, b) => void expect(join(a, b)).toEqual(join(b, a))));
  });

  it('is associative', () => {
    holds(
      fc.property(record, record, record, (a, b, c) => {
        expect(join(join(a, b), c)).toEqual(join(a, join(b, c)));
      }),
    );
  });

  it('is idempotent, and says so by returning the held record', () => {
    holds(
      fc.property(record, record, (a, b) => {
        const merged = join(a, b);
        expect(join(merged, structuredClone(b))).toBe(merged);
      }),
    );
  });

  it('keeps edits to different groups from two devices', () => {
    const start = edit(undefined, { set: { title: 'first' } }, 1);
    const phone = edit(start, { set: { title: 'renamed' } }, 5);
    const tablet = edit(start, { set: { title: 'first', pressure: { top: 120, bottom: 80 } } }, 9, 'b');
    expect(join(phone, tablet).values).toEqual({
      title: 'renamed',
      pressure: { top: 120, bottom: 80 },
      tags: [],
    });
  });

  it("lets a person's mark beat a later automatic one", () => {
    const person = edit(undefined, { set: { title: 'taken' } }, 1);
    const automatic = edit(undefined, { fallback: { ...blank, title: 'zzz skipped' } }, 1e12, 'b');
    expect(join(automatic, person).values.title).toBe('taken');
  });

  it('keeps a tombstone when an older copy arrives', () => {
    const start = edit(undefined, { set: { title: 'first' } }, 1);
    expect(join(edit(start, { set: { removed: true } }, 2), start).values.removed).toBe(true);
  });
});

describe('applyEdit', () => {
  it('beats what it has seen, however wrong the clock', () => {
    const clock = fc.integer({ min: -1e12, max: 1e13 });
    holds(
      fc.property(clock, clock, (first, second) => {
        const seen = edit(undefined, { set: { title: 'old' } }, first, 'z');
        const edited = edit(seen, { set: { title: 'new' } }, second);
        expect(join(seen, edited).values.title).toBe('new');
        expect(stampSchema.safeParse(edited.stamps.title).success).toBe(true);
      }),
    );
  });

  it('changes nothing when the value is already there', () => {
    const held = edit(undefined, { set: { title: 'same' } }, 1);
    expect(edit(held, { set: { title: 'same' } }, 2)).toBe(held);
  });

  it('refuses a record that the server would refuse', () => {
    expect(() => edit(undefined, { set: { title: 5 } }, 1)).toThrow();
    expect(kind.schema.safeParse({ ...edit(undefined, {}, 1), stamps: {} }).success).toBe(false);
  });
});
