import { activePeople } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { t } from '../../i18n';
import { type CircleView, viewCircle } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';
import { useEmergencyNumber } from '../account/Emergency';

export function NotForEmergencies(): ReactElement {
  const number = useEmergencyNumber();
  return <Notice tone="neutral" icon="info" message={t('help.notForEmergencies', { number })} />;
}

export function hasNobody(circle: CircleView): boolean {
  return circle.isMine && circle.loadedAt !== null && activePeople(circle.people).length === 0;
}

/** Tells a member that a request would reach nobody yet, and offers the way on. */
export function NobodyYet({ circle }: { circle: CircleView }): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  if (!hasNobody(circle)) return null;
  const invite = (): void => {
    dispatch(viewCircle(circle.id));
    navigation.navigate('CircleInvite');
  };
  return (
    <Notice
      tone="amber"
      message={t('help.nobody')}
      actions={[{ label: t('help.nobody.invite'), icon: 'user-plus', onPress: invite }]}
    />
  );
}
