import {
  dayOf,
  type Dose,
  dosesAround,
  dosesOn,
  doseTimingOf,
  type MedicineRecords,
  nextDose,
} from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tile } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectMedicineRecords } from '../../store/medicines';
import { remindersNeedOpenPage, selectReminderTrouble } from '../../store/reminders';
import { clockTime, useNow, whenInWords } from '../../utils';

/** A longer word would be split across the lines of a half-width tile. */
const LONG_WORD = /\S{14}/;

function namesAt(records: MedicineRecords, dose: Dose): string {
  const count = dosesOn(records, dose.day).filter((it) => it.dueAt === dose.dueAt && !it.answer).length;
  return count > 1 || LONG_WORD.test(dose.name) ? t('medicines.home.several', { count }) : dose.name;
}

function summaryOf(records: MedicineRecords, now: number): string[] {
  const { length: count } = records.medicines;
  if (count === 0) return [t('medicines.home.none')];
  const next = nextDose(records, now);
  if (!next) return [t('medicines.home.listed', { count })];
  const when = next.day === dayOf(now) ? clockTime(next.dueAt) : whenInWords(next.dueAt, now);
  const unmarked = dosesAround(records, now).filter(
    (dose) => !dose.answer && doseTimingOf(dose, now) === 'overdue',
  );
  return [
    t(next.dueAt <= now ? 'medicines.home.due' : 'medicines.home.next', { when }),
    namesAt(records, next),
    ...(unmarked.length > 0 ? [t('medicines.home.unmarked', { count: unmarked.length })] : []),
  ];
}

export function HomeMedicinesTile(): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector(selectMedicineRecords);
  const trouble = useAppSelector(selectReminderTrouble);
  // A page shows its reminders with or without the browser's permission.
  const isSilent = remindersNeedOpenPage() ? trouble === 'failed' : trouble && trouble !== 'inexact';
  const warnings = isSilent ? [t('medicines.home.checkReminders')] : [];
  return (
    <Tile
      icon="bell"
      title={t('medicines.title')}
      detail={[...summaryOf(records, useNow()), ...warnings].join('\n')}
      onPress={() => navigation.navigate('Medicines')}
    />
  );
}
