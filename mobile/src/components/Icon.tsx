import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { inkColor, type Ink } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Always beside words, so screen readers skip it. */
export function Icon({
  name,
  color = 'text',
  size,
}: {
  name: IconName;
  color?: Ink;
  size?: number;
}): ReactElement {
  const { colors, glyphSize } = useTheme();
  const side = size ?? glyphSize;
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={{ width: side, height: side }}>
      <Feather name={name} size={side} color={inkColor(colors, color)} />
    </View>
  );
}

/** Decoration, which gives its room to the words at large text. */
export function IconSquare({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactElement | null {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  if (isLargeText) return null;
  return (
    <View style={[styles.square, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

/** The round badge over a form or a message. */
export function IconBadge({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactElement | null {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  if (isLargeText) return null;
  return (
    <View style={[styles.square, styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} color={tone} size={36} />
    </View>
  );
}

const useStyles = makeStyles(({ glyphSize, radius }) => ({
  square: {
    width: 2 * glyphSize,
    height: 2 * glyphSize,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { width: 76, height: 76, borderRadius: radius.round, alignSelf: 'center' },
}));
