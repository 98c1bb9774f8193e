import { LABEL_TOPIC_FIELDS, type QuotedSection } from './topics';

/** One field of a value from openFDA, which may be anything. */
export function fieldOf(record: unknown, field: string): unknown {
  return typeof record === 'object' && record !== null
    ? (record as Record<string, unknown>)[field]
    : undefined;
}

/** The field's non-empty strings, with runs of white space as one space. */
export function stringsOf(record: unknown, field: string): string[] {
  return [fieldOf(record, field)]
    .flat()
    .filter((value) => typeof value === 'string')
    .map((value) => value.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** The sections to quote from one openFDA record, in the order shown. Only white space changes. */
export function quoteLabel(record: unknown): { field: string; text: string }[] {
  const sections: QuotedSection[] = Object.values(LABEL_TOPIC_FIELDS)
    .flat()
    .map((field) => ({ field, text: stringsOf(record, field).join('\n') }))
    .filter(({ text }) => text !== '');
  const isIn = (fields: readonly string[]) => (section: QuotedSection) => fields.includes(section.field);
  // Counseling text speaks to the prescriber, so it only stands in for a missing patient guide.
  return sections.some(isIn(LABEL_TOPIC_FIELDS.patientGuide))
    ? sections.filter((section) => !isIn(LABEL_TOPIC_FIELDS.counseling)(section))
    : sections;
}
