import { completedChecks, fixTotals } from '@home-safety/domain';
import { type ReactElement, useMemo } from 'react';
import { Button, Heading, ListScreen, NothingYet } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes, useAllChecks } from '../../../store/safety';
import { Reading } from '../Reading';
import { CheckRow } from './CheckRow';
import { OpenFixesChart } from './OpenFixesChart';

export function SafetyHistoryScreen({ navigation }: ScreenProps<'SafetyHistory'>): ReactElement {
  const checks = useAllChecks();
  const fixes = useAppSelector(selectFixes);
  const completed = useMemo(() => checks && completedChecks(checks), [checks]);
  if (!completed) return <Reading title={t('safety.history.title')} />;

  const { open, done } = fixTotals(fixes);
  const progress =
    open + done > 0
      ? t('safety.history.progress', { done, count: open + done })
      : t('safety.history.noFixes');
  return (
    <ListScreen
      title={t('safety.history.title')}
      subtitle={completed.length + fixes.length > 0 ? progress : undefined}
      items={completed}
      keyOf={(check) => check.id}
      renderItem={(check) => <CheckRow check={check} />}
      empty={
        <NothingYet icon="search" title={t('safety.history.empty')} message={t('safety.history.emptyHint')}>
          <Button label={t('safety.plan.check')} onPress={() => navigation.popTo('Rooms')} />
        </NothingYet>
      }
    >
      {fixes.length > 0 && <OpenFixesChart fixes={fixes} />}
      {completed.length > 0 && <Heading kind="section">{t('safety.history.checks')}</Heading>}
    </ListScreen>
  );
}
