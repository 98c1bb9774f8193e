import {
  ancestry,
  CONTROLS,
  FIELDS,
  fontSizeOf,
  nameOf,
  scrolls,
  shown,
  type TextRun,
  wordsOf,
} from './view';

const SMALLEST_TEXT = 20;
/** What the gutters and a card's padding take from the screen's width. */
const MARGINS = 80;
/** Buttons and row titles are this much larger than body text. */
const EMPHASIS = 1.1;

export function smallText(root: Element, runs: TextRun[]): string[] {
  const fields = shown(root, FIELDS).map((element) => ({ element, fontSize: fontSizeOf(element) }));
  return [...runs.filter((run) => !run.icon), ...fields]
    .filter(({ fontSize }) => fontSize < SMALLEST_TEXT - 0.05)
    .map(({ element, fontSize }) => `text size: ${nameOf(element)} is ${fontSize.toFixed(1)} pt`);
}

export function clippedText(runs: TextRun[]): string[] {
  return runs.filter(isClipped).map(({ element }) => `clipped: ${nameOf(element)} is cut off or spills out`);
}

function isClipped(run: TextRun): boolean {
  const boxes = wordsOf(run, /\S+/g).flatMap((word) => word.boxes);
  // A line's box is taller than its ink.
  const slack = run.fontSize * 0.3;
  const pastSide = (frame: { left: number; right: number }): boolean =>
    boxes.some((box) => box.left < frame.left - 1 || box.right > frame.right + 1);
  const pastEnd = (frame: DOMRect): boolean =>
    boxes.some((box) => box.top < frame.top - slack || box.bottom > frame.bottom + slack);

  let scrollsIntoView = false;
  for (const step of ancestry(run.element)) {
    const style = getComputedStyle(step);
    const frame = step.getBoundingClientRect();
    const isControl = step.matches(CONTROLS);
    scrollsIntoView ||= scrolls(step, 'overflowY');
    if ((isControl || style.overflowX !== 'visible') && pastSide(frame)) return true;
    if (!scrollsIntoView && (isControl || style.overflowY !== 'visible') && pastEnd(frame)) return true;
    if (style.position === 'fixed') break;
  }
  return pastSide({ left: 0, right: innerWidth });
}

/** A word may break only when it could not fit across a full-width card, even at a button's text size. */
export function brokenWords(runs: TextRun[]): string[] {
  const words = runs.filter((run) => !run.icon);
  const modestSize = Math.min(...words.map((run) => run.fontSize)) * EMPHASIS;
  return words.flatMap((run) =>
    wordsOf(run, /[\p{L}\p{N}]{2,}/gu)
      .filter(({ boxes }) => {
        const width = boxes.reduce((sum, box) => sum + box.width, 0);
        const onTwoLines = boxes.some((box) => box.top - (boxes[0]?.top ?? 0) > run.fontSize / 2);
        return onTwoLines && width * Math.min(1, modestSize / run.fontSize) <= innerWidth - MARGINS;
      })
      .map(({ word }) => `broken word: "${word}" in ${nameOf(run.element)} is split across lines`),
  );
}
