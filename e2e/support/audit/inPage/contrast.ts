import { ancestry, FIELDS, isDisabled, nameOf, shown, type TextRun } from './view';

type Color = [red: number, green: number, blue: number, alpha: number];

const TEXT_CONTRAST = 7;
const ICON_CONTRAST = 3;
const CLEAR: Color = [0, 0, 0, 0];
const WHITE: Color = [255, 255, 255, 1];

/** axe asks only 4.5:1 of text this large, and skips what is scrolled out of view. */
export function lowContrast(root: Element, runs: TextRun[]): string[] {
  const fields = shown(root, FIELDS).map((element) => ({ element, icon: false }));
  return [...runs, ...fields].flatMap(({ element, icon }) => {
    if (isDisabled(element)) return [];
    const style = getComputedStyle(element);
    const ink = parse(element instanceof SVGElement ? style.fill : style.color);
    const levels = [painted(element, ink), painted(element, CLEAR)].map(luminance);
    const ratio = (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
    const needed = icon ? ICON_CONTRAST : TEXT_CONTRAST;
    const what = icon ? `an icon in ${nameOf(element.parentElement ?? element)}` : nameOf(element);
    return ratio < needed - 0.005 ? [`contrast: ${what} has ${ratio.toFixed(2)}:1, under ${needed}:1`] : [];
  });
}

/** The color that reaches the eye, through every background and opacity on the way up. */
function painted(element: Element, ink: Color): Color {
  const stacked = ancestry(element).reduce((top, step): Color => {
    const style = getComputedStyle(step);
    const [red, green, blue, alpha] = over(top, parse(style.backgroundColor));
    return [red, green, blue, alpha * Number(style.opacity)];
  }, ink);
  return over(stacked, WHITE);
}

function over(top: Color, under: Color): Color {
  const through = under[3] * (1 - top[3]);
  const alpha = top[3] + through;
  const mix = (channel: 0 | 1 | 2): number =>
    (top[channel] * top[3] + under[channel] * through) / (alpha || 1);
  return [mix(0), mix(1), mix(2), alpha];
}

function parse(css: string): Color {
  const [red = 0, green = 0, blue = 0, alpha = 1] = css.match(/[\d.]+/g)?.map(Number) ?? CLEAR;
  return [red, green, blue, alpha];
}

function luminance([red, green, blue]: Color): number {
  const linear = (value: number): number =>
    value <= 10.31 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}
