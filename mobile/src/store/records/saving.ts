import { applyEdit, type RecordEdit, type StampSource } from '@home-safety/domain';
import { storageTroubled } from '../troubleSlice';
import { readUnread } from './loading';
import { type RecordsState, recordsSaved, shelfAt } from './recordsSlice';
import type { HasRecords, RecordsThunk } from './recordsThunk';
import type { OutboxEntry, ShelfPath } from './shelf';

const pathOfEdit = ({ kind, id }: RecordEdit): ShelfPath => `${kind.name}/${kind.shelfOf(id)}`;

/**
 * Writes edits to the outbox, and only then to the store, so that a screen never shows as saved what a
 * restart would lose. Resolves false, and tells the member, if nothing could be written.
 */
export function commitEdits<State extends HasRecords>(
  build: (state: State) => readonly RecordEdit[],
): RecordsThunk<Promise<boolean>, State> {
  return async (dispatch, getState, { vault, stampSource, report }) => {
    try {
      await vault.inTurn(async () => {
        let edits = build(getState());
        while (await dispatch(readUnread(edits.map(pathOfEdit)))) edits = build(getState());
        const entries = editedRecords(getState().records, edits, stampSource());
        if (!entries.length) return;
        await vault.putInOutbox(entries);
        dispatch(recordsSaved(entries));
      });
      return true;
    } catch (error) {
      report(error);
      dispatch(storageTroubled('saveFailed'));
      return false;
    }
  };
}

function editedRecords(
  state: RecordsState,
  edits: readonly RecordEdit[],
  source: StampSource,
): OutboxEntry[] {
  const entries = new Map<string, OutboxEntry>();
  for (const edit of edits) {
    const key = `${edit.kind.name}/${edit.id}`;
    const held = entries.get(key)?.record ?? shelfAt(state, pathOfEdit(edit))?.get(edit.id);
    const record = applyEdit(held, edit, source);
    if (record !== held) entries.set(key, { kind: edit.kind.name, record });
  }
  return [...entries.values()];
}
