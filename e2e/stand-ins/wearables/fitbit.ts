import { daysBetween } from '@home-safety/domain';
import type { Request, Response } from 'express';
import { Authority, type Fields } from './authority';
import { type BrandStandIn, brandStandIn, pageOf } from './brand';
import { isoOf, sampleDays } from './sampleDays';

interface Civil {
  date: { year: number; month: number; day: number };
}

export interface FitbitRecords {
  steps: { civilStartTime: Civil }[];
  sleep: { sleep: { interval: { endTime: string; endUtcOffset: string } } }[];
  weight: { weight: { sampleTime: { civilTime: Civil } } }[];
}

const dayOfCivil = ({ date }: Civil): string =>
  isoOf(Date.UTC(date.year, date.month - 1, date.day)).slice(0, 10);

function civilOf(instant: number): Civil {
  const date = new Date(instant);
  return { date: { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() } };
}

function sampleRecords(): FitbitRecords {
  const days = sampleDays(1).reverse();
  return {
    steps: days.map(({ wokeAt, steps }) => ({
      civilStartTime: civilOf(wokeAt),
      steps: { countSum: String(steps) },
    })),
    sleep: days.map(({ wokeAt, secondsAsleep }) => ({
      sleep: {
        interval: {
          startTime: isoOf(wokeAt - secondsAsleep * 1000),
          endTime: isoOf(wokeAt),
          endUtcOffset: '0s',
        },
        summary: { minutesAsleep: String(secondsAsleep / 60) },
      },
    })),
    weight: days.map(({ wokeAt, grams }) => ({
      weight: { weightGrams: grams, sampleTime: { physicalTime: isoOf(wokeAt), civilTime: civilOf(wokeAt) } },
    })),
  };
}

function refuse(res: Response, code: number, reason: string): void {
  res
    .status(code)
    .json({ error: { code, message: reason, details: [{ reason, domain: 'health.googleapis.com' }] } });
}

/** Google's OAuth server and the Google Health API, version 4. */
export function fitbitStandIn(): BrandStandIn<FitbitRecords> {
  const authority = new Authority({
    name: 'Fitbit',
    accepts: (query) => query.access_type === 'offline' && query.code_challenge_method === 'S256',
    codeSeconds: 600,
    accessSeconds: 3599,
    rotation: 'never',
  });
  const standIn = brandStandIn(authority, sampleRecords());

  function serve(path: RegExp, scope: string, answer: (req: Request, res: Response) => void): void {
    standIn.router.all(path, (req, res) => {
      const grant = authority.grantOf(req);
      if (!grant) return refuse(res, 401, 'UNAUTHENTICATED');
      if (!grant.scope.includes(`googlehealth.${scope}`)) return refuse(res, 403, 'MISSING_OAUTH_SCOPE');
      answer(req, res);
    });
  }

  function sendPage(res: Response, name: string, all: unknown[], cursor: unknown): void {
    const { items, next } = pageOf(all, standIn.pageSize, cursor);
    res.json({ [name]: items.length > 0 ? items : undefined, nextPageToken: next?.toString() });
  }

  function reconcile<T>(
    req: Request,
    res: Response,
    field: string,
    points: T[],
    dayOf: (point: T) => string,
  ): void {
    const { filter = '', pageToken } = req.query as Fields;
    const [, start, end] = new RegExp(`^${field} >= "(.{10})" AND ${field} < "(.{10})"$`).exec(filter) ?? [];
    if (!start || !end) return refuse(res, 400, 'INVALID_DATA_POINT_FILTER');
    sendPage(
      res,
      'dataPoints',
      points.filter((point) => dayOf(point) >= start && dayOf(point) < end),
      pageToken,
    );
  }

  standIn.router.post('/token', (req, res) => {
    const outcome = authority.token(req.body as Fields);
    if ('error' in outcome)
      return void res.status(outcome.error === 'invalid_client' ? 401 : 400).json(outcome);
    res.json({ ...outcome.tokens, token_type: 'Bearer', scope: outcome.grant.scope });
  });

  standIn.router.post('/revoke', (req, res) => {
    res.sendStatus(authority.revoke((grant) => grant.refreshTokens.has(String(req.query.token))) ? 200 : 400);
  });

  serve(/^\/v4\/users\/me\/identity$/, '', (_, res) =>
    res.json({ name: 'users/me/identity', healthUserId: '1' }),
  );

  serve(/^\/v4\/users\/me\/dataTypes\/steps\/dataPoints:dailyRollUp$/, 'activity_and_fitness', (req, res) => {
    const body = req.body as {
      range: { start: Civil; end: Civil };
      windowSizeDays?: number;
      pageToken?: string;
    };
    const [start, end] = [dayOfCivil(body.range.start), dayOfCivil(body.range.end)];
    if (body.windowSizeDays !== 1 || daysBetween(start, end) > 90)
      return refuse(res, 400, 'INVALID_ROLLUP_QUERY_DURATION');
    const points = standIn.records.steps.filter(
      (point) => dayOfCivil(point.civilStartTime) >= start && dayOfCivil(point.civilStartTime) < end,
    );
    sendPage(res, 'rollupDataPoints', points, body.pageToken);
  });

  serve(/^\/v4\/users\/me\/dataTypes\/sleep\/dataPoints:reconcile$/, 'sleep', (req, res) =>
    reconcile(req, res, 'sleep.interval.civil_end_time', standIn.records.sleep, ({ sleep: { interval } }) =>
      isoOf(Date.parse(interval.endTime) + parseInt(interval.endUtcOffset) * 1000).slice(0, 10),
    ),
  );

  serve(/^\/v4\/users\/me\/dataTypes\/weight\/dataPoints:reconcile$/, 'health_metrics', (req, res) =>
    reconcile(req, res, 'weight.sample_time.civil_time', standIn.records.weight, ({ weight }) =>
      dayOfCivil(weight.sampleTime.civilTime),
    ),
  );

  return standIn;
}
