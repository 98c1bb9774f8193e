import {
  checkInOn,
  type Day,
  monthOf,
  type Readings,
  wellnessEdit,
  type WellnessEntry,
  wellnessKind,
} from '@home-safety/domain';
import { useAppSelector } from '../hooks';
import { saveRecords, selectShelf, useShelves } from '../records';
import type { AppThunk, RootState } from '../types';

function selectCheckIn(state: RootState, day: Day): WellnessEntry | undefined {
  return checkInOn(selectShelf(state, wellnessKind, monthOf(day)), day);
}

/** A month that began after launch may still be unread, and until then `checkIn` says nothing. */
export function useCheckIn(day: Day): { ready: boolean; checkIn: WellnessEntry | undefined } {
  const ready = useShelves(wellnessKind, [monthOf(day)]);
  return { ready, checkIn: useAppSelector((state) => selectCheckIn(state, day)) };
}

export function saveCheckIn(day: Day, changes: Partial<Readings>): AppThunk<Promise<boolean>> {
  return saveRecords(() => [wellnessEdit(day, null, changes)]);
}
