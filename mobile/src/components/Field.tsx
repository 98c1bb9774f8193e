import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { FieldFrame, type FieldWords } from './FieldFrame';

export type FieldHandle = TextInput;

export interface FieldProps extends FieldWords, Omit<TextInputProps, 'style' | 'placeholder'> {
  value: string;
  ref?: Ref<FieldHandle>;
}

/** A labelled input. `inputMode` chooses the keypad and `autoComplete` the autofill. */
export function Field({ label, hint, error, onFocus, onBlur, ...input }: FieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.brand}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.wrong : null,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target, type }) => ({
  input: {
    minHeight: target.regular + 4,
    paddingVertical: space.md,
    paddingHorizontal: 12,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.edge,
    outlineColor: colors.brand,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: type.heading,
  },
  multiline: { minHeight: 6 * type.body, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
  wrong: { borderColor: colors.tones.red.ink },
}));
