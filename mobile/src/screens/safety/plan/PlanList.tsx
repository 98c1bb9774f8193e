import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useScrollOffset } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../../components';
import { t } from '../../../i18n';
import { useAppStore } from '../../../store/hooks';
import { placeFix, selectPlan, selectPriority, shiftFix } from '../../../store/safety';
import { announce } from '../../../utils';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  /** Open fixes, and those finished during this visit. */
  fixIds: string[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Up or Down is about to move this card past the page's edge. */
  onLeavesPage: (fixId: string) => void;
}

function SortablePlan({ fixIds, scrollRef, onLeavesPage }: PlanListProps): ReactElement {
  const store = useAppStore();
  const gap = useTheme().space.md;
  const offset = useScrollOffset(scrollRef);
  const [heights] = useState(() => new Map<string, number>());
  const [attempt, setAttempt] = useState(0);
  const shownIds = useRef(fixIds);
  useEffect(() => {
    shownIds.current = fixIds;
  });

  const announcePlace = useCallback(
    (fixId: string) => {
      const state = store.getState();
      announce(
        t('safety.plan.moved', { priority: selectPriority(state, fixId), count: selectPlan(state).length }),
      );
    },
    [store],
  );

  // The screen follows the card, so that the same button is under the finger for the next press.
  const shift = useCallback(
    async (fixId: string, places: 1 | -1) => {
      const ids = shownIds.current;
      const neighbor = selectPlan(store.getState())[selectPriority(store.getState(), fixId) - 1 + places];
      if (!neighbor) return;
      const [from, to] = [ids.indexOf(fixId), ids.indexOf(neighbor.id)];
      if (to < 0) onLeavesPage(fixId);
      if (!(await store.dispatch(shiftFix(fixId, places)))) return;
      announcePlace(fixId);
      // At the page's edge the card stays where it is, and the page slides.
      if (to < 0) return;
      const passed = ids.slice(Math.min(from, to), Math.max(from, to) + 1).filter((id) => id !== fixId);
      const distance = passed.reduce((sum, id) => sum + (heights.get(id) ?? 0) + gap, 0);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset.get() + places * distance) });
    },
    [announcePlace, gap, heights, offset, onLeavesPage, scrollRef, store],
  );

  const drop = async ({
    key,
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<string>): Promise<void> => {
    if (fromIndex === toIndex) return;
    const priorityOf = (id: string): number => selectPriority(store.getState(), id);
    const openIds = data.filter((id) => priorityOf(id) > 0);
    const firstOnPage = Math.min(...openIds.map(priorityOf));
    if (await store.dispatch(placeFix(key, firstOnPage + openIds.indexOf(key)))) announcePlace(key);
    // The grid keeps its own order after a drop, so it starts over when that order was not stored.
    else setAttempt(attempt + 1);
  };

  const renderItem = useCallback(
    ({ item }: { item: string }) => <PlanCard fixId={item} heights={heights} onShift={shift} />,
    [heights, shift],
  );

  return (
    <Sortable.Grid
      key={attempt}
      data={fixIds}
      renderItem={renderItem}
      rowGap={gap}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onDragEnd={(params) => void drop(params)}
    />
  );
}

/** Finishing a fix leaves the ids as they were, so the grid is not drawn again. The other props never change. */
export const PlanList = memo(SortablePlan, (before, after) => shallowEqual(before.fixIds, after.fixIds));
