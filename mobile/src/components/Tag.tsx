import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { useTints } from './inks';
import { Text } from './Text';

export function Tag({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { type, isLargeText } = useTheme();
  const tints = useTints();
  const styles = useStyles();
  return (
    <View style={[styles.tag, tints[tone]]}>
      {icon && !isLargeText && <Icon name={icon} color={tone} size={type.body} />}
      <Text variant="strong" color={tone} beside={24} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: 12,
    // Fully round on one line, and still clear of the words on two.
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));
