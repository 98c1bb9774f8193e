import { z } from 'zod';

/** When and where a value was written. Later stamps sort higher as plain strings. */
export type Stamp = string;

export interface StampSource {
  now: number;
  deviceId: string;
}

const TIME_DIGITS = 9;
const RADIX = 36;

export const stampSchema = z.string().regex(/^[0-9a-y][0-9a-z]{8}-[0-9a-z]{0,16}$/);

/** Carried by defaults and automatic marks, so that anything a person does beats them. */
export const LOWEST_STAMP: Stamp = `${'0'.repeat(TIME_DIGITS)}-`;

/** Beats every stamp in `seen`, even when this device's clock runs behind. */
export function nextStamp(seen: readonly Stamp[], { now, deviceId }: StampSource): Stamp {
  const times = seen.map((stamp) => parseInt(stamp.slice(0, TIME_DIGITS), RADIX) + 1);
  const time = Math.max(1, Math.floor(now), ...times);
  return `${time.toString(RADIX).padStart(TIME_DIGITS, '0')}-${deviceId}`;
}
