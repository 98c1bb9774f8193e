import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

interface SteadyHeightProps {
  /** The same news told in ever fewer words. */
  tellings: ReactElement[];
  /** Changes when the words do. */
  words: string;
}

/** Keeps the height that it first had, by showing the fullest telling that fits. A new `key` measures afresh. */
export function SteadyHeight({ tellings, words }: SteadyHeightProps): ReactElement {
  const [height, setHeight] = useState<number>();
  const [fit, setFit] = useState({ words, index: 0 });
  const index = fit.words === words ? fit.index : 0;
  const isLast = index === tellings.length - 1;

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // In a browser, a screen behind another has no height.
    if (layout.height === 0) return;
    if (height === undefined) setHeight(layout.height);
    else if (layout.height > height + 1 && !isLast) setFit({ words, index: index + 1 });
  };

  return (
    <View style={[styles.frame, isLast ? { minHeight: height } : { height }]}>
      <View key={`${index} ${words}`} onLayout={measure}>
        {tellings[index]}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
