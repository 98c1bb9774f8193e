import { routineOf } from '@home-safety/domain';
import { selectMedicines } from '../medicines/selectors';
import type { RootState } from '../types';

export function selectWantsReminders(state: RootState): boolean {
  return selectMedicines(state).some(({ schedule }) => routineOf(schedule).times.length > 0);
}

export type ReminderTrouble = 'unasked' | 'off' | 'failed' | 'inexact';

/** The gravest thing that stands between the member and their reminders. */
export function selectReminderTrouble(state: RootState): ReminderTrouble | null {
  const { permission, failed } = state.reminderStatus;
  if (!selectWantsReminders(state)) return null;
  if (permission && !permission.allowed) return state.reminderMemory.asking === 'notYet' ? 'unasked' : 'off';
  if (failed) return 'failed';
  return permission && !permission.exact ? 'inexact' : null;
}
