import { type LabelRef, medicineKind } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setMedicineLabel } from '../../store/labels';
import { useRecord } from '../../store/records';
import { LabelFinder } from './LabelFinder';

export function FindLabelScreen({ navigation, route }: ScreenProps<'FindLabel'>): ReactElement {
  const { medicineId } = route.params;
  const dispatch = useAppDispatch();
  const name = useRecord(medicineKind, medicineId)?.identity.name;
  if (name === undefined) return <Screen title={t('labels.find')} subtitle={t('labels.find.gone')} />;

  const finish = async (label: LabelRef | null): Promise<void> => {
    if (!label || (await dispatch(setMedicineLabel(medicineId, { name, label })))) navigation.goBack();
  };
  return (
    <Screen above={name} title={t('labels.find')}>
      <LabelFinder name={name} onDone={finish} />
    </Screen>
  );
}
