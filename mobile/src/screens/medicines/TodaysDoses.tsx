import { type Dose, doseTimingOf, type DoseTiming } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Heading, RowGroup, Text } from '../../components';
import { t } from '../../i18n';
import { DoseGroups } from './DoseGroups';
import { DoseRow } from './DoseRow';

/** What is due comes first. A dose's place depends on the clock alone, so marking one moves nothing. */
export function TodaysDoses({ doses, now }: { doses: readonly Dose[]; now: number }): ReactElement {
  const withTiming = (timing: DoseTiming): Dose[] =>
    doses.filter((dose) => doseTimingOf(dose, now) === timing);
  const later = withTiming('later');
  if (doses.length === 0) return <Text color="quiet">{t('medicines.noneToday')}</Text>;
  return (
    <>
      <DoseGroups doses={[...withTiming('due'), ...withTiming('overdue')]} now={now} />
      {later.length > 0 && (
        <>
          <Heading kind="section">{t('medicines.later')}</Heading>
          <RowGroup>
            {later.map((dose) => (
              <DoseRow key={dose.id} dose={dose} now={now} upcoming />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
