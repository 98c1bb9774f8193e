import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A longer name for screen readers. */
  name?: string;
}

interface GroupProps<Value> extends FieldWords {
  options: readonly Choice<Value>[];
  /** One full-width choice a line, for long labels. */
  stacked?: boolean;
}

interface ChipsProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly (Value | null | undefined)[];
  onPress: (value: Value) => unknown;
}

const MARKS = {
  radio: { on: 'check-circle', off: 'circle' },
  checkbox: { on: 'check-square', off: 'square' },
} as const;

function Chips<Value>({
  role,
  options,
  chosen,
  onPress,
  stacked,
  ...words
}: ChipsProps<Value>): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame {...words}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={words.label}
        style={[styles.chips, !stacked && !isLargeText && styles.flowing]}
      >
        {options.map(({ value, label, name }) => {
          const checked = chosen.includes(value);
          const ink = checked ? 'onBrand' : 'brand';
          return (
            <Touchable
              key={String(value)}
              role={role}
              name={name ?? label}
              checked={checked}
              onPress={() => onPress(value)}
              style={[styles.chip, checked && styles.chosen]}
            >
              <Icon name={MARKS[role][checked ? 'on' : 'off']} color={ink} size={24} />
              <Text variant="strong" color={ink} beside={56} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

/** Choose one. With a `value` of null, nothing is chosen yet. */
export function Choices<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}): ReactElement {
  return <Chips {...group} role="radio" chosen={[value]} onPress={onChange} />;
}

/** Choose any number. They are reported in the order of `options`. */
export function MultiChoices<Value>({
  values,
  onChange,
  ...group
}: GroupProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => unknown }): ReactElement {
  const toggle = (pressed: Value): unknown =>
    onChange(
      group.options
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === pressed)),
    );
  return <Chips {...group} role="checkbox" chosen={values} onPress={toggle} />;
}

const useStyles = makeStyles(({ colors, radius, space, isLargeText }) => ({
  chips: { gap: space.sm },
  flowing: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    // Short labels then line up in two equal columns.
    minWidth: '48%',
    maxWidth: '100%',
    gap: 8,
    paddingVertical: space.sm,
    paddingHorizontal: isLargeText ? 8 : 14,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1, minWidth: 0 },
}));
