import {
  editOf,
  keepLabel,
  type LabeledName,
  type LabelNotes,
  labelsKind,
  labelUpdate,
  type LabelUpdate,
  medicineKind,
  overviewOf,
  setIdQuery,
} from '@home-safety/domain';
import { useEffect } from 'react';
import { fetchLabels, labelServiceProblem } from '../../api/openFda';
import { useAppDispatch } from '../hooks';
import { loadShelves, saveRecords, selectRecord, selectRecords, useRecord, useShelves } from '../records';
import { selectIsOnline } from '../sync';
import type { AppThunk } from '../types';
import type { LookupProblem } from './useLookup';

/** Reads the label from this phone's storage the first time that it is needed. */
export function useLabelNotes(setId: string | null): LabelNotes | 'loading' | 'missing' {
  const isRead = useShelves(labelsKind, setId === null ? [] : [labelsKind.shelfOf(setId)]);
  const label = useRecord(labelsKind, setId);
  return label?.notes ?? (isRead ? 'missing' : 'loading');
}

/** Long enough for the screen that asks to be drawn first. */
const READ_AHEAD_DELAY_MS = 200;

/** Reads the labels of the listed medicines from storage ahead of the tap that opens one. */
export function useLabelsReadAhead(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setTimeout(() => void dispatch(readAttachedLabels()), READ_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);
}

// One at a time, so that a tap on the list never waits behind more than one label.
function readAttachedLabels(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { identity } of selectRecords(getState(), medicineKind)) {
      if (!identity.label) continue;
      if (!(await dispatch(loadShelves(labelsKind, [labelsKind.shelfOf(identity.label.setId)])))) return;
      const label = selectRecord(getState(), labelsKind, identity.label.setId);
      if (label) overviewOf(label.notes);
    }
  };
}

export function saveLabel(notes: LabelNotes): AppThunk<Promise<boolean>> {
  return saveRecords(() => keepLabel(notes));
}

/** Attaches or removes a label. Does nothing if the medicine no longer has the name that was looked up. */
export function setMedicineLabel(medicineId: string, identity: LabeledName): AppThunk<Promise<boolean>> {
  return saveRecords((state) =>
    selectRecord(state, medicineKind, medicineId)?.identity.name === identity.name
      ? [editOf(medicineKind, medicineId, { set: { identity } })]
      : [],
  );
}

export type RefreshResult = { outcome: LabelUpdate['outcome'] } | { problem: LookupProblem };

/** Resolves null when the newer label could not be stored, which the app reports by itself. */
export function refreshLabel(setId: string): AppThunk<Promise<RefreshResult | null>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return { problem: 'offline' };
    try {
      const { records } = await fetchLabels(setIdQuery(setId));
      const update = labelUpdate(selectRecord(getState(), labelsKind, setId)?.notes, setId, records);
      const isStored = update.outcome !== 'newer' || (await dispatch(saveLabel(update.notes)));
      return isStored ? { outcome: update.outcome } : null;
    } catch (error) {
      return { problem: labelServiceProblem(error) };
    }
  };
}
