const SMALLEST_TEXT = 20;
export const BOOST = 1.2;

export type TypeRole = 'body' | 'heading' | 'subtitle' | 'title';

/** A line must hold an everyday word such as "prescriptions" inside a card. */
const FEWEST_EMS_ACROSS = 7.3;

/** Generous widths for bold letters in the system fonts. */
function emsOf(letter: string): number {
  if ("fijlrtI.,:;!'-()".includes(letter)) return 0.37;
  if ('mwMW@%'.includes(letter)) return 0.95;
  return letter === letter.toLowerCase() ? 0.61 : 0.73;
}

/**
 * Body text follows the scale in full up to double size, and beyond that while words still fit.
 * Larger roles grow less, as on iOS and Android 14, so that a title never needs more width than there is.
 */
export function typeSizes(scale: number, width: number): Record<TypeRole, number> {
  const largest = Math.max(2 * SMALLEST_TEXT, width / FEWEST_EMS_ACROSS);
  const body = Math.min(SMALLEST_TEXT * Math.max(scale, 1), largest);
  const growth = body / SMALLEST_TEXT;
  const lead = Math.min(growth, BOOST) * Math.min(1, Math.max(0.25, 1 + BOOST - growth));
  const above = (points: number): number => Math.round(body + points * lead);
  return { body: above(0), heading: above(2), subtitle: above(6), title: above(12) };
}

/** The largest size up to `size` at which the longest word of `text` stays whole in `width`. */
export function sizeToFit(text: string, size: number, width: number): number {
  let word = 0;
  let widest = 1;
  for (const letter of text) {
    word = letter === ' ' || letter === '\n' ? 0 : word + emsOf(letter);
    widest = Math.max(widest, word);
  }
  return Math.max(SMALLEST_TEXT, Math.min(size, Math.floor(width / widest)));
}
