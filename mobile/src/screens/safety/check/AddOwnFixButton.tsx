import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { t } from '../../../i18n';

/** For something the member noticed that no question asked about. */
export function AddOwnFixButton({ roomId }: { roomId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="plus"
      label={t('safety.own.add')}
      onPress={() => navigation.navigate('OwnFix', { roomId })}
    />
  );
}
