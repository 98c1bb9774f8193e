import { type MedicineDraft, pharmacyFor, previewMedicine, routineOfDraft } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Row, RowGroup, Stack, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMedicineRecords } from '../../../store/medicines';
import { usePharmacies } from '../../../store/pharmacy';
import { useNow, whenInWords } from '../../../utils';
import { AdviceDisclaimer } from '../../labels/AdviceDisclaimer';
import { StartsTomorrow } from '../StartsTomorrow';
import { both, routineInWords, timesInWords, weekdayWord } from '../words';
import type { Step } from './steps';

interface ReviewProps {
  id: string;
  draft: MedicineDraft;
  onChange: (step: Step) => void;
}

/** Reads the schedule back in words, with what saving it will do. */
export function ReviewStep({ id, draft, onChange }: ReviewProps): ReactElement {
  const records = useAppSelector(selectMedicineRecords);
  const pharmacy = pharmacyFor(usePharmacies(), draft.pharmacyId);
  const now = useNow();
  const routine = routineOfDraft(draft);
  const { next, keptToday } = previewMedicine(records, { id, draft }, now);
  const pharmacyName = pharmacy?.name ?? t('medicines.edit.review.noPharmacy');
  const part = (step: Step, title: string, detail: string | undefined): ReactElement => (
    <Row key={step} title={title} detail={detail} onPress={() => onChange(step)} />
  );

  return (
    <>
      <Card>
        <Stack gap="xs">
          <Heading variant="subtitle">{draft.name}</Heading>
          <Text variant="heading">{draft.doseText}</Text>
          <Text variant="heading" color="brand">
            {routineInWords(routine)}
          </Text>
        </Stack>
        {next && <Text>{t('medicines.edit.review.next', { when: whenInWords(next.dueAt, now) })}</Text>}
        {draft.label && (
          <Text color="quiet">{t('medicines.edit.review.label', { product: draft.label.product })}</Text>
        )}
        {keptToday && <StartsTomorrow times={keptToday} />}
      </Card>
      <Heading kind="section">{t('medicines.edit.review.changeHeading')}</Heading>
      <RowGroup>
        {part('name', t('medicines.edit.review.name'), draft.name)}
        {part('dose', t('medicines.edit.dose'), draft.doseText)}
        {draft.howOften &&
          part(
            'howOften',
            t('medicines.edit.review.howOften'),
            t(`medicines.edit.howOften.${draft.howOften}`),
          )}
        {draft.howOften === 'someDays' &&
          part('weekdays', t('medicines.edit.weekdays'), routine.weekdays.map(weekdayWord).join(', '))}
        {routine.times.length > 0 && part('times', t('medicines.edit.times'), timesInWords(routine.times))}
        {part(
          'pharmacy',
          t('medicines.edit.review.pharmacy'),
          draft.prescriptionNumber.trim() ? both(pharmacyName, draft.prescriptionNumber) : pharmacyName,
        )}
      </RowGroup>
      <AdviceDisclaimer />
    </>
  );
}
