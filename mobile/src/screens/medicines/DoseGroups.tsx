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

function headingOf({ day, dueAt }: Dose, group: Dose[], now: number): string {
  const today = dayOf(now);
  // "Due now" over doses that are all marked could bring a second one.
  const open = day === today ? group.find((dose) => !dose.answer) : undefined;
  return both(open ? t(TIMING_WORDS[doseTimingOf(open, now)]) : dayInWords(day, today), clockTime(dueAt));
}

/** Long past and not known to be taken: the pharmacy's number belongs beside it. */
export function mayBeMissed(dose: Dose, now: number): boolean {
  return dose.answer !== 'taken' && doseTimingOf(dose, now) === 'overdue';
}

/** Cards under a heading for each time, in the order given. */
export function DoseGroups({ doses, now }: { doses: readonly Dose[]; now: number }): ReactElement {
  const firsts = doses.filter((dose, index) => dose.dueAt !== doses[index - 1]?.dueAt);
  return (
    <>
      {firsts.map((first) => {
        const group = doses.filter(({ dueAt }) => dueAt === first.dueAt);
        const missed = group.find((dose) => mayBeMissed(dose, now));
        return (
          <Fragment key={first.dueAt}>
            <Heading kind="section">{headingOf(first, group, now)}</Heading>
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
