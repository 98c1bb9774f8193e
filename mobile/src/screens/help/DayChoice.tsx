import { type Day, daysBetween, shiftDay, startOf } from '@home-safety/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { Button, Choices, Pair, Stack } from '../../components';
import { t } from '../../i18n';
import { dayInWords, useToday } from '../../utils';

const DAYS_A_PAGE = 7;
const NO_DAY = 'none';

interface DayChoiceProps {
  label: string;
  hint?: string;
  value: Day | null;
  onChange: (day: Day | null) => unknown;
}

/** A week of large buttons at a time, since a calendar's days are too small to hit with a tremor. */
export function DayChoice({ value, onChange, ...words }: DayChoiceProps): ReactElement {
  const today = useToday();
  const [page, setPage] = useState(Math.max(0, Math.floor(daysBetween(today, value ?? today) / DAYS_A_PAGE)));
  const days = Array.from({ length: DAYS_A_PAGE }, (_, index) => {
    const ahead = page * DAYS_A_PAGE + index;
    const day = shiftDay(today, ahead);
    return {
      value: day,
      label: ahead < 2 ? dayInWords(day, today) : format(startOf(day), 'EEEE, MMM\u00a0d'),
    };
  });
  return (
    <Stack>
      <Choices
        {...words}
        stacked
        options={[{ value: NO_DAY, label: t('help.day.none') }, ...days]}
        value={value ?? NO_DAY}
        onChange={(day) => onChange(day === NO_DAY ? null : day)}
      />
      <Pair>
        <Button
          variant="tinted"
          label={t('help.day.earlier')}
          disabled={page === 0}
          onPress={() => setPage(page - 1)}
        />
        <Button variant="tinted" label={t('help.day.later')} onPress={() => setPage(page + 1)} />
      </Pair>
    </Stack>
  );
}
