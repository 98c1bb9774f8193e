/** One stretch of text that a sighted person is meant to read. */
export interface TextRun {
  node: Text;
  element: Element;
  fontSize: number;
  /** A glyph of the icon font, not words. */
  icon: boolean;
}

const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'slider'];
export const CONTROLS = [
  'a[href], button, input, select, textarea, summary',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();
export const FIELDS = 'input:not([type=checkbox], [type=radio], [type=file]), select, textarea';

export function isShown(element: Element): boolean {
  return (
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !isForScreenReaders(element)
  );
}

function isForScreenReaders(element: Element): boolean {
  return ancestry(element).some((step) => {
    const { width, height } = step.getBoundingClientRect();
    return width <= 1 && height <= 1 && getComputedStyle(step).overflowX !== 'visible';
  });
}

export const isDisabled = (element: Element): boolean =>
  element.closest(':disabled, [aria-disabled=true]') !== null;

/** The element, then each of its parents. */
export function ancestry(element: Element): Element[] {
  return element.parentElement ? [element, ...ancestry(element.parentElement)] : [element];
}

export function shown(root: ParentNode, selector: string): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(selector)].filter(isShown);
}

/** An open dialog, or else the whole page. */
export const frontLayer = (): HTMLElement =>
  shown(document, '[aria-modal=true], dialog[open]').at(-1) ?? document.body;

export function textRuns(root: Element): TextRun[] {
  const runs: TextRun[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (!element || !node.data.trim() || element.closest('textarea, option') || !isShown(element)) continue;
    runs.push({ node, element, fontSize: fontSizeOf(element), icon: /^\p{Co}+$/u.test(node.data.trim()) });
  }
  return runs;
}

export function fontSizeOf(element: Element): number {
  const matrix = element instanceof SVGGraphicsElement ? element.getScreenCTM() : null;
  return parseFloat(getComputedStyle(element).fontSize) * (matrix ? Math.hypot(matrix.a, matrix.b) : 1);
}

function boxesOf(node: Text, start = 0, end = node.length): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return [...range.getClientRects()].filter((box) => box.width > 0);
}

export function wordsOf({ node }: TextRun, pattern: RegExp): { word: string; boxes: DOMRect[] }[] {
  return [...node.data.matchAll(pattern)].map(({ 0: word, index }) => ({
    word,
    boxes: boxesOf(node, index, index + word.length),
  }));
}

export function nameOf(element: Element): string {
  const words = element.getAttribute('aria-label') ?? element.textContent.replace(/\p{Co}/gu, '').trim();
  return words ? `"${words.slice(0, 50)}"` : `<${element.localName}>`;
}

export function scrolls(element: Element, axis: 'overflowX' | 'overflowY'): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);
}

/** The tallest part of the front layer whose content runs past its end. */
export function mainScroller(): HTMLElement | undefined {
  return [...frontLayer().querySelectorAll<HTMLElement>(':not(textarea)')]
    .filter((element) => element.scrollHeight > element.clientHeight + 1 && scrolls(element, 'overflowY'))
    .sort((a, b) => b.clientHeight - a.clientHeight)[0];
}
