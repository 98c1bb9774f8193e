import { mapValues } from '@home-safety/domain';
import type { TextStyle, ViewStyle } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import type { Palette, Tone } from '../theme';

export type Ink = 'text' | 'quiet' | 'onBrand' | 'onEmergency' | Tone;

export function inkColor(colors: Palette, ink: Ink): string {
  const isTone = (name: Ink): name is Tone => name in colors.tones;
  return isTone(ink) ? colors.tones[ink].ink : colors[ink];
}

export const useInks: () => Record<Ink, TextStyle> = makeStyles(({ colors }) => ({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  onBrand: { color: colors.onBrand },
  onEmergency: { color: colors.onEmergency },
  ...mapValues(colors.tones, ({ ink }) => ({ color: ink })),
}));

export const useTints: () => Record<Tone, ViewStyle> = makeStyles(({ colors }) =>
  mapValues(colors.tones, ({ tint }) => ({ backgroundColor: tint })),
);
