import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type WeightUnit = 'lb' | 'kg';

/** These belong to the phone, not the account, because Sign-in needs them too. Null follows its region. */
export interface Preferences {
  textBoost: boolean;
  reminderSound: boolean;
  weightUnit: WeightUnit | null;
  emergencyNumber: string | null;
}

const initialState: Preferences = {
  textBoost: false,
  reminderSound: true,
  weightUnit: null,
  emergencyNumber: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
