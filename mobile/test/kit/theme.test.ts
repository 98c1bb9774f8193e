import { chartScale } from '../../src/components/chartScale';
import { buildTheme, darkPalette, lightPalette, sizeToFit, typeSizes } from '../../src/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('has 7:1 for text and 3:1 for edges in %s', (_name, colors) => {
  const grounds = [colors.canvas, colors.card, colors.input];
  const tones = Object.values(colors.tones);
  const inks = [colors.text, colors.quiet, ...tones.map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...tones.map(({ ink, tint }) => [ink, tint]),
    [colors.onBrand, colors.brand],
    [colors.onEmergency, colors.emergency],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 7)).toEqual([]);
  expect(grounds.filter((ground) => contrast(colors.edge, ground) < 3)).toEqual([]);
});

describe('type sizes', () => {
  it('start at 20 even when the system asks for less', () => {
    expect(typeSizes(0.8, 390)).toEqual({ body: 20, heading: 22, subtitle: 26, title: 32 });
  });

  it('double body text at 200% on the narrowest phone, and add the boost to that', () => {
    const display = { isDark: false, systemScale: 2, width: 320 };
    expect(buildTheme({ ...display, boost: false }).type.body).toBe(40);
    expect(buildTheme({ ...display, boost: true })).toMatchObject({
      type: { body: 44 },
      isLargeText: true,
      fitsTwoColumns: false,
    });
  });

  it('never shrink as the scale grows, and keep titles largest', () => {
    const steps = Array.from({ length: 60 }, (_, step) => typeSizes(1 + step / 20, 390));
    for (const role of ['body', 'heading', 'subtitle', 'title']) {
      const sizes = steps.map((sizesAtStep) => sizesAtStep[role]);
      expect(sizes).toEqual([...sizes].sort((a, b) => a - b));
    }
    expect(steps.every(({ body, title }) => title > body)).toBe(true);
  });

  it('give way to keep a long name whole, but not below 20', () => {
    expect(sizeToFit('Aspirin', 44, 280)).toBe(44);
    expect(sizeToFit('Hydrochlorothiazide 25 mg', 44, 280)).toBe(27);
    expect(sizeToFit('x'.repeat(60), 44, 280)).toBe(20);
  });
});

it.each([
  [[], true, 0, 2],
  [[0, 0], true, 0, 2],
  [[3, 7], true, 0, 8],
  [[5200, 9100], true, 0, 10_000],
  [[151.2, 154], false, 151, 155],
  [[78, 131], false, 70, 150],
])('charts %j on a round scale', (values, fromZero, low, high) => {
  expect(chartScale(values, fromZero)).toEqual({ low, high });
});
