import type { KeyboardEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressTargetProps } from './pressTargetProps';

const MARK = { pressTarget: true };

/**
 * A plain click, with its pressed look in public/index.html. react-native-web's Pressable renders again on each
 * hover, focus and press, and drops a press in which a shaking hand selects a letter.
 */
export function PressTarget({ onPress, disabled, style, ...rest }: PressTargetProps): ReactElement {
  // A button is a real <button>, which turns these keys into clicks by itself.
  const onKeyDown = (event: KeyboardEvent): void => {
    const presses = event.key === 'Enter' || (event.key === ' ' && rest.role !== 'link');
    if (!presses || rest.role === 'button') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  const webProps = { dataSet: MARK, ...(!disabled && { onClick: onPress, onKeyDown }) };
  return (
    <View
      {...rest}
      {...webProps}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[!disabled && styles.enabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
});
