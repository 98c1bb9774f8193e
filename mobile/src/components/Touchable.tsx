import { useRef, type ReactElement, type ReactNode } from 'react';
import { type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { PressTarget } from './PressTarget';
import { acceptTap } from './tapGuard';

/** When it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown;

export interface TouchableProps {
  /** What a screen reader says. It starts with the visible words, for voice control. */
  name: string;
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  onPress: PressHandler;
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: a name, a role, a large target, pressed feedback and one effect a double tap. */
export function Touchable(props: TouchableProps): ReactElement {
  const { name, role, onPress, checked, expanded, disabled, busy, style, testID, children } = props;
  const styles = useStyles();
  const isRunning = useRef(false);

  const press = (event?: GestureResponderEvent): void => {
    if (busy || isRunning.current || !acceptTap(event)) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    void result.finally(() => {
      isRunning.current = false;
    });
  };

  return (
    <PressTarget
      role={role}
      aria-label={name}
      aria-checked={checked}
      aria-expanded={expanded}
      aria-busy={busy}
      disabled={disabled}
      testID={testID}
      onPress={press}
      style={[styles.target, style, disabled && styles.disabled]}
    >
      {children}
    </PressTarget>
  );
}

const useStyles = makeStyles(({ target, colors }) => ({
  target: { minHeight: target.regular, minWidth: target.regular, outlineColor: colors.text },
  disabled: { opacity: 0.45 },
}));
