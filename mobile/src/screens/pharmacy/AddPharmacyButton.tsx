import { MAX_PHARMACIES } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, type ButtonProps, Text } from '../../components';
import { newId } from '../../device/ids';
import { t } from '../../i18n';
import { usePharmacies } from '../../store/pharmacy';

interface AddPharmacyButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Receives the id that the pharmacy will have if it is saved. */
  onStart?: (pharmacyId: string) => void;
}

export function AddPharmacyButton({ variant, onStart }: AddPharmacyButtonProps): ReactElement {
  const navigation = useNavigation();
  const { length } = usePharmacies();
  if (length >= MAX_PHARMACIES)
    return <Text color="quiet">{t('pharmacy.full', { count: MAX_PHARMACIES })}</Text>;

  function add(): void {
    const pharmacyId = newId();
    onStart?.(pharmacyId);
    navigation.navigate('PharmacyEdit', { pharmacyId });
  }

  return (
    <Button
      variant={variant}
      icon="plus"
      label={t(length ? 'pharmacy.add' : 'pharmacy.addFirst')}
      onPress={add}
    />
  );
}
