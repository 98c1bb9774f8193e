import { createRequire } from 'node:module';

// The app's package is CommonJS, whose names Playwright cannot import.
const { BOOST } = createRequire(import.meta.url)('../../../mobile/src/theme/typeScale');

export interface Look {
  dark: boolean;
  /** 200% system text with the boost, on a phone 320 pt wide. */
  large: boolean;
}

export const LOOKS: Look[] = [
  { dark: false, large: false },
  { dark: true, large: false },
  { dark: true, large: true },
  { dark: false, large: true },
];

export const nameOfLook = ({ dark, large }: Look): string =>
  `${dark ? 'dark' : 'light'}, ${large ? '200% with boost' : '100%'}`;

export const viewportOf = ({ large }: Look) =>
  large ? { width: 320, height: 640 } : { width: 390, height: 844 };

/** The web build reads the system's text scale from the root font size. The boost multiplies that scale. */
export const rootFontSizeOf = ({ large }: Look): string => (large ? `${16 * 2 * BOOST}px` : '');
