import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { NAME_FIELDS, namesQuery, productsQuery, searchAttempts } from '@home-safety/domain';
import { SAMPLE_LABEL_RECORDS } from '@home-safety/domain/src/samples/labelRecords';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOpenFdaStandIn } from '../../e2e/stand-ins/openFda';
import { answerLabelQuery } from '../../e2e/stand-ins/openFda/answer';

function ask(query: object) {
  const { status, json } = answerLabelQuery(
    SAMPLE_LABEL_RECORDS,
    new URLSearchParams(query as Record<string, string>),
  );
  return {
    status,
    ...(json as { results?: { set_id: string }[]; meta?: { results: object }; error?: object }),
  };
}

const idsFor = (search: string, more = {}) =>
  ask({ search, limit: 50, ...more }).results?.map((record) => record.set_id.replace('sample-', ''));

describe('the openFDA stand-in', () => {
  it('matches a phrase inside longer names and orders by set_id, so a combination can come first', () => {
    expect(idsFor('openfda.brand_name:"Sample Painaway"')).toEqual([
      'a-painaway-pm',
      'painaway',
      'painaway-cold',
      'painaway-copy',
    ]);
    expect(ask({ search: 'openfda.brand_name:"painaway"' })).toMatchObject({
      meta: { results: { skip: 0, limit: 1, total: 4 } },
      results: [{ set_id: 'sample-a-painaway-pm' }],
    });
  });

  it('matches .exact by whole value and case', () => {
    expect(idsFor('openfda.brand_name.exact:"Sample Painaway"')).toEqual(['painaway']);
    expect(idsFor('openfda.brand_name.exact:"sample painaway"')).toBeUndefined();
  });

  it('reads a space as OR, and knows AND, parentheses, * and _exists_', () => {
    expect(idsFor('openfda.brand_name:tartrate openfda.brand_name:succinate')).toEqual([
      'succinate',
      'tartrate',
    ]);
    expect(idsFor('openfda.brand_name:(tartrate heart*) AND _exists_:boxed_warning')).toEqual(['heartwell']);
    expect(idsFor('openfda.brand_name:heart')).toBeUndefined();
  });

  it('sorts by date and pages', () => {
    expect(idsFor('openfda.brand_name:relief', { sort: 'effective_time:desc', skip: 1 })).toEqual([
      'relief-herbal',
      'relief',
    ]);
  });

  it('counts terms, the commonest first', () => {
    expect(ask({ search: 'openfda.brand_name:clearal', count: 'openfda.route.exact' }).results).toEqual([
      { term: 'ORAL', count: 2 },
      { term: 'OPHTHALMIC', count: 1 },
    ]);
  });

  it('answers 404 when nothing matches', () => {
    expect(ask({ search: 'openfda.brand_name:nothing' })).toEqual({
      status: 404,
      error: { code: 'NOT_FOUND', message: 'No matches found!' },
    });
  });

  it.each([
    ...[...'!#$;?^`|~’é'].map((character) => ({ search: `openfda.brand_name:"a${character}"` })),
    { q: 'sample' },
    { sort: 'openfda.brand_name:asc' },
    { count: 'openfda.route.exact', skip: 1 },
    { limit: 1001 },
  ])('refuses %o with 400', (query) => {
    expect(ask(query)).toMatchObject({ status: 400, error: { code: 'BAD_REQUEST' } });
  });

  it('answers 500 to a stray quotation mark', () => {
    expect(ask({ search: 'openfda.brand_name:"sample""' }).status).toBe(500);
  });

  it('is open to any origin, and answers 429 past its rate', async () => {
    const listener = createOpenFdaStandIn({ requestsPerMinute: 1 }).listen(0, '127.0.0.1');
    onTestFinished(() => listener.close().closeAllConnections());
    await once(listener, 'listening');
    const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/drug/label.json?search=openfda.brand_name:heartwell`;
    const replies = [await fetch(url), await fetch(url)];
    expect(
      replies.map(({ status, headers }) => [status, headers.get('access-control-allow-origin')]),
    ).toEqual([
      [200, '*'],
      [429, '*'],
    ]);
  });

  it('accepts every query that the app builds, whatever was typed or listed', () => {
    const awkward = fc.constantFrom(
      '’',
      '"',
      '\\',
      '#',
      ' AND ',
      ' OR ',
      '(',
      '*',
      ':',
      'é',
      '®',
      '%',
      '&',
      'sample',
      ' ',
    );
    const text = fc
      .array(fc.oneof(awkward, fc.string({ unit: 'grapheme' })))
      .map((parts) => `abc${parts.join('')}`);
    fc.assert(
      fc.property(text, (typed) => {
        const queries = [
          ...searchAttempts(typed).map((words) => namesQuery(NAME_FIELDS[0], words)),
          productsQuery(
            { name: typed, spellings: [{ field: NAME_FIELDS[0], term: typed }] },
            'AURICULAR (OTIC)',
            0,
          ),
        ];
        for (const query of queries) expect([200, 404]).toContain(ask(query).status);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
