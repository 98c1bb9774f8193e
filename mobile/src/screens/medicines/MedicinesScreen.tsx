import { dayOf, dosesAround, routineOf } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Button, Heading, NothingYet, Notice, Row, RowGroup, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useLabelsReadAhead } from '../../store/labels';
import { selectMedicineRecords, selectMedicines } from '../../store/medicines';
import { useIsFirstFrame, useNow } from '../../utils';
import { AdviceDisclaimer } from '../labels/AdviceDisclaimer';
import { CallPharmacyButton } from '../pharmacy/CallPharmacyButton';
import { ReminderProof } from './ReminderProof';
import { ReminderWarnings } from './ReminderWarnings';
import { TodaysDoses } from './TodaysDoses';
import { routineInWords } from './words';

const DOSES_IN_VIEW = 4;

export function MedicinesScreen({ route }: ScreenProps<'Medicines'>): ReactElement {
  useLabelsReadAhead();
  const records = useAppSelector(selectMedicineRecords);
  const now = useNow();
  const isFirstFrame = useIsFirstFrame();
  const doses = dosesAround(records, now);
  const todays = doses.filter(({ day }) => day === dayOf(now));
  const taken = todays.filter(({ answer }) => answer === 'taken').length;
  const notice = route.params?.notice;
  const hasMedicines = records.medicines.length > 0;

  return (
    <Screen
      title={t('medicines.title')}
      subtitle={todays.length > 0 ? t('medicines.tally', { taken, count: todays.length }) : undefined}
    >
      {notice ? <Notice live tone="green" icon="check-circle" message={notice} /> : null}
      <ReminderWarnings />
      {hasMedicines && <CallPharmacyButton />}
      {(hasMedicines || doses.length > 0) && <TodaysDoses doses={doses} now={now} />}
      {!(isFirstFrame && doses.length > DOSES_IN_VIEW) && <WholeList hasLog={records.logs.length > 0} />}
    </Screen>
  );
}

/** Memoized, so that marking a dose does not draw it again. */
const WholeList = memo(function WholeList({ hasLog }: { hasLog: boolean }): ReactElement {
  const navigation = useNavigation();
  const medicines = useAppSelector(selectMedicines);
  const add = (
    <Button label={t('medicines.add')} icon="plus" onPress={() => navigation.navigate('MedicineEdit')} />
  );
  const history = (
    <Row
      icon="calendar"
      title={t('medicines.history.title')}
      onPress={() => navigation.navigate('DoseHistory')}
    />
  );

  if (medicines.length === 0) {
    return (
      <>
        <NothingYet
          icon="file-text"
          title={t('medicines.empty.title')}
          message={t('medicines.empty.message')}
        >
          {add}
        </NothingYet>
        <CallPharmacyButton />
        {hasLog && <RowGroup>{history}</RowGroup>}
      </>
    );
  }
  return (
    <>
      <Heading kind="section">{t('medicines.all')}</Heading>
      <RowGroup>
        {medicines.map(({ id, identity, doseText, schedule }) => (
          <Row
            key={id}
            icon="file-text"
            title={identity.name}
            detail={`${doseText}\n${routineInWords(routineOf(schedule))}`}
            onPress={() => navigation.navigate('Medicine', { medicineId: id })}
          />
        ))}
      </RowGroup>
      {add}
      <RowGroup>
        <Row
          icon="clipboard"
          title={t('medicines.list.show')}
          onPress={() => navigation.navigate('MyList')}
        />
        {history}
        <Row icon="phone" title={t('pharmacy.title')} onPress={() => navigation.navigate('Pharmacies')} />
      </RowGroup>
      <ReminderProof />
      <AdviceDisclaimer />
    </>
  );
});
