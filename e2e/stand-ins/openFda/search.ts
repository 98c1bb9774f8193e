export type LabelRecord = Record<string, unknown>;
export type Matcher = (record: LabelRecord) => boolean;

export class SearchSyntaxError extends Error {}

const TOKEN = /\s*([()]|(?:[\w.]+:)?"[^"]*"|[\w.]+:(?=\()|[^\s()"]+)/y;
const WHOLE_VALUE_FIELDS = ['set_id', 'id', 'version', 'effective_time'];

export function isWholeValueField(field: string): boolean {
  return field.endsWith('.exact') || WHOLE_VALUE_FIELDS.includes(field);
}

export function valuesAt(record: LabelRecord, field: string): string[] {
  const path = field.replace(/\.exact$/, '').split('.');
  const value = path.reduce<unknown>((part, key) => (part as LabelRecord | undefined)?.[key], record);
  return value === undefined ? [] : [value].flat().map(String);
}

/** The part of Lucene's syntax that openFDA documents. A space means OR. */
export function parseSearch(search: string): Matcher {
  const tokens = tokenize(search.trim());

  function anyOf(field?: string): Matcher {
    const parts = [allOf(field)];
    while (tokens.length > 0 && tokens[0] !== ')') {
      if (tokens[0] === 'OR') tokens.shift();
      parts.push(allOf(field));
    }
    return (record) => parts.some((part) => part(record));
  }

  function allOf(field?: string): Matcher {
    const parts = [single(field)];
    while (tokens[0] === 'AND') {
      tokens.shift();
      parts.push(single(field));
    }
    return (record) => parts.every((part) => part(record));
  }

  function single(outerField?: string): Matcher {
    const token = tokens.shift();
    if (token === undefined || [')', 'AND', 'OR'].includes(token)) throw new SearchSyntaxError(search);
    if (token === '(') {
      const inner = anyOf(outerField);
      if (tokens.shift() !== ')') throw new SearchSyntaxError(search);
      return inner;
    }
    const [, field = outerField, value = ''] = /^(?:([\w.]+):)?(.*)$/.exec(token) ?? [];
    return value === '' ? single(field) : matchValue(field, value);
  }

  const matcher = anyOf();
  if (tokens.length > 0) throw new SearchSyntaxError(search);
  return matcher;
}

function tokenize(search: string): string[] {
  const tokens: string[] = [];
  TOKEN.lastIndex = 0;
  while (TOKEN.lastIndex < search.length) {
    const token = TOKEN.exec(search)?.[1];
    if (token === undefined) throw new SearchSyntaxError(search);
    tokens.push(token);
  }
  return tokens;
}

const spacedWords = (text: string): string =>
  ` ${(text.toLowerCase().match(/[a-z0-9]+(?:['.][a-z0-9]+)*/g) ?? []).join(' ')} `;

function matchValue(field: string | undefined, written: string): Matcher {
  if (field === '_exists_') return (record) => valuesAt(record, written).length > 0;
  const isPrefix = written.endsWith('*');
  const value = written.replace(/^"|["*]$/g, '');
  if (field !== undefined && isWholeValueField(field))
    return (record) =>
      valuesAt(record, field).some((own) => (isPrefix ? own.startsWith(value) : own === value));

  const wanted = isPrefix ? ` ${value.toLowerCase()}` : spacedWords(value);
  return (record) =>
    (field === undefined ? [JSON.stringify(record)] : valuesAt(record, field)).some((own) =>
      spacedWords(own).includes(wanted),
    );
}
