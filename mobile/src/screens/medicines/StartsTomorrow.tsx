import type { ClockTime } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { t } from '../../i18n';
import { timesInWords } from './words';

/** `times` are the ones that today keeps. */
export function StartsTomorrow({ times }: { times: readonly ClockTime[] }): ReactElement {
  const title = t('medicines.startsTomorrow');
  const words =
    times.length > 0
      ? { title, message: t('medicines.todayKeeps', { times: timesInWords(times) }) }
      : { message: title };
  return <Notice tone="amber" icon="calendar" {...words} />;
}
