import { plainTyped } from './typedText';
import type { WeightUnit } from './weight';

export type TypedKind = 'steps' | 'sleepHours' | 'weight' | 'pressure';

/** `ambiguous` could mean two numbers: "7.30" hours, or a weight of "72,500". */
export type TypedFault = 'blank' | 'negative' | 'several' | 'notWhole' | 'ambiguous' | 'unreadable';

/** `unit` is set when a weight was typed with one. */
export type TypedNumber = { value: number; unit?: WeightUnit } | { fault: TypedFault };

const MAX_TYPED_LENGTH = 60;

const HOURS = '(?:hours?|hrs?|h)\\.?';
const MINUTES = '(?:minutes?|mins?|m)\\.?';
const HOURS_AND_MINUTES = new RegExp(`^(\\d+) ?${HOURS},? ?(?:and )?(?:(\\d\\d)|(\\d\\d?) ?${MINUTES})$`);
const MINUTES_ALONE = new RegExp(`^(\\d+) ?${MINUTES}$`);
const TRAILING_HOURS = new RegExp(` ?${HOURS}$`);
const POUNDS = / ?(?:pounds?|lbs?|#)$/;
const KILOGRAMS = / ?(?:kilograms?|kilos?|kgs?)$/;

// Groups of three, or India's twos before a last three, with the same mark throughout.
const GROUPED = /^[1-9]\d{0,2}([,.' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d\d,)+\d{3}$/;

/** Reads a number as people type or paste it. Gives null rather than guess. The form checks the limits. */
export function parseTypedNumber(
  typed: string,
  kind: 'steps' | 'sleepHours' | 'weight' | 'pressure',
): number | null {
  const read = readTypedNumber(typed, kind);
  return 'value' in read ? read.value : null;
}

/** `parseTypedNumber`, with the cause when there is no number. */
export function readTypedNumber(typed: string, kind: TypedKind): TypedNumber {
  const plain = plainTyped(typed);
  if (plain === '') return { fault: 'blank' };
  if (plain.length > MAX_TYPED_LENGTH) return { fault: 'unreadable' };
  const text = plain.replace(/^(?:about|around|approx\.?|~|\+) ?/, '').replace(/\.$/, '');
  if (/^- ?[.,]?\d/.test(text)) return { fault: 'negative' };
  const read = READERS[kind](text);
  if ('value' in read) return read.value <= Number.MAX_SAFE_INTEGER ? read : { fault: 'unreadable' };
  return /\d ?(?:-|\/|to|or|over) ?\d/.test(text) ? { fault: 'several' } : read;
}

/** The halves of "120/80" or "120 over 80". */
export function splitTypedPressure(typed: string): [string, string] | null {
  const [top, lower, ...rest] = plainTyped(typed).split(/\/|over/);
  return top && lower && rest.length === 0 ? [top, lower] : null;
}

const READERS: Record<TypedKind, (text: string) => TypedNumber> = {
  steps: readSteps,
  sleepHours: readSleep,
  weight: readWeight,
  pressure: (text) => whole(readDecimal(text.replace(/ ?mm ?hg$/, ''))),
};

function readSteps(text: string): TypedNumber {
  const figure = text.replace(/ ?steps?$/, '');
  const thousands = /^(\d+)(?:[.,](\d\d?))? ?(?:k|thousand)$/.exec(figure);
  if (thousands) return { value: Number(`${thousands[1]}${(thousands[2] ?? '').padEnd(3, '0')}`) };
  // A spreadsheet adds ".00". After a short number ("6,00") it may as well be a dropped zero.
  const count = figure.replace(/^(\d{4,}|\d+[,' ]\d{3})\.00?$|^(\d{4,}|\d+[.' ]\d{3}),00?$/, '$1$2');
  if (/^\d+$/.test(count) || GROUPED.test(count)) return { value: Number(count.replace(/\D/g, '')) };
  return { fault: /^[\d.,' ]*\d$/.test(count) ? 'notWhole' : 'unreadable' };
}

function readSleep(text: string): TypedNumber {
  const minutesAlone = MINUTES_ALONE.exec(text);
  if (minutesAlone) return { value: Number(minutesAlone[1]) / 60 };
  const figure = text.replace(TRAILING_HOURS, '');
  const clock = HOURS_AND_MINUTES.exec(text) ?? /^(\d+) ?: ?(\d\d)$/.exec(figure);
  if (clock) {
    const minutes = Number(clock[2] ?? clock[3]);
    return minutes < 60 ? { value: Number(clock[1]) + minutes / 60 } : { fault: 'unreadable' };
  }
  // A number pad has no colon, so "7.30" is as likely 7:30 as 7.3.
  if (/^\d+[.,](?:10|15|20|30|40|45)$/.test(figure)) return { fault: 'ambiguous' };
  return readDecimal(figure);
}

function readWeight(text: string): TypedNumber {
  const unit = POUNDS.test(text) ? 'lb' : KILOGRAMS.test(text) ? 'kg' : undefined;
  const read = readDecimal(text.replace(unit === 'lb' ? POUNDS : KILOGRAMS, ''));
  return 'value' in read ? { value: read.value, unit } : read;
}

function readDecimal(figure: string): TypedNumber {
  const fraction = /^(?:(\d+)(?: and | |-))?(1\/2|1\/4|3\/4)$/.exec(figure.replace(/ a half$/, ' 1/2'));
  if (fraction) {
    const [above, , below] = fraction[2] ?? '';
    return { value: Number(fraction[1] ?? 0) + Number(above) / Number(below) };
  }
  if (/^[1-9]\d{0,2},\d{3}$/.test(figure)) return { fault: 'ambiguous' };
  if (/^(?:\d+|\d*[.,]\d+)$/.test(figure)) return { value: Number(figure.replace(',', '.')) };
  return { fault: /^\d+,? \d+$/.test(figure) ? 'several' : 'unreadable' };
}

function whole(read: TypedNumber): TypedNumber {
  return 'value' in read && !Number.isInteger(read.value) ? { fault: 'notWhole' } : read;
}
