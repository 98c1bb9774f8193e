import { accountStrings } from './strings/account';
import { circleStrings } from './strings/circle';
import { commonStrings } from './strings/common';
import { helpStrings } from './strings/help';
import { labelsStrings } from './strings/labels';
import { medicinesStrings } from './strings/medicines';
import { pharmacyStrings } from './strings/pharmacy';
import { photosStrings } from './strings/photos';
import { remindersStrings } from './strings/reminders';
import { safetyStrings } from './strings/safety';
import { wellnessStrings } from './strings/wellness';

const english = {
  ...commonStrings,
  ...accountStrings,
  ...safetyStrings,
  ...photosStrings,
  ...medicinesStrings,
  ...remindersStrings,
  ...labelsStrings,
  ...pharmacyStrings,
  ...helpStrings,
  ...circleStrings,
  ...wellnessStrings,
} satisfies Record<string, Wording>;

type Wording = string | { one: string; other: string };
type Table = typeof english;
export type TextKey = keyof Table;

type Blanks<Entry> = Entry extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Blanks<Rest>
  : Entry extends { one: infer One; other: infer Other }
    ? 'count' | Blanks<One> | Blanks<Other>
    : never;

type Values<Key extends TextKey> = [Blanks<Table[Key]>] extends [never]
  ? []
  : [values: Record<Blanks<Table[Key]>, string | number>];

/** The keys whose wording has no blanks to fill. */
export type PlainKey = { [Key in TextKey]: Values<Key> extends [] ? Key : never }[TextKey];

/** The wording for `key` with its `{blanks}` filled. `count` chooses between `one` and `other`. */
export function t<Key extends TextKey>(key: Key, ...[values]: Values<Key>): string {
  const wording: Wording = english[key];
  const filling: Record<string, string | number> = values ?? {};
  const text = typeof wording === 'string' ? wording : wording[filling.count === 1 ? 'one' : 'other'];
  return text.replace(/\{(\w+)\}/g, (blank, name: string) => String(filling[name] ?? blank));
}
