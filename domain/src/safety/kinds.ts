import { z } from 'zod';
import { instantSchema, monthOf, shiftDay } from '../calendar';
import { type AnyKind, defineKind, type EntryOf, recordIdSchema } from '../records';

export const ROOM_TYPES = [
  'bathroom',
  'bedroom',
  'kitchen',
  'living_room',
  'stairs_hall',
  'entry',
  'other',
  'whole_home',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const ANSWER_VALUES = ['yes', 'no', 'unsure'] as const;
export type AnswerValue = (typeof ANSWER_VALUES)[number];

const MAX_ROOM_LABEL = 40;
const MAX_FIX_TITLE = 120;
const MAX_ORDERED_FIXES = 2000;
export const FIX_ORDER_ID = 'plan';

export const roomLabelSchema = z
  .string()
  .min(1, 'Type a name for this room, such as "Upstairs bathroom".')
  .max(MAX_ROOM_LABEL, `Use a shorter name, up to ${MAX_ROOM_LABEL} letters.`);

export const fixTitleSchema = z
  .string()
  .min(1, 'Type what needs fixing, such as "Tighten the porch rail".')
  .max(MAX_FIX_TITLE, `Use fewer words, up to ${MAX_FIX_TITLE} letters.`);

const ROOM = `(${ROOM_TYPES.join('|')})(-[\\w-]{1,40})?`;
const DAY = '\\d{4}-\\d{2}-\\d{2}';
const CHECK = `${DAY}\\.${ROOM}\\.\\d{1,4}`;
const QUESTION = '[a-z0-9-]{1,50}';
const idLike = (pattern: string): z.ZodString => z.string().regex(new RegExp(`^(${pattern})$`));

/** The first room of a type has the type as its id, and needs no record until it is renamed. */
export const roomKind = defineKind({
  name: 'rooms',
  id: idLike(ROOM),
  groups: {
    type: z.enum(ROOM_TYPES),
    label: roomLabelSchema.nullable(),
    addedAt: instantSchema,
    /** Off the list of rooms. Not a tombstone, since history still needs the name. */
    hidden: z.boolean(),
  },
  shelfOf: () => 'all',
  atLaunch: true,
});

/** `<day>.<room>.<nth that day>`, so two offline devices that start a room on one day share the check. */
export const checkKind = defineKind({
  name: 'checks',
  id: idLike(CHECK),
  groups: {
    roomId: idLike(ROOM),
    startedAt: instantSchema,
    completedAt: instantSchema.nullable(),
    photoKey: recordIdSchema.nullable(),
  },
  shelfOf: (id) => monthOf(id),
  atLaunch: (today) => monthOf(shiftDay(today, -31)),
});

/** `<check>:<question>`. Each check is one shelf. */
export const answerKind = defineKind({
  name: 'answers',
  id: idLike(`${CHECK}:${QUESTION}`),
  groups: {
    answer: z.strictObject({ value: z.enum(ANSWER_VALUES), fixId: recordIdSchema.nullable() }),
  },
  shelfOf: (id) => id.slice(0, id.indexOf(':')),
  atLaunch: false,
});

/** The Yes that made a fix. It stops standing when that answer is changed. */
const findingSchema = z.strictObject({ at: instantSchema, stands: z.boolean() });
type Findings = Record<string, z.infer<typeof findingSchema>>;

function joinFindings(ours: Findings, theirs: Findings): Findings {
  const joined = { ...ours };
  for (const [checkId, finding] of Object.entries(theirs)) {
    const held = joined[checkId];
    if (!held || finding.at > held.at || (finding.at === held.at && finding.stands))
      joined[checkId] = finding;
  }
  return joined;
}

/** `<room>:<question>:<occurrence>`, or `own:<random>:<month>` for a fix the member wrote. */
export const fixKind = defineKind({
  name: 'fixes',
  id: idLike(`${ROOM}:${QUESTION}:\\d{1,4}|own:[\\w-]{1,40}:\\d{4}-\\d{2}`),
  groups: {
    roomId: idLike(ROOM).nullable(),
    questionId: idLike(QUESTION).nullable(),
    title: fixTitleSchema,
    /** By check, so that withdrawing on one device leaves what another device found. */
    findings: z
      .record(idLike(`${CHECK}|own`), findingSchema)
      .refine((findings) => Object.keys(findings).length > 0, 'A fix needs a finding.'),
    /** When a later check last answered Yes again. */
    confirmedAt: instantSchema.nullable(),
    /** Null until someone marks it. */
    outcome: z.strictObject({ status: z.enum(['open', 'done', 'dismissed']), at: instantSchema }).nullable(),
    /** The member gave it a place in the plan. */
    moved: z.boolean(),
    photoKey: recordIdSchema.nullable(),
  },
  combine: { findings: joinFindings },
  shelfOf: (id) => id.replace(/:.*:/, '.'),
  atLaunch: true,
});

/** One record, written only by a reorder. Fixes that it does not list follow, oldest first. */
export const fixOrderKind = defineKind({
  name: 'fix-order',
  id: z.literal(FIX_ORDER_ID),
  groups: { fixIds: z.array(recordIdSchema).max(MAX_ORDERED_FIXES) },
  shelfOf: () => 'all',
  atLaunch: true,
});

export const safetyKinds: readonly AnyKind[] = [roomKind, checkKind, answerKind, fixKind, fixOrderKind];

export type RoomEntry = EntryOf<typeof roomKind>;
export type CheckEntry = EntryOf<typeof checkKind>;
export type AnswerEntry = EntryOf<typeof answerKind>;
export type FixEntry = EntryOf<typeof fixKind>;

/** What the safety rules read. `answers` need hold only the checks that a rule is asked about. */
export interface SafetyRecords {
  rooms: readonly RoomEntry[];
  checks: readonly CheckEntry[];
  answers: readonly AnswerEntry[];
  fixes: readonly FixEntry[];
  order: readonly string[];
}
