import { type ReactElement, useState } from 'react';
import { Card, Choices, NothingYet, Screen } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectPlan } from '../../../store/safety';
import { selectUser } from '../../../store/session/selectors';
import { useToday } from '../../../utils';
import { PrintoutButtons } from '../../shared/printouts';
import { useRoomNamer } from '../roomWords';
import { planPrintout } from './planPrintout';

const ARRANGEMENTS = [
  { value: false, label: t('safety.print.byOrder') },
  { value: true, label: t('safety.print.byRoom') },
];

export function PrintPlanScreen(): ReactElement {
  const plan = useAppSelector(selectPlan);
  const owner = useAppSelector(selectUser)?.displayName ?? '';
  const nameOf = useRoomNamer();
  const today = useToday();
  const [byRoom, setByRoom] = useState(false);
  if (plan.length === 0) {
    return (
      <Screen title={t('safety.print.title')}>
        <NothingYet icon="printer" title={t('safety.plan.empty')} message={t('safety.plan.emptyHint')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('safety.print.title')} subtitle={t('safety.print.intro', { count: plan.length })}>
      <Card>
        <Choices
          stacked
          label={t('safety.print.arrange')}
          options={ARRANGEMENTS}
          value={byRoom}
          onChange={setByRoom}
        />
      </Card>
      <PrintoutButtons printout={() => planPrintout({ plan, nameOf, byRoom, owner, today })} />
    </Screen>
  );
}
