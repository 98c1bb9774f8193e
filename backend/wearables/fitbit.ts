import { type Day, shiftDay } from '@home-safety/domain';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { inPieces, lastOfEachDay, sleepByDay, twoDecimals, utcDayOf } from './days';
import { allPages, bearer, httpFailure, parseReply, send } from './http';
import { standardOAuth } from './oauth';
import {
  type DayRange,
  type MetricReader,
  ProviderError,
  type Tokens,
  type WearableProvider,
} from './provider';
import { type BrandSettings, FITBIT_SCOPES } from './settings';

const MAX_ROLL_UP_DAYS = 90;

// Google sends 64-bit integers as strings, and leaves out whatever is zero or empty.
const int64 = z.coerce.number().nullish();
const instant = z.iso.datetime({ offset: true }).transform(Date.parse);
const offsetMs = z
  .string()
  .regex(/^-?\d+s$/)
  .default('0s')
  .transform((seconds) => parseInt(seconds) * 1000);
const civilDay = z
  .object({ date: z.object({ year: z.int(), month: z.int(), day: z.int() }) })
  .transform(({ date }) => utcDayOf(Date.UTC(date.year, date.month - 1, date.day)));
const nextPageToken = z.string().optional();

const stepsPageSchema = z.object({
  rollupDataPoints: z
    .array(z.object({ civilStartTime: civilDay, steps: z.object({ countSum: int64 }).optional() }))
    .default([]),
  nextPageToken,
});

const sleepSchema = z.object({
  sleep: z.object({
    interval: z.object({ startTime: instant, endTime: instant, endUtcOffset: offsetMs }),
    summary: z.object({ minutesAsleep: int64 }).optional(),
  }),
});

const weightSchema = z.object({
  weight: z.object({
    weightGrams: z.number().default(0),
    sampleTime: z.object({ physicalTime: instant, civilTime: civilDay }),
  }),
});

const errorSchema = z.object({
  error: z.object({ details: z.array(z.object({ reason: z.string().optional() })) }),
});

function civilDate(day: Day): object {
  const [year, month, date] = day.split('-').map(Number);
  return { date: { year, month, day: date } };
}

function needing(scope: string, read: MetricReader): MetricReader {
  return async (tokens, range) => {
    if (tokens.scope && !tokens.scope.split(' ').includes(scope))
      throw new ProviderError('notGranted', 'The scope was not granted');
    return read(tokens, range);
  };
}

/** Fitbit's own API has closed. Its data comes through the Google Health API, version 4. */
export function fitbitProvider(settings: BrandSettings): WearableProvider {
  async function call(tokens: Tokens, path: string, request: AxiosRequestConfig = {}): Promise<unknown> {
    const url = `${settings.apiUrl}/v4/users/me/${path}`;
    const reply = await send({ ...request, url, headers: bearer(tokens) });
    if (reply.status === 200) return reply.data;
    const reasons = errorSchema.safeParse(reply.data).data?.error.details.map(({ reason }) => reason);
    if (reasons?.includes('ACCOUNT_NOT_LINKED')) throw new ProviderError('noProfile', 'ACCOUNT_NOT_LINKED');
    if (reasons?.includes('MISSING_OAUTH_SCOPE'))
      throw new ProviderError('notGranted', 'MISSING_OAUTH_SCOPE');
    throw httpFailure(reply);
  }

  function rollUpSteps(tokens: Tokens, { first, last }: DayRange) {
    const range = { start: civilDate(first), end: civilDate(shiftDay(last, 1)) };
    return allPages(async (pageToken) => {
      const request = { method: 'POST', data: { range, windowSizeDays: 1, pageToken } };
      const page = parseReply(
        stepsPageSchema,
        await call(tokens, 'dataTypes/steps/dataPoints:dailyRollUp', request),
      );
      return { items: page.rollupDataPoints, next: page.nextPageToken };
    });
  }

  function reconcile<T>(
    tokens: Tokens,
    range: DayRange,
    timeField: string,
    point: z.ZodType<T>,
  ): Promise<T[]> {
    const [dataType] = timeField.split('.');
    const filter = `${timeField} >= "${range.first}" AND ${timeField} < "${shiftDay(range.last, 1)}"`;
    const pageSchema = z.object({ dataPoints: z.array(point).default([]), nextPageToken });
    return allPages(async (pageToken) => {
      const path = `dataTypes/${dataType}/dataPoints:reconcile`;
      const page = parseReply(pageSchema, await call(tokens, path, { params: { filter, pageToken } }));
      return { items: page.dataPoints, next: page.nextPageToken };
    });
  }

  const readSteps: MetricReader = async (tokens, range) => {
    const points = await inPieces(range, MAX_ROLL_UP_DAYS, (piece) => rollUpSteps(tokens, piece));
    const days = points.flatMap(({ civilStartTime, steps }) =>
      typeof steps?.countSum === 'number' ? [[civilStartTime, steps.countSum] as const] : [],
    );
    return { steps: new Map(days) };
  };

  const readSleep: MetricReader = async (tokens, range) => {
    const points = await reconcile(tokens, range, 'sleep.interval.civil_end_time', sleepSchema);
    const sessions = points.map(({ sleep: { interval, summary } }) => ({
      day: utcDayOf(interval.endTime + interval.endUtcOffset),
      start: interval.startTime,
      end: interval.endTime,
      secondsAsleep: (summary?.minutesAsleep ?? 0) * 60,
    }));
    return { sleepMinutes: sleepByDay(sessions.filter((session) => session.secondsAsleep > 0)) };
  };

  const readWeight: MetricReader = async (tokens, range) => {
    const points = await reconcile(tokens, range, 'weight.sample_time.civil_time', weightSchema);
    const readings = points.map(({ weight: { weightGrams, sampleTime } }) => ({
      day: sampleTime.civilTime,
      at: sampleTime.physicalTime,
      value: twoDecimals(weightGrams / 1000),
    }));
    return { weightKg: lastOfEachDay('weightKg', readings) };
  };

  return {
    ...standardOAuth(settings, { access_type: 'offline', prompt: 'consent' }),
    async checkAccess(tokens) {
      await call(tokens, 'identity');
    },
    async revoke(tokens) {
      const reply = await send({
        method: 'POST',
        url: settings.revokeUrl,
        params: { token: tokens.refreshToken },
      });
      if (reply.status !== 200) throw httpFailure(reply);
    },
    readers: [
      needing(FITBIT_SCOPES.steps, readSteps),
      needing(FITBIT_SCOPES.sleep, readSleep),
      needing(FITBIT_SCOPES.weight, readWeight),
    ],
  };
}
