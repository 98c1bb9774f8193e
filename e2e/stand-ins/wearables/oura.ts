import { Authority, CLIENT, type Fields } from './authority';
import { type BrandStandIn, brandStandIn, pageOf } from './brand';
import { isoOf, sampleDays } from './sampleDays';

export type OuraRecords = Record<string, { day: string; bedtime_start?: string }[]>;

function sampleRecords(): OuraRecords {
  const days = sampleDays(2);
  return {
    daily_activity: days.map(({ day, steps }) => ({ day, steps, non_wear_time: 0 })),
    sleep: days.map(({ day, wokeAt, secondsAsleep }) => ({
      day,
      type: 'long_sleep',
      bedtime_start: isoOf(wokeAt - secondsAsleep * 1000),
      bedtime_end: isoOf(wokeAt),
      total_sleep_duration: secondsAsleep,
    })),
  };
}

/** The Oura API, version 2. */
export function ouraStandIn(): BrandStandIn<OuraRecords> {
  const authority = new Authority({
    name: 'Oura',
    accepts: () => true,
    codeSeconds: 600,
    accessSeconds: 2_592_000,
    rotation: 'atOnce',
  });
  const standIn = brandStandIn(authority, sampleRecords());

  standIn.router.post('/token', (req, res) => {
    const outcome = authority.token(req.body as Fields);
    if ('error' in outcome) return void res.status(400).json(outcome);
    res.json({ ...outcome.tokens, token_type: 'bearer' });
  });

  standIn.router.post('/revoke', (req, res) => {
    const { token = '', client_secret } = req.body as Fields;
    const revoked =
      client_secret === CLIENT.secret && authority.revoke((grant) => grant.refreshTokens.has(token));
    res.sendStatus(revoked ? 200 : 400);
  });

  standIn.router.get('/v2/usercollection/:name', (req, res) => {
    const { start_date, end_date, next_token } = req.query as Fields;
    if (!req.get('user-agent')) return void res.status(403).json({ detail: 'Forbidden' });
    if (!authority.grantOf(req)?.scope.includes('daily'))
      return void res.status(401).json({ detail: 'Unauthorized' });
    if (!start_date || !end_date) return void res.status(422).json({ detail: [{ msg: 'Dates are needed' }] });
    // The end date is left out, and sleep goes by bedtime, as clients report of the real service.
    const inRange = (standIn.records[req.params.name] ?? []).filter((record) => {
      const day = record.bedtime_start?.slice(0, 10) ?? record.day;
      return day >= start_date && day < end_date;
    });
    const { items, next } = pageOf(inRange, standIn.pageSize, next_token);
    res.json({ data: items, next_token: next?.toString() ?? null });
  });

  return standIn;
}
