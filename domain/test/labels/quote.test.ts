import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  labelTopics,
  MAX_PASSAGE_LENGTH,
  openingOf,
  quoteLabel,
  readProduct,
  speechPieces,
  toPassages,
} from '../../src';
import {
  longSampleLabelRecord,
  SAMPLE_HEARTWELL,
  SAMPLE_LABEL_RECORDS,
  SAMPLE_PAINAWAY,
} from '../../src/samples/labelRecords';

const fieldsOf = (record: unknown) => quoteLabel(record).map(({ field }) => field);
const spaced = (text: string) => text.replace(/\s+/g, ' ').trim();
const unspaced = (text: string) => text.replace(/\s/g, '');

// Matches by name, so that a warning field that the app does not know yet fails the check.
const WARNING_FIELD =
  /^(?!.*_table$).*(warning|caution|contraindication|^do_not|^ask_|^when_using|^stop_use|^keep_out|^pregnancy_or|^overdos|^drug_interactions|medguide|patient_package)/;

describe('quoteLabel', () => {
  it('puts the patient guide first and the boxed warning next', () => {
    expect(fieldsOf(SAMPLE_HEARTWELL).slice(0, 2)).toEqual(['spl_medguide', 'boxed_warning']);
  });

  it('quotes counseling text only when there is no patient guide', () => {
    expect(fieldsOf(SAMPLE_HEARTWELL)).not.toContain('information_for_patients');
    expect(fieldsOf({ ...SAMPLE_HEARTWELL, spl_medguide: [' '] })).toContain('information_for_patients');
  });

  it('keeps every string of a section, and its markup as text', () => {
    expect(
      quoteLabel({ warnings: [' One\t <b>two</b> ', 7, 'Three'], warnings_table: ['<table/>'] }),
    ).toEqual([{ field: 'warnings', text: 'One <b>two</b>\nThree' }]);
  });

  it.each([null, undefined, 3, 'text', [], {}, { warnings: null }, { warnings: [{}] }])(
    'finds nothing in %j',
    (record) => {
      expect(quoteLabel(record)).toEqual([]);
      expect(readProduct(record)).toBeNull();
    },
  );

  it('shows a caution once when it is also inside the warnings, and keeps those that are not', () => {
    const warnings = labelTopics(quoteLabel(SAMPLE_PAINAWAY))
      .find(({ name }) => name === 'warnings')!
      .texts.join(' ');
    expect(warnings.match(/Do not use/g)).toHaveLength(1);
    expect(warnings).toContain('Stop use and ask a doctor');
  });
});

const { LABELS_FILE } = process.env;
const realRecords = LABELS_FILE
  ? readFileSync(LABELS_FILE, 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  : [];

describe.for([
  ['the samples', [...SAMPLE_LABEL_RECORDS, longSampleLabelRecord(1)]],
  ['LABELS_FILE', realRecords],
] as const)('every record of %s', ([, records]) => {
  const check = it.skipIf(records.length === 0);

  check('is quoted as it is written, but for white space', () => {
    for (const record of records)
      for (const { field, text } of quoteLabel(record))
        expect(spaced(text)).toBe(spaced(record[field].join(' ')));
  });

  check('has each of its warning fields quoted and shown', () => {
    for (const record of records) {
      const shown = spaced(
        labelTopics(quoteLabel(record))
          .flatMap(({ texts }) => texts)
          .join(' '),
      );
      for (const field of Object.keys(record).filter(
        (key) => WARNING_FIELD.test(key) && spaced(record[key].join('')),
      )) {
        expect(fieldsOf(record), record.set_id).toContain(field);
        expect(shown.includes(spaced(record[field].join(' '))), `${record.set_id} ${field}`).toBe(true);
      }
    }
  });

  check('is broken up for the eye and the voice with nothing lost, moved or added', () => {
    for (const { text } of records.flatMap(quoteLabel)) {
      const passages = toPassages(text).map((passage) => passage.text);
      expect(unspaced(passages.join(''))).toBe(unspaced(text));
      expect(Math.max(...passages.map(({ length }) => length))).toBeLessThanOrEqual(MAX_PASSAGE_LENGTH);
      expect(speechPieces(text, 400).join(' ')).toBe(spaced(text));
    }
  });

  check('opens each topic with its own words, and says when there are more', () => {
    for (const topic of records.flatMap((record) => labelTopics(quoteLabel(record)))) {
      const { passages, isWhole } = openingOf(topic);
      const [opening, whole] = [passages.map(({ text }) => text), topic.texts].map((texts) =>
        unspaced(texts.join('')),
      );
      expect(whole).toContain(opening);
      expect(isWhole).toBe(opening === whole);
    }
  });

  check('can be kept, if it has a name', () => {
    for (const record of records.filter(({ openfda }) => openfda.brand_name))
      expect(readProduct(record)?.notes.sections).toEqual(quoteLabel(record));
  });
});
