import { dayOf, type Dose, doseStateOf, doseTimingOf, howOftenOf, type Routine } from '@home-safety/domain';
import type { IconName } from '../../components';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { clockTime, dayInWords, joinList } from '../../utils';

export function weekdayWord(weekday: number): string {
  return t(`medicines.weekday.${weekday as 0 | 1 | 2 | 3 | 4 | 5 | 6}`);
}

/** Each time stays on one line, so that none is parted from its AM or PM. */
export function timesInWords(times: readonly string[]): string {
  return joinList(times.map((time) => clockTime(time).replace(' ', '\u00a0')));
}

/** "Every day at 8:00 AM and 8:00 PM", "Only on Mondays, at 8:00 AM" */
export function routineInWords(routine: Routine): string {
  const howOften = howOftenOf(routine);
  if (howOften === 'noReminders') return t('medicines.schedule.noReminders');
  const times = timesInWords(routine.times);
  if (howOften === 'daily') return t('medicines.schedule.daily', { times });
  return t('medicines.schedule.someDays', { days: joinList(routine.weekdays.map(weekdayWord)), times });
}

export function both(first: string, second: string): string {
  return t('medicines.both', { first, second });
}

export interface StateTag {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** A late mark says when it was marked, since nobody knows when the dose was taken. */
function takenInWords(dose: Dose, markedAt: number, now: number): string {
  const time = clockTime(markedAt);
  if (doseTimingOf(dose, markedAt) !== 'overdue') return t('medicines.takenAt', { time });
  if (dayOf(markedAt) === dose.day) return t('medicines.takenMarkedAt', { time });
  return t('medicines.takenMarkedOn', {
    day: dayInWords(dayOf(markedAt), dayOf(now), { midSentence: true }),
  });
}

export function stateTagOf(dose: Dose, now: number): StateTag {
  switch (doseStateOf(dose, now)) {
    case 'taken':
      return { label: takenInWords(dose, dose.answeredAt ?? now, now), tone: 'green', icon: 'check-circle' };
    case 'skipped':
      return { label: t('medicines.notTaken'), tone: 'neutral', icon: 'minus-circle' };
    case 'later':
      return { label: t('medicines.toCome'), tone: 'brand', icon: 'clock' };
    case 'due':
      return { label: t('medicines.dueNow'), tone: 'brand', icon: 'bell' };
    default:
      return { label: t('medicines.notMarked'), tone: 'amber', icon: 'help-circle' };
  }
}
