import { finishedFixes } from '@home-safety/domain';
import { type ReactElement, useMemo } from 'react';
import { ListScreen, NothingYet } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes } from '../../../store/safety';
import { FinishedFixCard } from './FinishedFixCard';

export function FinishedFixesScreen(): ReactElement {
  const fixes = useAppSelector(selectFixes);
  const finished = useMemo(() => finishedFixes(fixes), [fixes]);
  return (
    <ListScreen
      title={t('safety.finished.title')}
      subtitle={t('safety.finished.intro')}
      items={finished}
      keyOf={(fix) => fix.id}
      renderItem={(fix) => <FinishedFixCard fix={fix} />}
      empty={
        <NothingYet
          icon="check-circle"
          title={t('safety.finished.empty')}
          message={t('safety.finished.emptyHint')}
        />
      }
    />
  );
}
