import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { Screen } from '../../../components';
import { t } from '../../../i18n';
import { PlanBody } from './PlanBody';
import { PlanLinks } from './PlanLinks';

// It reads nothing from the store, so that a tap never draws the animated scroll view again.
export function ActionPlanScreen(): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Screen title={t('safety.plan.title')} scrollRef={scrollRef}>
      <PlanBody scrollRef={scrollRef} />
      <PlanLinks />
    </Screen>
  );
}
