import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';

export function ProgressBar({
  value,
  max,
  name,
}: {
  value: number;
  max: number;
  name: string;
}): ReactElement {
  const styles = useStyles();
  const share = max > 0 ? Math.min(1, value / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 10, borderRadius: radius.round, backgroundColor: colors.tones.brand.tint },
  fill: { height: 10, borderRadius: radius.round, backgroundColor: colors.brand },
}));
