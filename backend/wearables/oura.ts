import { daySchema, shiftDay } from '@home-safety/domain';
import { z } from 'zod';
import { sleepByDay } from './days';
import { allPages, bearer, httpFailure, parseReply, postForm, send } from './http';
import { clientFields, standardOAuth } from './oauth';
import type { DayRange, MetricReader, Tokens, WearableProvider } from './provider';
import type { BrandSettings } from './settings';

const UNWORN_SECONDS = 12 * 3600;
const REAL_SLEEP = ['long_sleep', 'sleep', 'late_nap'];

const instant = z.iso.datetime({ offset: true }).transform(Date.parse);

const activitySchema = z.object({ day: daySchema, steps: z.number(), non_wear_time: z.number().nullish() });

const sleepSchema = z.object({
  day: daySchema,
  type: z.string().nullish(),
  bedtime_start: instant,
  bedtime_end: instant,
  total_sleep_duration: z.number().nullish(),
});

export function ouraProvider(settings: BrandSettings): WearableProvider {
  function collect<T>(tokens: Tokens, range: DayRange, name: string, item: z.ZodType<T>): Promise<T[]> {
    // Oura's range edges drop records, so the request is wider than the days that are kept.
    const dates = { start_date: shiftDay(range.first, -1), end_date: shiftDay(range.last, 2) };
    const pageSchema = z.object({ data: z.array(item), next_token: z.string().nullish() });
    return allPages(async (cursor) => {
      const reply = await send({
        url: `${settings.apiUrl}/v2/usercollection/${name}`,
        params: { ...dates, next_token: cursor },
        headers: bearer(tokens),
      });
      if (reply.status !== 200) throw httpFailure(reply);
      const page = parseReply(pageSchema, reply.data);
      return { items: page.data, next: page.next_token };
    });
  }

  const readSteps: MetricReader = async (tokens, range) => {
    const days = await collect(tokens, range, 'daily_activity', activitySchema);
    const worn = days.filter((day) => day.steps > 0 || (day.non_wear_time ?? 0) < UNWORN_SECONDS);
    return { steps: new Map(worn.map(({ day, steps }) => [day, steps])) };
  };

  const readSleep: MetricReader = async (tokens, range) => {
    const periods = await collect(tokens, range, 'sleep', sleepSchema);
    const sessions = periods.flatMap(({ day, type, total_sleep_duration: secondsAsleep, ...bed }) =>
      secondsAsleep && REAL_SLEEP.includes(type ?? '')
        ? [{ day, start: bed.bedtime_start, end: bed.bedtime_end, secondsAsleep }]
        : [],
    );
    return { sleepMinutes: sleepByDay(sessions) };
  };

  return {
    ...standardOAuth(settings),
    async checkAccess(tokens, today) {
      await readSteps(tokens, { first: today, last: today });
    },
    async revoke(tokens) {
      const reply = await postForm(settings.revokeUrl, {
        token: tokens.refreshToken,
        ...clientFields(settings),
      });
      if (reply.status !== 200) throw httpFailure(reply);
    },
    readers: [readSteps, readSleep],
  };
}
