import type { PostType } from '@home-safety/domain';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Row, RowGroup, Screen } from '../../components';
import { isLocationRefused } from '../../device/location';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { POST_ICONS } from './PostBody';

const ALWAYS_OFFERED: PostType[] = ['checkin', 'photo', 'safety_summary'];

export function ShareScreen({ navigation }: ScreenProps<'Share'>): ReactElement {
  const [mayLocate, setMayLocate] = useState(false);
  useFocusEffect(useCallback(() => void isLocationRefused().then((refused) => setMayLocate(!refused)), []));
  const types: PostType[] = mayLocate ? [...ALWAYS_OFFERED, 'location'] : ALWAYS_OFFERED;

  return (
    <Screen title={t('share.title')} subtitle={t('share.promise')}>
      <RowGroup>
        {types.map((type) => (
          <Row
            key={type}
            icon={POST_ICONS[type]}
            title={t(`post.type.${type}`)}
            detail={t(`share.about.${type}`)}
            onPress={() => navigation.navigate('ShareDraft', { type })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
