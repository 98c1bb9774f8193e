import { canUndoFix, finishedFixes, inPlanOrder } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button, Heading, NothingYet, Screen, Text } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes, selectFixOrder, selectPlan } from '../../../store/safety';
import { useNow } from '../../../utils';
import { FinishedFixCard } from '../fix/FinishedFixCard';
import { PlanLinks } from './PlanLinks';
import { PlanList } from './PlanList';
import { PlanTools } from './PlanTools';

/** A sortable list cannot be virtualized, so a long plan is shown a part at a time. */
const PAGE = 10;

export function ActionPlanScreen({ navigation }: ScreenProps<'ActionPlan'>): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const fixes = useAppSelector(selectFixes);
  const order = useAppSelector(selectFixOrder);
  const plan = useAppSelector(selectPlan);
  const now = useNow();
  const [limit, setLimit] = useState(PAGE);
  // A fix finished during this visit keeps its place, so that the list holds still.
  const [seen, setSeen] = useState(() => new Set(plan.map(({ id }) => id)));
  if (plan.some(({ id }) => !seen.has(id))) setSeen(new Set([...seen, ...plan.map(({ id }) => id)]));

  const listed = inPlanOrder(
    fixes.filter((fix) => seen.has(fix.id) && !fix.successorId),
    order,
  );
  const shown = listed.slice(0, limit);
  const hidden = listed.length - shown.length;
  const recent = finishedFixes(fixes.filter((fix) => canUndoFix(fix, now) && !seen.has(fix.id)));
  const intro = plan.length > 0 ? t('safety.plan.intro', { count: plan.length }) : t('safety.plan.allDone');

  return (
    <Screen
      title={t('safety.plan.title')}
      subtitle={listed.length > 0 ? intro : undefined}
      scrollRef={scrollRef}
    >
      {listed.length === 0 ? (
        <NothingYet icon="tool" title={t('safety.plan.empty')} message={t('safety.plan.emptyHint')}>
          <Button icon="search" label={t('safety.plan.check')} onPress={() => navigation.popTo('Rooms')} />
        </NothingYet>
      ) : (
        <>
          <PlanTools canSort={listed.length > 1} />
          <PlanList fixIds={shown.map(({ id }) => id)} scrollRef={scrollRef} onNeedsMore={setLimit} />
        </>
      )}
      {hidden > 0 && (
        <>
          <Text color="quiet" align="center">
            {t('safety.plan.showing', { shown: shown.length, count: listed.length })}
          </Text>
          <Button
            variant="outline"
            icon="chevron-down"
            label={t('safety.plan.more', { count: Math.min(hidden, PAGE) })}
            onPress={() => setLimit(limit + PAGE)}
          />
        </>
      )}
      {recent.length > 0 && <Heading kind="section">{t('safety.plan.recent')}</Heading>}
      {recent.map((fix) => (
        <FinishedFixCard key={fix.id} fix={fix} />
      ))}
      <PlanLinks />
    </Screen>
  );
}
