import { canMark, dayOf, type Dose, type DoseAnswer, doseStateOf, sameValue } from '@home-safety/domain';
import { memo, type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Heading,
  Icon,
  Inline,
  makeStyles,
  Stack,
  Text,
  useConfirm,
  useTheme,
} from '../../components';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { markDoses, unmarkDose } from '../../store/medicines';
import { announce, clockTime, dayInWords, whenInWords } from '../../utils';
import { type StateTag, stateTagOf } from './words';

interface DoseCardProps {
  dose: Dose;
  now: number;
}

function questionFor({ day, dueAt }: Dose, now: number): string {
  const time = clockTime(dueAt);
  if (day === dayOf(now)) return t('medicines.didYouTake', { time });
  return t('medicines.didYouTakeOn', { day: dayInWords(day, dayOf(now), { midSentence: true }), time });
}

function DoseCardBody({ dose, now }: DoseCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  // Once marked, the card keeps the height it had, so that the next one does not slide under the finger.
  const [openHeight, setOpenHeight] = useState<number>();
  const { id, name, doseText, dueAt } = dose;
  const state = doseStateOf(dose, now);
  const isPast = state === 'overdue' || state === 'notMarked';
  const named = (label: string): { label: string; name: string } => ({
    label,
    name: t('medicines.action', { action: label, name, time: clockTime(dueAt) }),
  });

  async function mark(answer: DoseAnswer): Promise<void> {
    if (answer === 'taken' && doseStateOf(dose, Date.now()) === 'later') {
      const agreed = await confirm({
        title: t('medicines.early.title'),
        message: t('medicines.early.message', { name, when: whenInWords(dueAt, Date.now()) }),
        confirmLabel: t('medicines.early.confirm'),
      });
      if (!agreed) return;
    }
    if (!(await dispatch(markDoses([id], answer)))) return;
    const { label } = stateTagOf({ ...dose, answer, answeredAt: Date.now() }, Date.now());
    announce(t('medicines.nameAndDose', { name, dose: label }));
  }

  async function undo(): Promise<void> {
    if (await dispatch(unmarkDose(id))) announce(t('medicines.markUndone', { name }));
  }

  const isMarkable = canMark(dose.day, now);
  return (
    <Card>
      <Stack gap="xs">
        <Heading>{name}</Heading>
        <Text color="quiet">{doseText}</Text>
      </Stack>
      {dose.answer || !isMarkable ? (
        <Stack key="marked" style={{ minHeight: openHeight }}>
          <Outcome {...stateTagOf(dose, now)} />
          {isMarkable && (
            <Button
              {...named(t('common.undo'))}
              variant="tinted"
              icon="rotate-ccw"
              hug="end"
              onPress={undo}
            />
          )}
        </Stack>
      ) : (
        <Stack key="open" onLayout={({ nativeEvent }) => setOpenHeight(nativeEvent.layout.height)}>
          {isPast && <Text variant="strong">{questionFor(dose, now)}</Text>}
          {/* No check mark: at a glance it would say that the dose has been taken. */}
          <Button
            {...named(t('medicines.taken'))}
            large
            variant={state === 'due' ? 'primary' : 'outline'}
            onPress={() => mark('taken')}
          />
          <Button
            {...named(t(isPast ? 'medicines.notTaken' : 'medicines.notTaking'))}
            variant="tinted"
            onPress={() => mark('skipped')}
          />
        </Stack>
      )}
    </Card>
  );
}

/** Doses are derived afresh on each change, so they are compared by value. */
export const DoseCard = memo(DoseCardBody, sameValue);

/** Fills the place of the buttons, to be read at arm's length. */
function Outcome({ label, tone, icon }: StateTag): ReactElement {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Inline style={[styles.outcome, { backgroundColor: colors.tones[tone].tint }]}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <Stack grow>
        <Text variant="heading" color={tone} beside={24}>
          {label}
        </Text>
      </Stack>
    </Inline>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  outcome: { flexGrow: 1, paddingVertical: space.md, paddingHorizontal: 12, borderRadius: radius.input },
}));
