import type { DeviceLink, WearableBrand } from '@home-safety/domain';
import { type Problem, problemOf } from '../../api/problem';
import { deleteDevice, getDevices, postAuthorization, postConnection } from '../../api/wearables';
import { authorizationReturnUrl, authorize } from '../../device/authorize';
import { syncNow } from '../sync';
import type { AppThunk, RootState } from '../types';
import { devicesLoaded } from './devicesSlice';

export type DeviceOutcome = 'connected' | 'disconnected' | 'canceled' | 'noBrowser' | Problem;

export function selectDeviceLinks(state: RootState): readonly DeviceLink[] {
  return state.devices.links;
}

const newestSync = (links: readonly DeviceLink[]): number =>
  Math.max(0, ...links.map((link) => link.lastSyncAt ?? 0));

function takeLinks(links: DeviceLink[]): AppThunk {
  return (dispatch, getState) => {
    const hasNewReadings = newestSync(links) > newestSync(selectDeviceLinks(getState()));
    dispatch(devicesLoaded(links));
    if (hasNewReadings) void dispatch(syncNow());
  };
}

/** Resolves to what went wrong, or null. */
export function refreshDevices(): AppThunk<Promise<Problem | null>> {
  return async (dispatch, _, { api }) => {
    try {
      dispatch(takeLinks(await getDevices(api)));
      return null;
    } catch (error) {
      return problemOf(error);
    }
  };
}

export function connectDevice(brand: WearableBrand): AppThunk<Promise<DeviceOutcome>> {
  return async (dispatch, _, services) => {
    const { api } = services;
    try {
      const consentUrl = await postAuthorization(api, brand, authorizationReturnUrl());
      const consent = await authorize(consentUrl).catch((error: unknown) => services.report(error));
      if (consent === undefined) return 'noBrowser';
      if (consent === null) return 'canceled';
      dispatch(takeLinks(await postConnection(api, brand, consent)));
      return 'connected';
    } catch (error) {
      return problemOf(error);
    }
  };
}

export function disconnectDevice(brand: WearableBrand): AppThunk<Promise<DeviceOutcome>> {
  return async (dispatch, _, { api }) => {
    try {
      dispatch(takeLinks(await deleteDevice(api, brand)));
      return 'disconnected';
    } catch (error) {
      return problemOf(error);
    }
  };
}
