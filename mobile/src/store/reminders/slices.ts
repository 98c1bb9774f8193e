import type { Reminder } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HeldNotice, NoticePermission } from '../../device/notifierTypes';

export interface Zone {
  name: string | null;
  offset: number;
}

interface ReminderMemory {
  handedOver: Reminder[];
  /** Android cannot tell "never asked" from "refused". */
  asking: 'notYet' | 'postponed' | 'done';
  zone: Zone | null;
  /** `sameOffset`: the zone's name changed and the app's clock did not, which Hermes is reported to do. */
  zoneNotice: 'moved' | 'sameOffset' | null;
}

const NO_MEMORY: ReminderMemory = { handedOver: [], asking: 'notYet', zone: null, zoneNotice: null };

/** What this phone must remember about its reminders across restarts. */
export const reminderMemorySlice = createSlice({
  name: 'reminderMemory',
  initialState: NO_MEMORY,
  reducers: {
    remindersHandedOver: (state, { payload }: PayloadAction<Reminder[]>) => ({
      ...state,
      handedOver: payload,
    }),
    permissionAsked: (state) => void (state.asking = 'done'),
    permissionPostponed: (state) => void (state.asking = 'postponed'),
    zoneSeen(state, { payload }: PayloadAction<{ zone: Zone; hasReminders: boolean }>) {
      const { zone, hasReminders } = payload;
      if (hasReminders && state.zone && state.zone.name !== zone.name)
        state.zoneNotice = state.zone.offset === zone.offset ? 'sameOffset' : 'moved';
      state.zone = zone;
    },
    zoneNoticeDismissed: (state) => ({ ...state, zoneNotice: null }),
  },
});

/** As last read from the phone itself, never from the plan. */
export interface ReminderStatus {
  permission: NoticePermission | null;
  failed: boolean;
  nextAt: number | null;
  /** When the last reminder in the queue rings. */
  lastAt: number | null;
  shown: HeldNotice[];
}

const UNREAD: ReminderStatus = { permission: null, failed: false, nextAt: null, lastAt: null, shown: [] };

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState: UNREAD,
  reducers: {
    queueRead: (state, { payload }: PayloadAction<Partial<ReminderStatus>>) => ({ ...state, ...payload }),
  },
});

export const { remindersHandedOver, permissionAsked, permissionPostponed, zoneSeen, zoneNoticeDismissed } =
  reminderMemorySlice.actions;
export const { queueRead } = reminderStatusSlice.actions;
