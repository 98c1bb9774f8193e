import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { inkColor } from './inks';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { primary: 'onBrand', outline: 'brand', tinted: 'brand', danger: 'red' } as const;

export interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'busy' | 'expanded' | 'testID'
> {
  label: string;
  /** A longer name for screen readers that contains the label: "Mark done: Plug in a night light". */
  name?: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** 72 pt, for answers, Taken and Call. */
  large?: boolean;
  /** As wide as its words and at this side, in place of the full width. */
  hug?: 'start' | 'end';
}

export function Button({
  label,
  name,
  variant = 'primary',
  icon,
  large,
  hug,
  ...control
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const ink = INKS[variant];
  return (
    <Touchable
      {...control}
      role="button"
      name={name ?? label}
      style={[styles.button, styles[variant], large && styles.large, hug && styles[hug]]}
    >
      {control.busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={ink} />
      )}
      <Text variant="heading" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target, isLargeText }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: isLargeText ? 4 : 12,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.brand },
  outline: { backgroundColor: colors.card, borderColor: colors.edge },
  tinted: { backgroundColor: colors.tones.brand.tint },
  danger: { backgroundColor: colors.tones.red.tint },
  large: { minHeight: target.large },
  start: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: space.lg },
  end: { alignSelf: 'flex-end', maxWidth: '100%', paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
}));
