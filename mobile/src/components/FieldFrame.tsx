import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { RevealContext } from './reveal';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The label, hint and error around any input. A new error is announced and scrolled into view. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const reveal = useContext(RevealContext);
  const errorRef = useRef<View>(null);
  useAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    if (error) reveal(errorRef.current);
  }, [error, reveal]);

  return (
    <View style={styles.frame}>
      <View>
        <Text variant="strong">{label}</Text>
        {hint ? <Text color="quiet">{hint}</Text> : null}
      </View>
      {children}
      {error ? (
        <View ref={errorRef} collapsable={false} style={styles.error}>
          {!isLargeText && <Icon name="alert-circle" color="red" />}
          <Text variant="strong" color="red" style={styles.errorWords}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { gap: space.sm },
  error: { flexDirection: 'row', gap: space.sm },
  errorWords: { flex: 1 },
}));
