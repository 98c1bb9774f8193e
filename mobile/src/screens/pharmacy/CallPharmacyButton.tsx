import { medicineKind, pharmacyFor } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components';
import { openDialer } from '../../device/dialer';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { usePharmacies } from '../../store/pharmacy';
import { useRecord } from '../../store/records';
import { selectHasOwnPlan, selectIsSignedIn } from '../../store/session/selectors';
import { AddPharmacyButton } from './AddPharmacyButton';

interface CallPharmacyButtonProps extends Partial<Pick<ButtonProps, 'variant' | 'label'>> {
  /** Calls this medicine's pharmacy, and keeps the medicine on the screen. */
  medicineId?: string;
  pharmacyId?: string | null;
}

/** One tap opens the dialer. With neither id, it calls the usual pharmacy. */
export function CallPharmacyButton(props: CallPharmacyButtonProps): ReactNode {
  const { medicineId, pharmacyId, variant = 'outline', label } = props;
  const navigation = useNavigation();
  const medicine = useRecord(medicineKind, medicineId ?? null);
  const pharmacy = pharmacyFor(usePharmacies(), pharmacyId ?? medicine?.pharmacyId);
  // After a session or plan has ended, a saved pharmacy can still be called, but none can be added.
  const canAdd = useAppSelector((state) => selectIsSignedIn(state) && selectHasOwnPlan(state));
  if (!pharmacy) return canAdd && <AddPharmacyButton variant="outline" />;

  const named = t('pharmacy.callNamed', { name: pharmacy.name });
  return (
    <Button
      large
      variant={variant}
      icon="phone"
      label={label ?? named}
      name={label && !named.startsWith(label) ? `${label}: ${pharmacy.name}` : named}
      onPress={async () => {
        const dialed = await openDialer(pharmacy.dialUri);
        navigation.navigate('PharmacyCall', { pharmacyId: pharmacy.id, medicineId, dialed });
      }}
    />
  );
}
