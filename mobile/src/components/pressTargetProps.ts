import type { ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

export interface PressTargetProps extends AccessibilityProps {
  onPress: (event?: GestureResponderEvent) => void;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}
