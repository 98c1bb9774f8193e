import { dayOf } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Pair, Row, RowGroup, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasOwnPlan, selectUser } from '../../store/session/selectors';
import { firstName, longDay, useNow } from '../../utils';
import { Emergency } from '../account/Emergency';
import { HomeCircleStrip, HomeFeedRow } from '../circle/home';
import { HelperHome, HomeHelpTile, HomeSwitcher, useViewsOwnHome } from '../help/home';
import { HomeMedicinesTile } from '../medicines/home';
import { HomeCallPharmacy } from '../pharmacy/home';
import { HomePlanTile, HomeSafetyTile } from '../safety/home';
import { HomeScore, HomeTrendsRow } from '../wellness/home';
import { SyncStatus } from './SyncStatus';

function greeting(now: number, name: string): string {
  const hour = new Date(now).getHours();
  return t(hour < 12 ? 'home.morning' : hour < 17 ? 'home.afternoon' : 'home.evening', { name });
}

function MemberHome(): ReactElement {
  return (
    <>
      <HomeScore />
      <Pair>
        <HomeSafetyTile />
        <HomePlanTile />
      </Pair>
      <Pair>
        <HomeMedicinesTile />
        <HomeHelpTile />
      </Pair>
      <HomeCallPharmacy />
      <HomeCircleStrip />
    </>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const now = useNow();
  const user = useAppSelector(selectUser);
  const isMember = useAppSelector(selectHasOwnPlan);
  const isOwnHome = useViewsOwnHome() && isMember;
  return (
    <Screen
      onBack={null}
      above={longDay(dayOf(now))}
      title={greeting(now, firstName(user?.displayName ?? ''))}
      pinned={<Emergency />}
    >
      <HomeSwitcher />
      {isOwnHome ? <MemberHome /> : <HelperHome />}
      <RowGroup>
        {isOwnHome && <HomeFeedRow />}
        {isOwnHome && <HomeTrendsRow />}
        <Row icon="settings" title={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
      <SyncStatus />
    </Screen>
  );
}
