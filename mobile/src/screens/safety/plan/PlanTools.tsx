import { sameValue, suggestedOrder } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Notice, Pair } from '../../../components';
import { t } from '../../../i18n';
import { useAppStore } from '../../../store/hooks';
import { saveFixOrder, selectPlan } from '../../../store/safety';

interface PlanToolsProps {
  canSort: boolean;
  onReorder: () => void;
}

export function PlanTools({ canSort, onReorder }: PlanToolsProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const [before, setBefore] = useState<readonly string[] | 'same'>();

  const suggest = async (): Promise<void> => {
    onReorder();
    const plan = selectPlan(store.getState());
    const [own, suggested] = [plan.map(({ id }) => id), suggestedOrder(plan)];
    if (sameValue(own, suggested)) setBefore(before ?? 'same');
    else if (await store.dispatch(saveFixOrder(suggested))) setBefore(own);
  };
  const undo = async (own: readonly string[]): Promise<void> => {
    onReorder();
    if (await store.dispatch(saveFixOrder(own))) setBefore(undefined);
  };

  return (
    <>
      <Pair>
        {canSort && <Button variant="tinted" label={t('safety.plan.suggest')} onPress={suggest} />}
        <Button
          variant="tinted"
          label={t('safety.print.title')}
          onPress={() => navigation.navigate('PrintPlan')}
        />
      </Pair>
      {before === 'same' && <Notice live message={t('safety.plan.alreadySuggested')} />}
      {before && before !== 'same' && (
        <Notice
          live
          message={t('safety.plan.suggested')}
          actions={[
            {
              label: t('common.undo'),
              name: t('safety.plan.suggestUndo'),
              icon: 'rotate-ccw',
              onPress: () => undo(before),
            },
          ]}
        />
      )}
    </>
  );
}
