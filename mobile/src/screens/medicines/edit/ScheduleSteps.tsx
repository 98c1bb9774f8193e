import { type ClockTime, EVERY_WEEKDAY, HOW_OFTEN, MAX_TIMES_A_DAY } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Choices, MultiChoices } from '../../../components';
import { t } from '../../../i18n';
import { clockTime } from '../../../utils';
import { weekdayWord } from '../words';
import type { StepProps } from './steps';

const USUAL_TIMES: readonly ClockTime[] = [
  '07:00',
  '08:00',
  '09:00',
  '12:00',
  '14:00',
  '18:00',
  '20:00',
  '22:00',
];

export function HowOftenStep({ draft, change, error }: StepProps): ReactElement {
  return (
    <Choices
      stacked
      label={t('medicines.edit.howOften')}
      options={HOW_OFTEN.map((value) => ({ value, label: t(`medicines.edit.howOften.${value}`) }))}
      value={draft.howOften}
      error={error}
      onChange={(howOften) => change({ howOften })}
    />
  );
}

export function WeekdaysStep({ draft, change, error }: StepProps): ReactElement {
  return (
    <MultiChoices
      stacked
      label={t('medicines.edit.weekdays')}
      options={EVERY_WEEKDAY.map((value) => ({ value, label: weekdayWord(value) }))}
      values={draft.weekdays}
      error={error}
      onChange={(weekdays) => change({ weekdays })}
    />
  );
}

export function TimesStep({
  draft,
  change,
  error,
  onOther,
}: StepProps & { onOther: () => void }): ReactElement {
  // A time of the member's own stays on offer when unticked, so that the others hold still.
  const [offered] = useState(() => [...new Set([...USUAL_TIMES, ...draft.times])].sort());
  return (
    <>
      <MultiChoices
        label={t('medicines.edit.times')}
        hint={t('medicines.edit.times.hint', { count: MAX_TIMES_A_DAY })}
        options={offered.map((value) => ({ value, label: clockTime(value) }))}
        values={draft.times}
        error={error}
        onChange={(times) => change({ times })}
      />
      <Button variant="tinted" icon="plus" label={t('medicines.edit.otherTime')} onPress={onOther} />
    </>
  );
}
