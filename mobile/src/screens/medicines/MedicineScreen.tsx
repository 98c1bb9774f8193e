import { routineOf, timesKeptToday } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Card, Notice, Screen, Stack, Text, useConfirm } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removeMedicine, selectMedicineRecords } from '../../store/medicines';
import { useIsFirstFrame, useNow } from '../../utils';
import { MedicineLabel } from '../labels/MedicineLabel';
import { CallPharmacyButton } from '../pharmacy/CallPharmacyButton';
import { MedicineGone } from './MedicineGone';
import { StartsTomorrow } from './StartsTomorrow';
import { routineInWords } from './words';

export function MedicineScreen({ route, navigation }: ScreenProps<'Medicine'>): ReactElement {
  const { medicineId, notice } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { medicines, logs } = useAppSelector(selectMedicineRecords);
  const now = useNow();
  const isFirstFrame = useIsFirstFrame();
  const medicine = medicines.find(({ id }) => id === medicineId);
  if (!medicine) return <MedicineGone />;
  const { identity, doseText, schedule, prescriptionNumber } = medicine;
  const { name } = identity;
  const keptToday = timesKeptToday(medicine, logs, now);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('medicines.delete.title', { name }),
      message: t('medicines.delete.message'),
      confirmLabel: t('medicines.delete.confirm'),
      danger: true,
    });
    if (agreed && (await dispatch(removeMedicine(medicineId))))
      navigation.popTo('Medicines', { notice: t('medicines.deleted', { name }) });
  }

  return (
    <Screen title={name}>
      {notice ? <Notice live tone="green" icon="check-circle" message={notice} /> : null}
      <Card>
        <Stack gap="xs">
          <Text color="quiet">{t('medicines.yourDose')}</Text>
          <Text variant="subtitle">{doseText}</Text>
          <Text variant="heading">{routineInWords(routineOf(schedule))}</Text>
          {prescriptionNumber ? (
            <Text color="quiet">{t('medicines.prescription', { number: prescriptionNumber })}</Text>
          ) : null}
        </Stack>
        {keptToday && <StartsTomorrow times={keptToday} />}
        <CallPharmacyButton medicineId={medicineId} />
        <Button
          variant="tinted"
          icon="edit-2"
          label={t('medicines.change')}
          onPress={() => navigation.navigate('MedicineEdit', { medicineId })}
        />
      </Card>
      <MedicineLabel medicineId={medicineId} label={identity.label} />
      {!isFirstFrame && (
        <Button variant="danger" icon="trash-2" label={t('medicines.delete')} onPress={remove} />
      )}
    </Screen>
  );
}
