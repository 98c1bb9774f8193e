import fc from 'fast-check';
import { expect, it } from 'vitest';
import { labelTopics, openingOf, quoteLabel, speechPieces, toPassages } from '../../src';
import { SAMPLE_HEARTWELL } from '../../src/samples/labelRecords';

const marked = (source: string) =>
  toPassages(source).map(({ text, bold }) => (bold ? `*${text.slice(0, bold)}*${text.slice(bold)}` : text));

it('breaks at questions and bullets, but not at a question that is only referred to', () => {
  expect(
    marked('What is Sample? It has: • one •two. See “What is Sample?” above. Who takes it? Nobody.'),
  ).toEqual([
    '*What is Sample?*',
    'It has:',
    '• one',
    '•two. See “What is Sample?” above.',
    '*Who takes it?*',
    'Nobody.',
  ]);
});

it('breaks at numbered headings, but not at references or amounts', () => {
  expect(
    marked('5 WARNINGS AND PRECAUTIONS Rest ( 5.1 Falls ) at 2.5 Units. 5.1 Sample Risk Patients may rest.'),
  ).toEqual([
    '*5 WARNINGS AND PRECAUTIONS* Rest (5.1 Falls) at 2.5 Units.',
    '*5.1 Sample Risk* Patients may rest.',
  ]);
});

it('keeps an over-the-counter lead-in on the line of the words that it leads', () => {
  expect(
    marked('Liver warning: sample text Do not use more than directed Ask a doctor before use if unsure'),
  ).toEqual([
    '*Liver warning:* sample text',
    '*Do not use* more than directed',
    '*Ask a doctor before use* if unsure',
  ]);
});

it('parts the items of a list that lost its bullets, and keeps their clauses whole', () => {
  expect(
    marked('Ask if you: have a cough are tired unless you have slept or your legs are sore plan to travel'),
  ).toEqual([
    'Ask if you:',
    'have a cough',
    'are tired unless you have slept or your legs are sore',
    'plan to travel',
  ]);
});

it('never sets a risk on its own line where it would read as an instruction', () => {
  expect(
    marked('The risk is higher if you are 60 have had ulcers have 3 or more drinks take more than directed'),
  ).toEqual([
    'The risk is higher if you',
    'are 60',
    'have had ulcers have 3 or more drinks take more than directed',
  ]);
});

it('opens a patient guide at its first question', () => {
  const { passages, isWhole } = openingOf(labelTopics(quoteLabel(SAMPLE_HEARTWELL))[0]!);
  expect(passages[0]?.text).toMatch(/^What is the most important information/);
  expect(isWhole).toBe(false);
});

it('reads 12,000 characters in pieces that end with sentences', () => {
  const text = 'Take 2.5 mg, e.g. One tablet. '.repeat(400).trim();
  const pieces = speechPieces(text, 3999);
  expect(pieces.join(' ')).toBe(text);
  expect(pieces.map((piece) => piece.length <= 3999 && piece.endsWith('tablet.'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

it('changes only white space, whatever the text', () => {
  const part = fc.constantFrom(
    'What is it?',
    '•',
    ' ',
    '\n',
    '. ',
    '(',
    '“',
    '5 ',
    '5.1 Aa Bb ',
    'if you: have ',
    'WARNING: AB ',
    'x'.repeat(500),
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(part, fc.string()), { maxLength: 30 }), (parts) => {
      const text = parts.join('');
      const pieces = speechPieces(text, 50);
      for (const kept of [pieces, toPassages(text).map((passage) => passage.text)])
        expect(kept.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(pieces.every(({ length }) => length <= 50)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
