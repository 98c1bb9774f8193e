import { darkPalette, lightPalette, type Palette } from './colors';
import { BOOST, typeSizes, type TypeRole } from './typeScale';

export type Space = 'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl' | 'xxxl';

export const MAX_CONTENT_WIDTH = 640;

export interface Theme {
  isDark: boolean;
  colors: Palette;
  type: Record<TypeRole, number>;
  space: Record<Space, number>;
  radius: { input: number; button: number; card: number; round: number };
  /** The least height of a control, and of the few that matter most. */
  target: { regular: number; large: number };
  glyphSize: number;
  /** Between the screen's edge and its content. */
  gutter: number;
  /** Between the side of a card or control and its content. */
  inset: number;
  /** The width between the gutters. */
  contentWidth: number;
  /** Text needs the whole width: decoration goes and rows become columns. */
  isLargeText: boolean;
  fitsTwoColumns: boolean;
}

export interface Display {
  isDark: boolean;
  systemScale: number;
  boost: boolean;
  width: number;
}

export function buildTheme({ isDark, systemScale, boost, width }: Display): Theme {
  const factor = boost ? BOOST : 1;
  const boosted = (points: number): number => Math.round(points * factor);
  const frameWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const type = typeSizes(Math.max(systemScale, 1) * factor, frameWidth);
  const emsAcross = frameWidth / type.body;
  const isCramped = emsAcross < 11;
  const gutter = isCramped ? 10 : 16;

  return {
    isDark,
    colors: isDark ? darkPalette : lightPalette,
    type,
    space: {
      xs: boosted(4),
      sm: boosted(8),
      md: boosted(12),
      lg: boosted(16),
      xl: boosted(20),
      xxl: boosted(28),
      xxxl: boosted(36),
    },
    radius: { input: 14, button: 20, card: 22, round: 999 },
    target: { regular: boosted(56), large: boosted(72) },
    glyphSize: Math.min(Math.round(type.body * 1.2), 36),
    gutter,
    inset: isCramped ? 10 : 16,
    contentWidth: frameWidth - 2 * gutter,
    isLargeText: emsAcross < 15 || type.body >= 36,
    fitsTwoColumns: emsAcross >= 17 && type.body < 36,
  };
}
