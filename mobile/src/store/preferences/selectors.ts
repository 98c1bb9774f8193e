import { emergencyNumberFor } from '@home-safety/domain';
import { phoneRegion, phoneUsesPounds } from '../../device/locale';
import type { RootState } from '../types';
import type { WeightUnit } from './preferencesSlice';

export function selectWeightUnit(state: RootState): WeightUnit {
  return state.preferences.weightUnit ?? (phoneUsesPounds() ? 'lb' : 'kg');
}

export function emergencyNumberOf(chosen: string | null): string {
  return chosen ?? emergencyNumberFor(phoneRegion());
}
