import { z } from 'zod';

/** No look-alikes: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V are left out. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;

const WELL_FORMED = new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`);

/** Takes the code in any case, with spaces or dashes, or the whole link or message that carried it. */
function bareCode(typed: string): string {
  const inLink = /\/join\/([a-z0-9-]+)/i.exec(typed)?.[1];
  return (inLink ?? typed)
    .normalize('NFKC')
    .replace(/[\s.\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .max(1000, 'An invite code has 8 letters and numbers.')
  .overwrite(bareCode)
  .length(INVITE_CODE_LENGTH, 'An invite code has 8 letters and numbers.')
  .regex(WELL_FORMED, 'Please check the code. Codes never use B, I, L, O, S, U, V, Z, 0, 1, 2, 5 or 8.');

/** `ACDE-FGHJ`, which is easier to read out. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl.replace(/\/+$/, '')}/join/${code}`;
}
