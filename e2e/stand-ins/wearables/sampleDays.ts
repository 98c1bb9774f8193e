import { type Day, dayOf, HOUR_MS, lastDays } from '@home-safety/domain';
import { seededRandom } from '@home-safety/domain/src/samples/history';

export interface SampleDay {
  day: Day;
  /** 7:00 UTC on the day. The invented member lives in UTC. */
  wokeAt: number;
  secondsAsleep: number;
  steps: number;
  grams: number;
  systolic: number;
  diastolic: number;
}

/** A hundred invented days, ending today. Every ninth is left out, as when a device is not worn. */
export function sampleDays(seed: number): SampleDay[] {
  const random = seededRandom(seed);
  const upTo = (most: number): number => Math.round(random() * most);
  return lastDays(dayOf(Date.now()), 100)
    .map((day) => ({
      day,
      wokeAt: Date.parse(day) + 7 * HOUR_MS,
      secondsAsleep: (360 + upTo(150)) * 60,
      steps: 2500 + upTo(4500),
      grams: 68_500 + upTo(20) * 50,
      systolic: 120 + upTo(18),
      diastolic: 72 + upTo(12),
    }))
    .filter((_, index) => index % 9 !== 6);
}

export const isoOf = (instant: number): string => new Date(instant).toISOString();
