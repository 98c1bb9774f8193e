import { z } from 'zod';
import { instantSchema } from '../calendar';
import { defineKind, editOf, type EntryOf, type RecordEdit } from '../records';
import { type PhoneProblem, readPhone, toDialUri } from './phone';

export const MAX_PHARMACIES = 20;
const MAX_PHARMACY_NAME_LENGTH = 80;

const nameSchema = z
  .string()
  .min(1, 'Type the name of the pharmacy.')
  .max(MAX_PHARMACY_NAME_LENGTH, `Use ${MAX_PHARMACY_NAME_LENGTH} letters or fewer.`);

const dialUriSchema = z.string().regex(/^tel:\+[1-9]\d{4,16}(,\d{1,6})?$/);

export const pharmaciesKind = defineKind({
  name: 'pharmacies',
  groups: {
    name: nameSchema,
    /** Holds the country code, so it reaches the same pharmacy from any phone, anywhere. */
    dialUri: dialUriSchema,
    /** The latest one is the usual pharmacy, so two devices can never leave two, or none. */
    usualSince: instantSchema.nullable(),
  },
  shelfOf: () => 'all',
  atLaunch: true,
});
export type Pharmacy = EntryOf<typeof pharmaciesKind>;

const PHONE_MESSAGES: Record<PhoneProblem, string> = {
  empty: 'Type the phone number, with its area code.',
  noDigits: 'There is no phone number here. Type the number, with its area code.',
  fax: 'This mentions a fax. Type only the number for calls.',
  extraDigits: 'There is more than one number here. Keep only the one to call.',
  letters: 'There are letters in this number. Type it with digits only.',
  noAreaCode: 'Add the area code at the start.',
  noCountry: 'Start with + and the country code, like +1 for the United States.',
  tooShort: 'This number has too few digits. Check it against the bottle.',
  tooLong: 'This number has too many digits. For an extension, type "ext" before it.',
  unknown: 'This is not a number that can be called. Check the area code and each digit.',
};

export interface PharmacyDetails {
  name: string;
  dialUri: string;
}

export function pharmacyFormSchema(
  region: string,
): z.ZodType<PharmacyDetails, { name: string; phone: string }> {
  const phone = z
    .string()
    .superRefine((typed, context) => {
      const reading = readPhone(typed, region);
      if ('problem' in reading) context.addIssue(PHONE_MESSAGES[reading.problem]);
    })
    .transform((typed) => toDialUri(typed, region))
    .pipe(dialUriSchema);
  return z
    .object({ name: z.string().trim().pipe(nameSchema), phone })
    .transform(({ name, phone: dialUri }) => ({ name, dialUri }));
}

/** The usual pharmacy first, then the others by name. */
export function orderPharmacies(pharmacies: readonly Pharmacy[]): Pharmacy[] {
  const usual = usualPharmacy(pharmacies);
  const others = pharmacies
    .filter((pharmacy) => pharmacy !== usual)
    .sort((a, b) => a.name.localeCompare(b.name));
  return usual ? [usual, ...others] : others;
}

export function usualPharmacy(pharmacies: readonly Pharmacy[]): Pharmacy | undefined {
  return [...pharmacies].sort(
    (a, b) => (b.usualSince ?? 0) - (a.usualSince ?? 0) || (a.id < b.id ? -1 : 1),
  )[0];
}

/** The pharmacy with this id, or the usual one when there is no id or that pharmacy was removed. */
export function pharmacyFor(
  pharmacies: readonly Pharmacy[],
  id: string | null | undefined,
): Pharmacy | undefined {
  return pharmacies.find((pharmacy) => pharmacy.id === id) ?? usualPharmacy(pharmacies);
}

/** Adds or changes a pharmacy. The first one becomes the usual one. */
export function keepPharmacy(
  pharmacies: readonly Pharmacy[],
  { id, ...details }: PharmacyDetails & { id: string },
  now: number,
): RecordEdit[] {
  const usualSince = pharmacies.length === 0 ? now : null;
  const usual = usualPharmacy(pharmacies);
  // A pharmacy that is the usual one only because the last was removed must not lose its place to a new one.
  const pinned = usual?.usualSince === null ? makeUsualPharmacy(pharmacies, usual.id, now) : [];
  return [
    editOf(pharmaciesKind, id, { set: { ...details, removed: false }, fallback: { usualSince } }),
    ...pinned,
  ];
}

export function makeUsualPharmacy(pharmacies: readonly Pharmacy[], id: string, now: number): RecordEdit[] {
  const usualSince = Math.max(now, ...pharmacies.map((pharmacy) => (pharmacy.usualSince ?? 0) + 1));
  return [editOf(pharmaciesKind, id, { set: { usualSince } })];
}

export function removePharmacy(id: string): RecordEdit[] {
  return [editOf(pharmaciesKind, id, { set: { removed: true } })];
}
