import { dayOf, DOSE_HISTORY_DAYS, dosesOn, doseStateOf, lastDays } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Heading, ListScreen, NothingYet, RowGroup, Stack } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectMedicineRecords } from '../../store/medicines';
import { dayInWords, useNow } from '../../utils';
import { DoseRow } from './DoseRow';
import { both } from './words';

export function DoseHistoryScreen(): ReactElement {
  const records = useAppSelector(selectMedicineRecords);
  const now = useNow();
  const today = dayOf(now);
  const days = lastDays(today, DOSE_HISTORY_DAYS)
    .reverse()
    .map((day) => ({
      day,
      doses: dosesOn(records, day).filter((dose) => doseStateOf(dose, now) !== 'later'),
    }))
    .filter(({ doses }) => doses.length > 0);

  return (
    <ListScreen
      title={t('medicines.history.title')}
      subtitle={days.length > 0 ? t('medicines.history.hint') : undefined}
      items={days}
      itemsInView={2}
      keyOf={({ day }) => day}
      empty={<NothingYet icon="calendar" title={t('medicines.history.empty')} />}
      renderItem={({ day, doses }) => {
        const taken = doses.filter(({ answer }) => answer === 'taken').length;
        return (
          <Stack>
            <Heading kind="section">
              {both(dayInWords(day, today), t('medicines.history.tally', { taken, count: doses.length }))}
            </Heading>
            <RowGroup>
              {doses.map((dose) => (
                <DoseRow key={dose.id} dose={dose} now={now} />
              ))}
            </RowGroup>
          </Stack>
        );
      }}
    />
  );
}
