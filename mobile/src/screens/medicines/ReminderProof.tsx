import { dayOf } from '@home-safety/domain';
import { type ReactNode, useState } from 'react';
import { Button, Card, Heading, Notice, Text } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  remindersNeedOpenPage,
  selectWantsReminders,
  sendTestReminder,
  TEST_DELAY_MS,
} from '../../store/reminders';
import { monthDay, useNow, whenInWords } from '../../utils';

/** What the phone's own queue holds, and a way to hear a reminder. */
export function ReminderProof(): ReactNode {
  const dispatch = useAppDispatch();
  const now = useNow();
  const wantsReminders = useAppSelector(selectWantsReminders);
  const { permission, nextAt, lastAt } = useAppSelector((state) => state.reminderStatus);
  const hasSound = useAppSelector((state) => state.preferences.reminderSound);
  const [isTestSet, setTestSet] = useState<boolean>();
  const inPage = remindersNeedOpenPage();
  // While they cannot show, the banner says so, and a "next reminder" would be untrue.
  if (!wantsReminders || !permission || !(permission.allowed || inPage)) return null;

  return (
    <>
      <Heading kind="section">{t('reminders.heading')}</Heading>
      <Card>
        <Text variant="strong">
          {nextAt === null ? t('reminders.noneSet') : t('reminders.next', { when: whenInWords(nextAt, now) })}
        </Text>
        {inPage && <Text color="quiet">{t('reminders.onlyWhileOpen')}</Text>}
        {!inPage && lastAt !== null && (
          <Text color="quiet">{t('reminders.reach', { day: monthDay(dayOf(lastAt), dayOf(now)) })}</Text>
        )}
        {!hasSound && <Text color="quiet">{t('reminders.silent')}</Text>}
        <Button
          variant="outline"
          icon="bell"
          label={t('reminders.test.send')}
          onPress={async () => setTestSet(await dispatch(sendTestReminder()))}
        />
        {isTestSet === true && (
          <Notice
            live
            title={t('reminders.test.coming', { seconds: TEST_DELAY_MS / 1000 })}
            message={t('reminders.test.hint')}
          />
        )}
        {isTestSet === false && <Notice tone="red" message={t('reminders.test.failed')} />}
      </Card>
    </>
  );
}
