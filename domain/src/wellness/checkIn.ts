import { fieldMessages } from '../apiError';
import { sameValue } from '../records';
import { hasReadings, type Mood, NO_READINGS, type Readings, readingsSchema, WELLNESS_LIMITS } from './entry';
import { readTypedNumber, splitTypedPressure, type TypedFault, type TypedKind } from './typedNumber';
import { toKilograms, weightIn, type WeightUnit } from './weight';

/** The check-in as it stands in its fields. */
export interface CheckInForm {
  mood: Mood | null;
  steps: string;
  sleep: string;
  weight: string;
  systolic: string;
  diastolic: string;
  note: string;
}

/** A message for each field at fault. `form` is about the check-in as a whole. */
export type CheckInErrors = Partial<Record<keyof CheckInForm | 'form', string>>;

const EXAMPLES: Record<TypedKind, string> = {
  steps: 'like 3500',
  sleepHours: 'like 7 or 7.5',
  weight: 'like 70 or 154.5',
  pressure: 'with no other marks',
};

const FAULTS: Record<Exclude<TypedFault, 'blank'>, string> = {
  negative: 'Leave out the minus sign. Type a number',
  several: 'That looks like two numbers. Type just one',
  notWhole: 'Check the commas and periods. Type a whole number',
  ambiguous: 'That could be read two ways. Type it to the nearest half',
  unreadable: 'We could not read that as a number. Type it in digits',
};

const FIELD_OF: Record<string, keyof CheckInForm> = {
  mood: 'mood',
  steps: 'steps',
  sleepMinutes: 'sleep',
  weightKg: 'weight',
  'pressure.systolic': 'systolic',
  'pressure.diastolic': 'diastolic',
  note: 'note',
};

const POUNDS_MESSAGE = `Type a weight from ${Math.ceil(weightIn('lb', WELLNESS_LIMITS.weightKg.min))} to ${Math.floor(weightIn('lb', WELLNESS_LIMITS.weightKg.max))} pounds.`;

function sleepAsTyped(minutes: number): string {
  if (minutes % 15 === 0) return String(minutes / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function checkInFormOf(saved: Readings | undefined, unit: WeightUnit): CheckInForm {
  const { mood, steps, sleepMinutes, weightKg, pressure, note } = saved ?? NO_READINGS;
  return {
    mood,
    steps: String(steps ?? ''),
    sleep: sleepMinutes === null ? '' : sleepAsTyped(sleepMinutes),
    weight: weightKg === null ? '' : String(weightIn(unit, weightKg)),
    systolic: String(pressure?.systolic ?? ''),
    diastolic: String(pressure?.diastolic ?? ''),
    note: note ?? '',
  };
}

/**
 * Gives only what differs from `opened`, the check-in that the form started from. So an untouched weight
 * never drifts between units, and an untouched field never undoes another device's edit.
 */
export function readCheckIn(
  form: CheckInForm,
  opened: Readings | undefined,
  unit: WeightUnit,
): { changes: Partial<Readings> } | { errors: CheckInErrors } {
  const errors: CheckInErrors = {};
  function read(field: keyof CheckInForm, typed: string, kind: TypedKind) {
    const number = readTypedNumber(typed, kind);
    if ('value' in number) return number;
    if (number.fault !== 'blank') errors[field] = `${FAULTS[number.fault]}, ${EXAMPLES[kind]}.`;
    return null;
  }

  const before = opened ?? NO_READINGS;
  const sleep = read('sleep', form.sleep, 'sleepHours');
  const weight = read('weight', form.weight, 'weight');
  const weightUnit = weight?.unit ?? unit;
  const sameWeight = before.weightKg !== null && weight?.value === weightIn(weightUnit, before.weightKg);
  const pair = form.diastolic.trim() === '' ? splitTypedPressure(form.systolic) : null;
  const top = read('systolic', pair?.[0] ?? form.systolic, 'pressure');
  const lower = read(pair ? 'systolic' : 'diastolic', pair?.[1] ?? form.diastolic, 'pressure');
  if (!errors.systolic && !errors.diastolic) {
    if (top && !lower) errors.diastolic = 'Type the lower number too, or leave both empty.';
    if (lower && !top) errors.systolic = 'Type the top number too, or leave both empty.';
  }

  const readings: Readings = {
    mood: form.mood,
    steps: read('steps', form.steps, 'steps')?.value ?? null,
    sleepMinutes: sleep && Math.round(sleep.value * 60),
    weightKg: sameWeight ? before.weightKg : weight && toKilograms(weight.value, weightUnit),
    pressure: top && lower && { systolic: top.value, diastolic: lower.value },
    note: form.note.trim() || null,
  };
  const { error } = readingsSchema.safeParse(readings);
  for (const [path, message] of Object.entries(error ? fieldMessages(error) : {})) {
    errors[FIELD_OF[path] ?? 'form'] = path === 'weightKg' && weightUnit === 'lb' ? POUNDS_MESSAGE : message;
  }
  if (Object.keys(errors).length > 0) return { errors };
  if (!hasReadings(readings)) return { errors: { form: 'Choose a face or fill in one box, then save.' } };
  const changed = Object.entries(readings).filter(
    ([name, value]) => !sameValue(value, before[name as keyof Readings]),
  );
  return { changes: Object.fromEntries(changed) };
}
