import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { chartScale, type ChartScale } from './chartScale';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type PointShape = 'dot' | 'square';

export interface ChartPoint {
  /** Null leaves a gap in the line. */
  value: number | null;
  shape?: PointShape;
}

export interface TrendChartProps {
  /** One line or two, each with a point for every day, oldest first. */
  lines: readonly (readonly ChartPoint[])[];
  startLabel: string;
  endLabel: string;
  /** What the chart shows, in a sentence, for those who cannot see it. */
  description: string;
  formatValue?: (value: number) => string;
  /** False fits the scale to the values, as for weight. */
  fromZero?: boolean;
  /** Fixed bounds, for a measure such as mood. */
  scale?: ChartScale;
  legend?: readonly { shape: PointShape; label: string }[];
}

const HEIGHT = 180;
const MARGIN = 10;
const LARGEST_LABEL = 24;

export const TrendChart = memo(function TrendChart(props: TrendChartProps): ReactElement {
  const { lines, startLabel, endLabel, description, formatValue = String, fromZero = true, legend } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const { low, high } =
    props.scale ??
    chartScale(
      lines.flat().flatMap(({ value }) => value ?? []),
      fromZero,
    );
  const spacing = (width - 2 * MARGIN) / Math.max(1, (lines[0]?.length ?? 0) - 1);
  const radius = Math.min(7, Math.max(3, spacing / 2));

  const plotted = ({ value, shape }: ChartPoint): lineDataItem => ({
    // Lifted by the margin, so that a point on the lowest line is drawn whole.
    value: value === null ? undefined : MARGIN + ((value - low) / (high - low)) * HEIGHT,
    dataPointShape: shape === 'square' ? 'rectangular' : 'circular',
    dataPointColor: shape === 'square' ? colors.text : colors.brand,
    dataPointRadius: radius,
    dataPointWidth: 2 * radius,
    dataPointHeight: 2 * radius,
  });
  const [first, second] = lines.map((line) => line.map(plotted));

  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={description}>
        <View style={styles.chart}>
          <View style={styles.scale}>
            {[high, (low + high) / 2, low].map((mark) => (
              <Text key={mark} color="quiet" align="right" maxSize={LARGEST_LABEL} style={styles.mark}>
                {formatValue(mark)}
              </Text>
            ))}
          </View>
          <View
            testID="chart-plot"
            style={styles.plot}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {[0, 1, 2].map((rule) => (
              <View key={rule} style={styles.rule} />
            ))}
            {width > 0 && (
              <View aria-hidden style={styles.drawing}>
                <LineChart
                  data={first}
                  data2={second}
                  width={width}
                  height={HEIGHT + 2 * MARGIN}
                  maxValue={HEIGHT + 2 * MARGIN}
                  spacing={spacing}
                  initialSpacing={MARGIN}
                  endSpacing={0}
                  color1={colors.brand}
                  color2={colors.edge}
                  thickness={3}
                  interpolateMissingValues={false}
                  yAxisLabelWidth={0}
                  yAxisThickness={0}
                  xAxisThickness={0}
                  yAxisExtraHeight={0}
                  hideAxesAndRules
                  hideYAxisText
                  disableScroll
                />
              </View>
            )}
          </View>
        </View>
        <View style={styles.days}>
          <Text color="quiet" maxSize={LARGEST_LABEL}>
            {startLabel}
          </Text>
          <Text color="quiet" maxSize={LARGEST_LABEL}>
            {endLabel}
          </Text>
        </View>
      </View>
      {legend?.map(({ shape, label }) => (
        <Inline key={shape}>
          <View style={[styles.key, styles[shape]]} />
          <Stack grow>
            <Text color="quiet">{label}</Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
});

const MARK_HEIGHT = 30;

const useStyles = makeStyles(({ colors, radius }) => ({
  chart: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scale: { height: HEIGHT + MARK_HEIGHT, justifyContent: 'space-between' },
  mark: { lineHeight: MARK_HEIGHT },
  plot: { flex: 1, height: HEIGHT, justifyContent: 'space-between' },
  rule: { height: 1, backgroundColor: colors.edge, opacity: 0.5 },
  drawing: {
    position: 'absolute',
    top: -MARGIN,
    left: 0,
    right: 0,
    height: HEIGHT + 2 * MARGIN,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  key: { width: 14, height: 14 },
  dot: { borderRadius: radius.round, backgroundColor: colors.brand },
  square: { backgroundColor: colors.text },
}));
