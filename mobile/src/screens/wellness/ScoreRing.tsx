import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, useTheme } from '../../components';
import { t } from '../../i18n';

const RADIUS = 44;
const AROUND = 2 * Math.PI * RADIUS;

/** One color at every value, since the score only encourages. */
export function ScoreRing({ value }: { value: number | null }): ReactElement {
  const { colors, type } = useTheme();
  const size = Math.round(type.title * 2.75);
  const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 };
  return (
    <View
      accessible
      role="img"
      aria-label={value === null ? t('score.name.none') : t('score.name', { value })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...ring} stroke={colors.tones.brand.tint} />
        <Circle
          {...ring}
          stroke={colors.brand}
          strokeDasharray={[(AROUND * (value ?? 0)) / 100, AROUND]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <Text variant="title">{value === null ? t('score.dash') : String(value)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
