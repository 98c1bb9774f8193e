import { type InviteForm, inviteLink } from '@home-safety/domain';
import { serverAddress } from '../../api/server';
import { newId } from '../../device/ids';
import { removePerson, sendOrWait } from '../circle';
import type { AppThunk } from '../types';

/** Resolves to the new person's id, or to null if the phone could not store the invite. */
export function invitePerson(form: InviteForm, expiredId?: string): AppThunk<Promise<string | null>> {
  return async (dispatch) => {
    const id = newId();
    if (!(await dispatch(sendOrWait({ kind: 'invite', payload: { ...form, id } })))) return null;
    // If this fails, the expired invite stays listed with its own Cancel.
    if (expiredId) void dispatch(removePerson(expiredId));
    return id;
  };
}

export function linkToJoin(code: string): string {
  return inviteLink(serverAddress(), code);
}
