import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressTargetProps } from './pressTargetProps';

/** Takes a press, and shows that it is being pressed. */
export function PressTarget({ style, ...rest }: PressTargetProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] } });
