import { canUndoFix, finishedFixes, inPlanOrder } from '@home-safety/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { Button, Heading, NothingYet, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes, selectFixOrder, selectPlan } from '../../../store/safety';
import { useNow } from '../../../utils';
import { FinishedFixCard } from '../fix/FinishedFixCard';
import { PlanList } from './PlanList';
import { PlanTools } from './PlanTools';

/** A sortable list cannot be virtualized, and slows with each card, so a long plan is shown a page at a time. */
const PAGE = 10;

/** The page slides just far enough to keep a moved card on it. */
function pageStart(listed: readonly string[], start: number, followed: string | undefined): number {
  const place = followed === undefined ? -1 : listed.indexOf(followed);
  if (place >= 0) return Math.min(place, Math.max(start, place - PAGE + 1));
  return start < listed.length ? start : 0;
}

export function PlanBody({ scrollRef }: { scrollRef: AnimatedRef<Animated.ScrollView> }): ReactElement {
  const navigation = useNavigation();
  const fixes = useAppSelector(selectFixes);
  const order = useAppSelector(selectFixOrder);
  const plan = useAppSelector(selectPlan);
  const now = useNow();
  const [wantedStart, setStart] = useState(0);
  /** The card that Up or Down took past the page's edge. */
  const [followed, setFollowed] = useState<string>();
  // A fix finished during this visit keeps its place, so that the list holds still.
  const [seen, setSeen] = useState(() => new Set(plan.map(({ id }) => id)));
  if (plan.some(({ id }) => !seen.has(id))) setSeen(new Set([...seen, ...plan.map(({ id }) => id)]));

  const latest = fixes.filter((fix) => !fix.successorId);
  const listed = inPlanOrder(
    latest.filter((fix) => seen.has(fix.id)),
    order,
  ).map(({ id }) => id);
  const recent = finishedFixes(latest.filter((fix) => !seen.has(fix.id) && canUndoFix(fix, now)));
  const start = pageStart(listed, wantedStart, followed);
  if (start !== wantedStart) setStart(start);
  const later = listed.length - start - PAGE;
  const intro = start === 0 ? 'safety.plan.intro' : 'safety.plan.furtherDown';

  const turnTo = (next: number): void => {
    setFollowed(undefined);
    setStart(next);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <>
      {listed.length === 0 ? (
        <NothingYet icon="tool" title={t('safety.plan.empty')} message={t('safety.plan.emptyHint')}>
          <Button
            icon="search"
            label={t('safety.plan.check')}
            onPress={() => navigation.dispatch(StackActions.popTo('Rooms'))}
          />
        </NothingYet>
      ) : (
        <>
          <Text color="quiet">
            {plan.length > 0 ? t(intro, { count: plan.length }) : t('safety.plan.allDone')}
          </Text>
          <PlanTools canSort={listed.length > 1} onReorder={() => turnTo(0)} />
          {start > 0 && (
            <Button
              variant="outline"
              icon="chevron-up"
              label={t('safety.plan.earlier', { count: Math.min(start, PAGE) })}
              onPress={() => turnTo(Math.max(0, start - PAGE))}
            />
          )}
          <PlanList
            fixIds={listed.slice(start, start + PAGE)}
            scrollRef={scrollRef}
            onLeavesPage={setFollowed}
          />
        </>
      )}
      {later > 0 && (
        <Button
          variant="outline"
          icon="chevron-down"
          label={t('safety.plan.later', { count: Math.min(later, PAGE) })}
          onPress={() => turnTo(start + PAGE)}
        />
      )}
      {recent.length > 0 && <Heading kind="section">{t('safety.plan.recent')}</Heading>}
      {recent.map((fix) => (
        <FinishedFixCard key={fix.id} fix={fix} />
      ))}
    </>
  );
}
