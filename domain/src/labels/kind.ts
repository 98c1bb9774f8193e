import canonical from 'fast-json-stable-stringify';
import { z } from 'zod';
import { daySchema } from '../calendar';
import { defineKind, editOf, type RecordEdit } from '../records';

/** Leaves room under the 1 MB that one stored value may take. */
const MAX_LABEL_BYTES = 800_000;

const setIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
const productNameSchema = z.string().min(1).max(2000);

// Counts three bytes for every character outside ASCII, which UTF-8 never exceeds.
function bytesAtMost(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** What is kept of one version of a label. */
export const labelNotesSchema = z
  .strictObject({
    setId: setIdSchema,
    version: z.int().min(0),
    date: daySchema,
    product: productNameSchema,
    ingredients: z.array(z.string()),
    routes: z.array(z.string()),
    forms: z.array(z.string()),
    maker: z.string().nullable(),
    sections: z.array(z.strictObject({ field: z.string(), text: z.string() })).min(1),
  })
  .refine((notes) => bytesAtMost(notes) <= MAX_LABEL_BYTES, 'This label is too long to keep.');
export type LabelNotes = z.infer<typeof labelNotesSchema>;

/** Positive when `a` is the later version. */
export function compareVersions(a: LabelNotes, b: LabelNotes): number {
  return a.version - b.version || Date.parse(a.date) - Date.parse(b.date);
}

function laterVersion(a: LabelNotes, b: LabelNotes): LabelNotes {
  const order = compareVersions(a, b);
  return order > 0 || (order === 0 && canonical(a) >= canonical(b)) ? a : b;
}

/** A label's id is its `set_id`, which stays the same through its versions. */
export const labelsKind = defineKind({
  name: 'labels',
  id: setIdSchema,
  groups: { notes: labelNotesSchema },
  combine: { notes: laterVersion },
  shelfOf: (id) => id,
  atLaunch: false,
});

export function keepLabel(notes: LabelNotes): RecordEdit[] {
  return [editOf(labelsKind, notes.setId, { set: { notes } })];
}

export const labelRefSchema = z.strictObject({ setId: setIdSchema, product: productNameSchema });
export type LabelRef = z.infer<typeof labelRefSchema>;

export function labelRefOf({ setId, product }: LabelNotes): LabelRef {
  return { setId, product };
}

/** A medicine keeps these in one stamped group, so no merge can pair a name with another name's label. */
export interface LabeledName {
  name: string;
  label: LabelRef | null;
}

/** A new name detaches the label, unless only its capitals or spacing changed. */
export function renamed(current: LabeledName, name: string): LabeledName {
  const plain = (text: string): string => text.trim().replace(/\s+/g, ' ').toLowerCase();
  return { name, label: plain(name) === plain(current.name) ? current.label : null };
}
