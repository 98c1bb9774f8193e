import { memo, type ReactElement, type ReactNode } from 'react';
import { type ButtonProps, Notice, PermissionCard } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  askForReminders,
  openReminderSettings,
  permissionPostponed,
  reconcileReminders,
  remindersNeedOpenPage,
  selectReminderTrouble,
  zoneNoticeDismissed,
} from '../../store/reminders';

export const ReminderWarnings = memo(function ReminderWarnings(): ReactElement {
  return (
    <>
      <TroubleBanner />
      <ZoneNotice />
    </>
  );
});

function TroubleBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectReminderTrouble);
  const mayAsk = useAppSelector((state) => state.reminderMemory.asking !== 'done');
  if (!trouble) return null;
  const ask = { label: t('reminders.ask.allow'), onPress: () => dispatch(askForReminders()) };
  if (trouble === 'unasked') {
    return (
      <PermissionCard
        icon="bell"
        title={t('reminders.ask.title')}
        message={t('reminders.ask.message')}
        allowLabel={ask.label}
        onAllow={ask.onPress}
        onSkip={() => dispatch(permissionPostponed())}
      />
    );
  }

  const inPage = remindersNeedOpenPage();
  const settings: ButtonProps = {
    label: t('reminders.openSettings'),
    onPress: () => dispatch(openReminderSettings(trouble === 'inexact' ? 'exact' : 'allowed')),
  };
  const retry = { label: t('common.tryAgain'), onPress: () => dispatch(reconcileReminders()) };
  // After "Not now" the system has yet to ask, and iOS shows no switch in its settings until it has.
  const remedies = { off: mayAsk ? [ask] : [], failed: [retry], inexact: [] }[trouble];
  const isPageOnly = inPage && trouble === 'off';
  return (
    <Notice
      tone="amber"
      icon={trouble === 'inexact' ? 'clock' : 'bell-off'}
      title={t(isPageOnly ? 'reminders.off.pageTitle' : `reminders.${trouble}.title`)}
      message={t(isPageOnly ? 'reminders.off.pageMessage' : `reminders.${trouble}.message`)}
      actions={inPage ? remedies : [...remedies, settings]}
    />
  );
}

function ZoneNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.reminderMemory.zoneNotice);
  if (!notice) return null;
  const sentences = [
    t('reminders.zone.message'),
    ...(notice === 'sameOffset' ? [t('reminders.zone.restart')] : []),
  ];
  return (
    <Notice
      icon="globe"
      title={t('reminders.zone.title')}
      message={sentences.join(' ')}
      actions={[{ label: t('common.ok'), onPress: () => dispatch(zoneNoticeDismissed()) }]}
    />
  );
}
