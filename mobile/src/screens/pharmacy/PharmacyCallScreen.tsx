import { compareNames, type Medicine, medicineKind, pharmacyFor } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Card, Heading, Notice, Screen, Stack, Text } from '../../components';
import { openDialer } from '../../device/dialer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { usePharmacies } from '../../store/pharmacy';
import { useRecords } from '../../store/records';
import { usePhoneText } from './usePhoneText';

/** Stays behind the call, with the number and what the pharmacy will ask for. */
export function PharmacyCallScreen({ navigation, route }: ScreenProps<'PharmacyCall'>): ReactElement {
  const { pharmacyId, medicineId, dialed } = route.params;
  const pharmacies = usePharmacies();
  const medicines = useRecords(medicineKind);
  const phoneText = usePhoneText();
  const pharmacy = pharmacies.find(({ id }) => id === pharmacyId);
  if (!pharmacy) return <Screen title={t('pharmacy.title')} subtitle={t('pharmacy.calling.gone')} />;

  const [dialUri = '', extension] = pharmacy.dialUri.split(',');
  const asked = medicines
    .filter((medicine) =>
      medicineId ? medicine.id === medicineId : pharmacyFor(pharmacies, medicine.pharmacyId) === pharmacy,
    )
    .sort((a, b) => compareNames(a.identity.name, b.identity.name));
  const callAgain = async (): Promise<void> =>
    navigation.setParams({ dialed: await openDialer(pharmacy.dialUri) });

  return (
    <Screen
      title={pharmacy.name}
      footer={
        <Button
          large
          variant="outline"
          icon="phone"
          label={t('pharmacy.calling.again')}
          onPress={callAgain}
        />
      }
    >
      {!dialed && <Notice live tone="amber" icon="phone-off" message={t('pharmacy.calling.noDialer')} />}
      <Card>
        <Stack gap="xs">
          <Text selectable variant="title" color="brand">
            {phoneText({ dialUri })}
          </Text>
          {extension ? (
            <Text variant="subtitle">{t('pharmacy.calling.extension', { digits: extension })}</Text>
          ) : null}
        </Stack>
      </Card>
      {asked.length > 0 && <Heading kind="section">{t('pharmacy.calling.ask')}</Heading>}
      {asked.map((medicine) => (
        <MedicineFacts key={medicine.id} medicine={medicine} />
      ))}
    </Screen>
  );
}

function MedicineFacts({ medicine }: { medicine: Medicine }): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="title">{medicine.identity.name}</Text>
        {medicine.doseText ? <Text variant="subtitle">{medicine.doseText}</Text> : null}
      </Stack>
      {medicine.prescriptionNumber ? (
        <Stack gap="xs">
          <Text color="quiet">{t('pharmacy.calling.prescription')}</Text>
          <Text selectable variant="title">
            {medicine.prescriptionNumber}
          </Text>
        </Stack>
      ) : null}
    </Card>
  );
}
