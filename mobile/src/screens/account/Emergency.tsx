import type { ReactElement } from 'react';
import { EmergencyButton, useConfirm } from '../../components';
import { openDialer } from '../../device/dialer';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { emergencyNumberOf } from '../../store/preferences/selectors';

export function useEmergencyNumber(): string {
  return emergencyNumberOf(useAppSelector((state) => state.preferences.emergencyNumber));
}

export function Emergency(): ReactElement {
  return <EmergencyCall number={useEmergencyNumber()} />;
}

/** Needs no store, so it still works when the store could not be opened. */
export function EmergencyCall({ number }: { number: string }): ReactElement {
  const confirm = useConfirm();
  const call = (): void =>
    void openDialer(`tel:${number}`).then(
      (opened) =>
        opened ||
        confirm({
          title: t('emergency.noDialer.title', { number }),
          message: t('emergency.noDialer.message', { number }),
          confirmLabel: t('common.ok'),
          cancelLabel: null,
        }),
    );
  return <EmergencyButton number={number} onPress={call} />;
}
