import { type Day, daySchema, shiftDay } from '@home-safety/domain';
import { z } from 'zod';
import { inPieces, lastOfEachDay, sleepByDay, twoDecimals } from './days';
import { allPages, parseReply } from './http';
import type { MetricReader, Tokens, WearableProvider } from './provider';
import type { BrandSettings } from './settings';
import { callWithings, withingsOAuth } from './withingsCalls';

const MEASURE = { weight: 1, diastolic: 9, systolic: 10 };
const REAL_READINGS = 1;
const MAX_SLEEP_DAYS = 7;

// Left out: 1, which may be someone else in the home, and 4, which was typed at sign-up.
const MEMBERS_OWN = [0, 2, 3, 5, 7, 8];

const pagingSchema = z.object({
  more: z.union([z.boolean(), z.number()]).nullish(),
  offset: z.number().nullish(),
});

const measuresSchema = z
  .object({
    timezone: z.string(),
    measuregrps: z.array(
      z.object({
        attrib: z.number(),
        date: z.number(),
        timezone: z.string().nullish(),
        measures: z.array(z.object({ type: z.number(), value: z.number(), unit: z.number() })),
      }),
    ),
  })
  .transform((body) =>
    body.measuregrps.map((group) => ({ ...group, timezone: group.timezone || body.timezone })),
  );

const activitiesSchema = z
  .object({ activities: z.array(z.object({ date: daySchema, steps: z.number().nullish() })) })
  .transform((body) => body.activities);

const seconds = z.number().nullish();
const durationsSchema = z.object({
  total_sleep_time: seconds,
  asleepduration: seconds,
  lightsleepduration: seconds,
  deepsleepduration: seconds,
  remsleepduration: seconds,
});

const nightsSchema = z
  .object({
    series: z.array(
      z.object({ date: daySchema, startdate: z.number(), enddate: z.number(), data: durationsSchema }),
    ),
  })
  .transform((body) => body.series);

function secondsAsleep(data: z.infer<typeof durationsSchema>): number {
  const stages =
    (data.lightsleepduration ?? 0) + (data.deepsleepduration ?? 0) + (data.remsleepduration ?? 0);
  return data.total_sleep_time || data.asleepduration || stages;
}

function dayIn(timeZone: string, unixSeconds: number): Day {
  // Swedish writes dates as YYYY-MM-DD.
  return new Date(unixSeconds * 1000).toLocaleDateString('sv-SE', { timeZone });
}

const unixSecondsOf = (day: Day): string => String(Date.parse(day) / 1000);

/** `takeTurn` throws when all servers together have used this minute's calls. */
export function withingsProvider(settings: BrandSettings, takeTurn: () => Promise<void>): WearableProvider {
  function collect<T>(
    tokens: Tokens,
    path: string,
    fields: Record<string, string>,
    rows: z.ZodType<T[]>,
  ): Promise<T[]> {
    return allPages(async (cursor) => {
      await takeTurn();
      const body = await callWithings(
        settings.apiUrl + path,
        cursor ? { ...fields, offset: cursor } : fields,
        tokens,
      );
      const { more, offset } = parseReply(pagingSchema, body);
      return { items: parseReply(rows, body), next: more ? String(offset ?? 0) : null };
    });
  }

  const readMeasures: MetricReader = async (tokens, range) => {
    const fields = {
      action: 'getmeas',
      meastypes: Object.values(MEASURE).join(','),
      category: String(REAL_READINGS),
      // A day either side covers the member's whole days in any time zone.
      startdate: unixSecondsOf(shiftDay(range.first, -1)),
      enddate: unixSecondsOf(shiftDay(range.last, 2)),
    };
    const groups = (await collect(tokens, '/measure', fields, measuresSchema))
      .filter((group) => MEMBERS_OWN.includes(group.attrib))
      // A reading can come twice, and the copy with attribute 0 is the device's own.
      .sort((a, b) => b.attrib - a.attrib)
      .map(({ date, timezone, measures }) => ({
        day: dayIn(timezone, date),
        at: date,
        of: (type: number): number => {
          const measure = measures.find((each) => each.type === type);
          return measure ? measure.value * 10 ** measure.unit : NaN;
        },
      }));
    const weights = groups.map((group) => ({ ...group, value: twoDecimals(group.of(MEASURE.weight)) }));
    const pressures = groups.map((group) => ({
      ...group,
      value: {
        systolic: Math.round(group.of(MEASURE.systolic)),
        diastolic: Math.round(group.of(MEASURE.diastolic)),
      },
    }));
    return { weightKg: lastOfEachDay('weightKg', weights), pressure: lastOfEachDay('pressure', pressures) };
  };

  const readSteps: MetricReader = async (tokens, { first, last }) => {
    const fields = { action: 'getactivity', startdateymd: first, enddateymd: last, data_fields: 'steps' };
    const days = new Map<Day, number>();
    for (const { date, steps } of await collect(tokens, '/v2/measure', fields, activitiesSchema)) {
      // Withings does not say whether the device was worn, so zero counts as missing.
      if (steps) days.set(date, Math.max(steps, days.get(date) ?? 0));
    }
    return { steps: days };
  };

  const readSleep: MetricReader = async (tokens, range) => {
    // Whether the end date is included is not documented, so each call asks for a day more.
    const nights = await inPieces(range, MAX_SLEEP_DAYS - 1, async ({ first, last }) => {
      const fields = {
        action: 'getsummary',
        startdateymd: first,
        enddateymd: shiftDay(last, 1),
        data_fields: Object.keys(durationsSchema.shape).join(','),
      };
      const rows = await collect(tokens, '/v2/sleep', fields, nightsSchema);
      return rows.filter(({ date }) => date >= first && date <= last);
    });
    const sessions = nights.map(({ date, startdate, enddate, data }) => ({
      day: date,
      start: startdate,
      end: enddate,
      secondsAsleep: secondsAsleep(data),
    }));
    return { sleepMinutes: sleepByDay(sessions.filter((session) => session.secondsAsleep > 0)) };
  };

  return { ...withingsOAuth(settings, takeTurn), readers: [readMeasures, readSteps, readSleep] };
}
