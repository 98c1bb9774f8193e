import { z } from 'zod';
import { nameKey, namesSeveral, plainLetters, readableName } from './names';

/** The parameters of one `GET /drug/label.json`, not yet encoded. */
export interface LabelQuery {
  search: string;
  limit: number;
  count?: string;
  skip?: number;
  sort?: string;
}

export const NAME_FIELDS = ['openfda.brand_name', 'openfda.generic_name'] as const;
export type NameField = (typeof NAME_FIELDS)[number];

export const countRowsSchema = z.array(z.object({ term: z.string(), count: z.number() }));
export type CountRows = z.infer<typeof countRowsSchema>;

/** One name, with each way that labels spell it: whole-value matching is case-sensitive. */
export interface NameSuggestion {
  name: string;
  spellings: { field: NameField; term: string }[];
}

export const MIN_SEARCH_LETTERS = 3;
export const LABELS_PER_PAGE = 6;
const MAX_SEARCH_WORDS = 6;
const MAX_COUNT_ROWS = 300;
const NEWEST_FIRST = 'effective_time:desc';

const STRENGTH = /\b\d[\d.,/-]*\s*(?:(?:mg|mcg|g|ml|meq|iu|units?)\b|%)(?:\s*\/\s*[\d.]*\s*ml\b)?/g;
const FILLER = /^(?:and|with|tab(?:let)?s?|cap(?:sule|let)?s?|pills?)$/;
const SAFE_IN_QUOTES = /^[\w '/%&,.()+-]+$/;

/**
 * The words to look up, from a name as it is copied off a bottle: "Lisinopril 10 mg tab" gives "lisinopril".
 * They hold only letters and digits, so typed text can never act as query syntax. Empty when too short.
 */
export function searchWords(typed: string): string[] {
  const words = plainLetters(typed)
    .replace(STRENGTH, ' ')
    .replace(/'\w*/g, '')
    .split(/[^a-z0-9]+/)
    // The first word may be the start of a name, as "cap" is of captopril.
    .filter(Boolean)
    .filter((word, index) => index === 0 || !FILLER.test(word))
    .slice(0, MAX_SEARCH_WORDS);
  return words.join('').length >= MIN_SEARCH_LETTERS ? words : [];
}

/** The word sets to try in turn. Bottles add words that no label's name has, as in "metoprolol succ ER". */
export function searchAttempts(typed: string): string[][] {
  const words = searchWords(typed);
  const main = words.find((word) => word.length >= MIN_SEARCH_LETTERS);
  if (words.length === 0) return [];
  return words.length > 1 && main ? [words, [main]] : [words];
}

export function namesQuery(field: NameField, words: readonly string[]): LabelQuery {
  const search = words.map((word) => `${field}:${word}*`).join(' AND ');
  return { search, count: `${field}.exact`, limit: MAX_COUNT_ROWS };
}

/** The names that hold every searched word, the closest to `typed` first. */
export function suggestNames(
  typed: string,
  words: readonly string[],
  replies: readonly { field: NameField; rows: CountRows }[],
): NameSuggestion[] {
  const byKey = new Map<string, NameSuggestion & { count: number }>();
  for (const { field, rows } of replies) {
    // A count lists every name on the matching labels, not only the one that matched.
    for (const { term, count } of rows.filter((row) => wordsFound(row.term, words) === words.length)) {
      const found = byKey.get(nameKey(term)) ?? { name: readableName(term), spellings: [], count: 0 };
      found.spellings.push({ field, term });
      found.count += count;
      byKey.set(nameKey(term), found);
    }
  }
  const typedWords = searchWords(typed);
  const ranked = [...byKey].map(([key, { count, ...suggestion }]) => ({
    suggestion,
    rank: [
      key === typedWords.join(' ') ? 0 : 1,
      -wordsFound(suggestion.name, typedWords),
      namesSeveral(suggestion.name) ? 1 : 0,
      key.startsWith(typedWords[0] ?? '') ? 0 : 1,
      -count,
      key.length,
    ],
  }));
  return ranked.sort((a, b) => compareRanks(a.rank, b.rank)).map(({ suggestion }) => suggestion);
}

/** Orders by the first place where two lists of numbers differ. */
export function compareRanks(a: readonly number[], b: readonly number[]): number {
  return a.map((value, index) => value - (b[index] ?? 0)).find((difference) => difference !== 0) ?? 0;
}

function wordsFound(name: string, words: readonly string[]): number {
  const own = nameKey(name).split(' ');
  return words.filter((word) => own.some((candidate) => candidate.startsWith(word))).length;
}

/** The ways that products of this name are taken: "ORAL", "OPHTHALMIC". */
export function routesQuery(name: NameSuggestion): LabelQuery {
  return { search: nameClause(name), count: 'openfda.route.exact', limit: MAX_COUNT_ROWS };
}

export function productsQuery(name: NameSuggestion, route: string | null, page: number): LabelQuery {
  const search = route ? `${nameClause(name)} AND ${wholeValue('openfda.route', route)}` : nameClause(name);
  return { search, sort: NEWEST_FIRST, limit: LABELS_PER_PAGE, skip: page * LABELS_PER_PAGE };
}

export function setIdQuery(setId: string): LabelQuery {
  return { search: `set_id:"${setId}"`, sort: NEWEST_FIRST, limit: 1 };
}

function nameClause({ spellings }: NameSuggestion): string {
  return `(${spellings.map(({ field, term }) => wholeValue(field, term)).join(' ')})`;
}

// openFDA refuses some characters that its own names hold. Those names are matched by their words.
function wholeValue(field: string, value: string): string {
  if (SAFE_IN_QUOTES.test(value)) return `${field}.exact:"${value}"`;
  const words = value.match(/[A-Za-z0-9']+/g) ?? [];
  return `(${words.map((word) => `${field}:${word.toLowerCase()}*`).join(' AND ')})`;
}
