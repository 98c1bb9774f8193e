import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tile } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnfinishedCheck, selectPlan } from '../../store/safety';

export function HomeSafetyTile(): ReactElement {
  const navigation = useNavigation();
  const hasUnfinished = useAppSelector(selectHasUnfinishedCheck);
  return (
    <Tile
      icon="search"
      title={t('safety.rooms.title')}
      detail={t(hasUnfinished ? 'safety.rooms.continue' : 'safety.rooms.pick')}
      onPress={() => navigation.navigate('Rooms')}
    />
  );
}

export function HomePlanTile(): ReactElement {
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectPlan(state).length);
  return (
    <Tile
      icon="tool"
      tone="amber"
      title={t('safety.plan.title')}
      detail={t('safety.openFixes', { count })}
      onPress={() => navigation.navigate('ActionPlan')}
    />
  );
}
