import { z } from 'zod';

// Where police and ambulance differ, the ambulance. Phones route 112 almost everywhere else.
const REGIONS_BY_NUMBER: Record<string, string> = {
  '911': 'US CA MX PR GU VI AS MP BM KY BZ CR DO EC HN PA PH SV UY PY VE JO',
  '999': 'GB HK MO MY BD BH QA KE GG JE IM',
  '000': 'AU',
  '111': 'NZ',
  '119': 'JP KR TW',
  '120': 'CN',
  '192': 'BR',
  '995': 'SG',
  '998': 'AE',
  '101': 'IL',
  '113': 'NO',
  '144': 'CH',
  '131': 'CL',
  '123': 'CO EG',
};

export function emergencyNumberFor(region: string | null): string {
  const code = region?.toUpperCase() ?? '';
  const match = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.split(' ').includes(code));
  return match?.[0] ?? '112';
}

/** Gives the digits to dial. */
export const emergencyNumberSchema = z
  .string()
  .transform((typed) =>
    typed.normalize('NFKC').replace(/[\s().\u200b-\u200f\u202a-\u202e\u2010-\u2015-]/g, ''),
  )
  .pipe(z.string().regex(/^\+?\d{2,15}$/, 'Type the number with digits only, like 911.'));
