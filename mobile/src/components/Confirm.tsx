import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../context/ThemeContext';
import { t } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Layout';
import { Heading, Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Remove Sam", not "OK". */
  confirmLabel: string;
  /** Null makes it a message with one button. */
  cancelLabel?: string | null;
  danger?: boolean;
}

/** Resolves false for Cancel, Escape and the phone's back button. */
export type Confirm = (question: Question) => Promise<boolean>;

type Asked = Question & { resolve: (agreed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}

/** Our own dialog: the system's has small buttons, and does nothing on the web. Questions wait their turn. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setWaiting((others) => [...others, { ...question, resolve }]));
  }, []);

  const [asked] = waiting;
  const answer = (agreed: boolean): void => {
    setWaiting((all) => all.filter((question) => question !== asked));
    asked?.resolve(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <Dialog question={asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function Dialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (agreed: boolean) => void;
}): ReactElement {
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger } = question;
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.center, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Card style={styles.dialog} onAccessibilityEscape={() => onAnswer(false)}>
          {/* Focus starts on the question, so that it is read first and Enter agrees to nothing. */}
          <Stack tabIndex={-1} style={styles.question}>
            <Heading variant="subtitle">{title}</Heading>
            {message ? <Text>{message}</Text> : null}
          </Stack>
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
          )}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, contentWidth, isDark }) => ({
  scrim: { backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: contentWidth,
    marginVertical: space.lg,
    paddingVertical: space.xl,
    borderColor: isDark ? colors.edge : colors.hairline,
  },
  question: { marginBottom: space.xs },
}));
