import { createHmac, randomUUID } from 'node:crypto';
import { daysBetween } from '@home-safety/domain';
import { Authority, CLIENT, type Fields } from './authority';
import { type BrandStandIn, brandStandIn, pageOf } from './brand';
import { sampleDays } from './sampleDays';

export interface WithingsRecords {
  timezone: string;
  measuregrps: { date: number; category: number }[];
  activities: { date: string }[];
  series: { date: string }[];
}

function sampleRecords(): WithingsRecords {
  const days = sampleDays(3);
  return {
    timezone: 'UTC',
    measuregrps: days.flatMap(({ wokeAt, grams, systolic, diastolic }) =>
      [
        [{ type: 1, value: grams, unit: -3 }],
        [
          { type: 9, value: diastolic, unit: 0 },
          { type: 10, value: systolic, unit: 0 },
        ],
      ].map((measures) => ({ attrib: 0, category: 1, date: wokeAt / 1000, measures })),
    ),
    activities: days.map(({ day, steps }) => ({ date: day, steps })),
    series: days.map(({ day, wokeAt, secondsAsleep }) => ({
      date: day,
      startdate: wokeAt / 1000 - secondsAsleep,
      enddate: wokeAt / 1000,
      data: { total_sleep_time: secondsAsleep },
    })),
  };
}

const succeeded = (body: object): object => ({ status: 0, body });
const invalid = (what: string): object => ({
  status: 503,
  body: {},
  error: `Invalid Params: invalid ${what}`,
});

function isSigned({ action, client_id, signature }: Fields, proof = ''): boolean {
  return (
    signature === createHmac('sha256', CLIENT.secret).update(`${action},${client_id},${proof}`).digest('hex')
  );
}

/** The Withings Public API. Every reply is HTTP 200, with the outcome in `status`. */
export function withingsStandIn(): BrandStandIn<WithingsRecords> {
  const authority = new Authority({
    name: 'Withings',
    accepts: ({ scope = '' }) => !scope.includes(' ') && !scope.includes('user.info'),
    codeSeconds: 30,
    accessSeconds: 10_800,
    rotation: 'whenNewAccessIsUsed',
  });
  const standIn = brandStandIn(authority, sampleRecords());
  const nonces = new Set<string>();

  function serve(path: string, action: string, answer: (fields: Fields) => object, scope?: string): void {
    standIn.router.post(path, (req, res, next) => {
      const fields = req.body as Fields;
      if (fields.action !== action) return next();
      const grant = authority.grantOf(req);
      if (scope && !grant) return void res.json({ status: 401, body: {}, error: 'invalid_token' });
      if (scope && !grant?.scope.split(',').includes(scope)) return void res.json({ status: 214, body: {} });
      res.json(answer(fields));
    });
  }

  function byDate(
    name: 'activities' | 'series',
    { startdateymd = '', enddateymd = '', offset }: Fields,
  ): object {
    if (name === 'series' && daysBetween(startdateymd, enddateymd) >= 7) return invalid('range');
    const rows = standIn.records[name].filter(({ date }) => date >= startdateymd && date <= enddateymd);
    const { items, next } = pageOf(rows, standIn.pageSize, offset);
    return succeeded({ [name]: items, more: next !== undefined, offset: next ?? 0 });
  }

  function measures({ startdate, enddate, category, offset }: Fields): object {
    const groups = standIn.records.measuregrps.filter(
      (group) =>
        group.date >= Number(startdate) &&
        group.date <= Number(enddate) &&
        (!category || group.category === Number(category)),
    );
    const { items, next } = pageOf(groups, standIn.pageSize, offset);
    return succeeded({
      timezone: standIn.records.timezone,
      measuregrps: items,
      more: next ? 1 : 0,
      offset: next ?? 0,
    });
  }

  serve('/token', 'requesttoken', (fields) => {
    const outcome = authority.token(fields);
    if ('error' in outcome)
      return invalid(
        outcome.error === 'invalid_client' ? 'client id/secret' : fields.code ? 'code' : 'refresh_token',
      );
    return succeeded({
      ...outcome.tokens,
      userid: outcome.grant.id,
      scope: outcome.grant.scope,
      token_type: 'Bearer',
    });
  });

  serve('/v2/signature', 'getnonce', (fields) => {
    if (!isSigned(fields, fields.timestamp)) return invalid('signature');
    const nonce = randomUUID();
    nonces.add(nonce);
    return succeeded({ nonce });
  });

  serve('/revoke', 'revoke', (fields) => {
    if (!isSigned(fields, fields.nonce) || !nonces.delete(fields.nonce ?? '')) return invalid('signature');
    return authority.revoke((grant) => grant.id === Number(fields.userid))
      ? succeeded({})
      : invalid('userid');
  });

  serve('/measure', 'getmeas', measures, 'user.metrics');
  serve('/v2/measure', 'getactivity', (fields) => byDate('activities', fields), 'user.activity');
  serve('/v2/sleep', 'getsummary', (fields) => byDate('series', fields), 'user.activity');
  standIn.router.use((_, res) => void res.json({ status: 2554, body: {}, error: 'Not implemented' }));

  return standIn;
}
