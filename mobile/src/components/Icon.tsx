import Feather from '@expo/vector-icons/Feather';
import { type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextStyle, View } from 'react-native';
import { IconFontLoaded } from '../context/IconFont';
import { makeStyles, useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { type Ink, useInks, useTints } from './inks';

export type IconName = keyof typeof Feather.glyphMap;

const sized = (side: number): TextStyle => ({ width: side, height: side, fontSize: side, lineHeight: side });

/** Always beside words, so screen readers skip it. One text node, since a screen can hold a hundred. */
export function Icon({
  name,
  color = 'text',
  size,
}: {
  name: IconName;
  color?: Ink;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const inks = useInks();
  const isLoaded = useContext(IconFontLoaded);
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inks[color], size !== undefined && sized(size)]}
    >
      {isLoaded && String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </NativeText>
  );
}

/** Decoration, which gives its room to the words at large text. */
export function IconSquare({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactElement | null {
  const { isLargeText } = useTheme();
  const tints = useTints();
  const styles = useStyles();
  if (isLargeText) return null;
  return (
    <View style={[styles.square, tints[tone]]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

/** The round badge over a form or a message. */
export function IconBadge({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactElement | null {
  const { isLargeText } = useTheme();
  const tints = useTints();
  const styles = useStyles();
  if (isLargeText) return null;
  return (
    <View style={[styles.square, styles.badge, tints[tone]]}>
      <Icon name={icon} color={tone} size={36} />
    </View>
  );
}

const useStyles = makeStyles(({ glyphSize, radius }) => ({
  glyph: {
    ...sized(glyphSize),
    flexShrink: 0,
    fontFamily: Feather.getFontFamily(),
    includeFontPadding: false,
    userSelect: 'none',
  },
  square: {
    width: 2 * glyphSize,
    height: 2 * glyphSize,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { width: 76, height: 76, borderRadius: radius.round, alignSelf: 'center' },
}));
