import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { IconSquare, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, style]} />;
}

export interface TileProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  onPress: PressHandler;
}

/** A card that opens a screen, made to sit in a `Pair`. */
export function Tile({ title, detail, icon, tone, onPress }: TileProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      name={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      style={[styles.card, styles.tile]}
    >
      <IconSquare icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="heading" color={isLargeText ? 'brand' : 'text'}>
          {title}
        </Text>
        {detail ? <Text color="quiet">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, inset, fitsTwoColumns }) => ({
  card: {
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: inset,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tile: fitsTwoColumns ? { flexGrow: 1, paddingRight: 8 } : { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
}));
