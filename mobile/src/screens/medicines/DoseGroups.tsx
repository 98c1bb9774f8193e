import { dayOf, type Dose, doseTimingOf } from '@home-safety/domain';
import { Fragment, type ReactElement } from 'react';
import { Heading, Text } from '../../components';
import { t } from '../../i18n';
import { clockTime, dayInWords } from '../../utils';
import { CallPharmacyButton } from '../pharmacy/CallPharmacyButton';
import { DoseCard } from './DoseCard';
import { both } from './words';

const TIMING_WORDS = {
  due: 'medicines.dueNow',
  overdue: 'medicines.earlier',
  later: 'medicines.later',
} as const;

function headingOf(dose: Dose, now: number): string {
  const today = dayOf(now);
  const when = dose.day === today ? t(TIMING_WORDS[doseTimingOf(dose, now)]) : dayInWords(dose.day, today);
  return both(when, clockTime(dose.dueAt));
}

/** Cards under a heading for each time, in the order given. */
export function DoseGroups({ doses, now }: { doses: readonly Dose[]; now: number }): ReactElement {
  const firsts = doses.filter((dose, index) => dose.dueAt !== doses[index - 1]?.dueAt);
  return (
    <>
      {firsts.map((first) => {
        const group = doses.filter(({ dueAt }) => dueAt === first.dueAt);
        const missed = group.find((dose) => dose.answer !== 'taken' && doseTimingOf(dose, now) === 'overdue');
        return (
          <Fragment key={first.dueAt}>
            <Heading kind="section">{headingOf(first, now)}</Heading>
            {group.map((dose) => (
              <DoseCard key={dose.id} dose={dose} now={now} />
            ))}
            {missed && (
              <>
                <Text color="quiet">{t('medicines.unsure')}</Text>
                <CallPharmacyButton medicineId={missed.medicineId} />
              </>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
