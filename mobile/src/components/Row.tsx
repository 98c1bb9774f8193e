import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { t } from '../i18n';
import type { Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface RowWords {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** For screen readers, in place of the title and detail. Give it when `children` add words. */
  name?: string;
}

export interface RowProps extends RowWords {
  /** Without it the row only shows its words. */
  onPress?: PressHandler;
  /** Makes the row a disclosure, with a chevron that points down or up. */
  expanded?: boolean;
  /** Under the words: a tag, say. Not a control, when the row has `onPress`. */
  children?: ReactNode;
  testID?: string;
}

const nameOf = ({ name, title, detail }: RowWords): string =>
  name ?? (detail ? `${title}, ${detail}` : title);

function Words({ title, detail, icon, tone, onPress, children }: RowProps): ReactElement {
  const { isLargeText, glyphSize } = useTheme();
  const styles = useStyles();
  const beside = isLargeText ? 0 : (icon ? 4 : 1.5) * glyphSize;
  // At large text the chevron gives way, and color says that the row opens something.
  const color = tone === 'red' ? 'red' : onPress && isLargeText ? 'brand' : 'text';
  return (
    <>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="heading" color={color} beside={beside}>
          {title}
        </Text>
        {detail ? (
          <Text color="quiet" beside={beside}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

export function Row(props: RowProps): ReactElement {
  const { onPress, expanded, testID } = props;
  const { isLargeText } = useTheme();
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        <Words {...props} />
      </View>
    );
  }
  const chevron = expanded === undefined ? 'chevron-right' : expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      role="button"
      name={nameOf(props)}
      onPress={onPress}
      expanded={expanded}
      testID={testID}
      style={styles.row}
    >
      <Words {...props} />
      {!isLargeText && <Icon name={chevron} />}
    </Touchable>
  );
}

export interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, since the system's own is smaller than 56 pt. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      name={nameOf(words)}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...words}>
        <View style={styles.state}>
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
          <Text variant="strong" color={value ? 'brand' : 'quiet'}>
            {t(value ? 'common.on' : 'common.off')}
          </Text>
        </View>
      </Words>
    </Touchable>
  );
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderRadius: radius.input,
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
  state: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.xs },
  track: { width: 64, padding: 4, borderRadius: radius.round, borderWidth: 2, borderColor: colors.edge },
  trackOn: { alignItems: 'flex-end', borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.edge },
  thumbOn: { backgroundColor: colors.onBrand },
}));
