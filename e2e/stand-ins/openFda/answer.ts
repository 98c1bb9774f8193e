import { isWholeValueField, type LabelRecord, parseSearch, SearchSyntaxError, valuesAt } from './search';

export interface Answer {
  status: number;
  json: unknown;
}

const PARAMETERS = ['search', 'count', 'limit', 'skip', 'sort', 'api_key'];
const REFUSED_CHARACTERS = /[!#$;?^`|~]|[^ -~]/;
const MAX_LIMIT = 1000;
const MAX_SKIP = 25_000;
const META = { disclaimer: 'This is a stand-in for openFDA.', last_updated: '2026-01-01' };

function refusal(status: number, code: string, message: string): Answer {
  return { status, json: { error: { code, message } } };
}

const badRequest = (message: string): Answer => refusal(400, 'BAD_REQUEST', message);
const NO_MATCH = refusal(404, 'NOT_FOUND', 'No matches found!');
export const SERVER_ERROR = refusal(500, 'SERVER_ERROR', 'Check your request and try again');
/** The real body is unconfirmed, so the app reads only the status. */
export const TOO_MANY = refusal(429, 'OVER_RATE_LIMIT', 'You have exceeded your rate limit.');

/** Answers `GET /drug/label.json` from `records`. */
export function answerLabelQuery(records: readonly LabelRecord[], query: URLSearchParams): Answer {
  const { search, count, sort, limit: limitText, skip: skipText } = Object.fromEntries(query);
  const unknown = [...query.keys()].find((name) => !PARAMETERS.includes(name));
  const limit = Number(limitText ?? (count ? 100 : 1));
  const skip = Number(skipText ?? 0);
  const [sortField = 'set_id', direction] = sort?.split(':') ?? [];

  if (unknown !== undefined) return badRequest(`Invalid parameter: ${unknown}`);
  if (search && REFUSED_CHARACTERS.test(search)) return badRequest(`Search not supported: ${search}`);
  if (!Number.isInteger(limit) || limit < 0 || limit > MAX_LIMIT)
    return badRequest('Invalid limit parameter value.');
  if (!Number.isInteger(skip) || skip < 0 || skip > MAX_SKIP)
    return badRequest('Invalid skip parameter value.');
  if (count && skip > 0) return badRequest('Should not use skip param when using count.');
  if (!isWholeValueField(sortField))
    return badRequest(`Sorting allowed by non-analyzed fields only: ${sortField}`);

  let matches: LabelRecord[];
  try {
    matches = search ? records.filter(parseSearch(search)) : [...records];
  } catch (error) {
    if (error instanceof SearchSyntaxError) return SERVER_ERROR;
    throw error;
  }
  if (count) return countTerms(matches, count, limit);

  matches.sort(
    (a, b) => compareBy(sortField, a, b) * (direction === 'desc' ? -1 : 1) || compareBy('set_id', a, b),
  );
  const results = matches.slice(skip, skip + limit);
  if (results.length === 0) return NO_MATCH;
  return {
    status: 200,
    json: { meta: { ...META, results: { skip, limit, total: matches.length } }, results },
  };
}

function compareBy(field: string, a: LabelRecord, b: LabelRecord): number {
  const [first = '', second = ''] = [a, b].map((record) => valuesAt(record, field)[0]);
  return Number(first > second) - Number(first < second);
}

function countTerms(matches: readonly LabelRecord[], field: string, limit: number): Answer {
  if (!isWholeValueField(field)) return SERVER_ERROR;
  const counts = new Map<string, number>();
  for (const term of matches.flatMap((record) => [...new Set(valuesAt(record, field))]))
    counts.set(term, (counts.get(term) ?? 0) + 1);
  const results = [...counts]
    .map(([term, count]) => ({ term, count }))
    .sort((a, b) => b.count - a.count || (a.term < b.term ? -1 : 1))
    .slice(0, limit);
  return results.length === 0 ? NO_MATCH : { status: 200, json: { meta: META, results } };
}
