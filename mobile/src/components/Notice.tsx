import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useTints } from './inks';
import { RevealContext } from './reveal';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly ButtonProps[];
  /** The result of something just done: announced, and scrolled into view. Red notices are by default. */
  live?: boolean;
  testID?: string;
}

/** A message that stays until it is dealt with. */
export function Notice({
  message,
  title,
  tone = 'brand',
  icon,
  actions,
  live: isLive,
  testID,
}: NoticeProps): ReactElement {
  const live = isLive ?? tone === 'red';
  const { isLargeText } = useTheme();
  const tints = useTints();
  const styles = useStyles();
  const reveal = useContext(RevealContext);
  const ref = useRef<View>(null);
  useAnnouncement(live ? [title, message].filter(Boolean).join('. ') : null);
  useEffect(() => {
    if (live) reveal(ref.current);
  }, [live, message, reveal]);

  return (
    <View ref={ref} testID={testID} style={[styles.notice, tints[tone]]}>
      <View style={styles.line}>
        {icon && !isLargeText && <Icon name={icon} color={tone} />}
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={tone}>{message}</Text>
        </View>
      </View>
      {actions?.map((action) => (
        <Button key={action.label} variant="outline" {...action} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space, inset }) => ({
  notice: { gap: space.md, paddingVertical: space.md, paddingHorizontal: inset, borderRadius: radius.input },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, minWidth: 0 },
}));
