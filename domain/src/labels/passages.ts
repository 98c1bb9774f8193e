import { findBreaks, isEnclosed, type TextBreak } from './breaks';
import type { LabelTopic } from './topics';

/** A paragraph, list item or question. Its first `bold` characters are the label's own heading or lead-in. */
export interface Passage {
  style: TextBreak['style'];
  text: string;
  bold: number;
}

/** About seven lines of large type on a phone. */
const PARAGRAPH_LENGTH = 220;
/** Flattened tables can run for thousands of characters without a full stop. */
export const MAX_PASSAGE_LENGTH = 900;

const OPENING_LENGTH = 160;
const OPENING_SEARCHED = 4000;
const SHORT_TOPIC = 400;

const SENTENCE_END = /[.!?]["”)]?(?: ?\( ?\d[\d., ]*\))? (?=["“]?[A-Z])/g;
const ABBREVIATION = /\b(?:e\.g|i\.e|vs|Dr|St|No|Inc|Co|Ltd|Fig|approx|[A-Z]|^\d{1,2})$/;

/** Breaks a section up for reading. Every character but white space is kept, in order. */
export function toPassages(source: string): Passage[] {
  // openFDA pads its cross-references, as in "( 5.1 )] .", which strands brackets at the ends of lines.
  const text = source.replace(/([([]) | (?=[)\]])/g, '$1').replace(/([)\]]) (?=[.,;](?:\s|$))/g, '$1');
  const breaks = findBreaks(text);
  return breaks.flatMap(({ at, style, bold }, index) => {
    const run = text.slice(at, breaks[index + 1]?.at).trim();
    const pieces =
      style === 'question' ? [run] : pack(sentencesOf(run, MAX_PASSAGE_LENGTH), PARAGRAPH_LENGTH);
    return pieces
      .filter(Boolean)
      .map((piece, place): Passage =>
        place === 0
          ? { style, text: piece, bold: Math.min(bold, piece.length) }
          : { style: 'text', text: piece, bold: 0 },
      );
  });
}

/** Groups passages under the label's own questions and numbered headings. */
export function toParts(passages: readonly Passage[]): Passage[][] {
  const parts: Passage[][] = [];
  for (const passage of passages) {
    const current = parts[parts.length - 1];
    if (current && passage.style !== 'question' && passage.style !== 'numbered') current.push(passage);
    else parts.push([passage]);
  }
  return parts;
}

/** How many passages make up about `length` characters, without ending on a question or before a list. */
export function passagesWithin(passages: readonly Passage[], length: number): number {
  let total = 0;
  const last = passages.findIndex((passage) => {
    total += passage.text.length;
    return total >= length && passage.style !== 'question' && !passage.text.endsWith(':');
  });
  return last === -1 ? passages.length : last + 1;
}

/** What a medicine's own screen shows of a topic. A patient guide opens at its first question. */
export function openingOf({ name, texts }: LabelTopic): { passages: Passage[]; isWhole: boolean } {
  const text = texts.join('\n');
  const passages = toPassages(text.slice(0, OPENING_SEARCHED));
  if (text.length <= SHORT_TOPIC && name !== 'patientGuide') return { passages, isWhole: true };
  const parts = toParts(passages);
  const part = (name === 'patientGuide' && parts.find(([first]) => first?.style === 'question')) || passages;
  const opening = part.slice(0, passagesWithin(part, OPENING_LENGTH));
  return { passages: opening, isWhole: opening.length === passages.length };
}

/** Splits text for a voice that takes at most `maxLength` characters at a time, between sentences if it can. */
export function speechPieces(text: string, maxLength: number): string[] {
  return text
    .split('\n')
    .flatMap((line) => pack(sentencesOf(line.replace(/\s+/g, ' ').trim(), maxLength), maxLength))
    .filter(Boolean);
}

function sentencesOf(text: string, maxLength: number): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: ending } of text.matchAll(SENTENCE_END)) {
    const end = index + ending.length;
    const recent = text.slice(Math.max(start, end - 200), end);
    if (ABBREVIATION.test(text.slice(Math.max(start, index - 8), index)) || isEnclosed(recent)) continue;
    sentences.push(text.slice(start, end - 1));
    start = end;
  }
  return [...sentences, text.slice(start)].flatMap((sentence) => cutToFit(sentence, maxLength));
}

// In order of preference. None of the first three parts a number from its unit.
const CUTS = [/^.*[;:](?= )/, /^.*,(?= )/, /^.*[a-z)](?= [A-Za-z])/, /^.*\S(?= )/];

function cutToFit(sentence: string, maxLength: number): string[] {
  const pieces: string[] = [];
  let rest = sentence;
  while (rest.length > maxLength) {
    const room = rest.slice(0, maxLength + 1);
    const lengths = CUTS.map((cut) => cut.exec(room)?.[0].length ?? 0);
    const length = lengths.find((found) => found > maxLength / 3) ?? (Math.max(...lengths) || maxLength);
    pieces.push(rest.slice(0, length));
    rest = rest.slice(length).trimStart();
  }
  return [...pieces, rest];
}

function pack(sentences: readonly string[], length: number): string[] {
  const packed: string[] = [];
  for (const sentence of sentences) {
    const last = packed[packed.length - 1];
    if (last !== undefined && last.length + 1 + sentence.length <= length)
      packed[packed.length - 1] = `${last} ${sentence}`;
    else packed.push(sentence);
  }
  return packed;
}
