import { roomToCheckNext } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Heading, Row, RowGroup, Screen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useRoomOverviews } from '../../../store/safety';
import { useNow } from '../../../utils';
import { Reading } from '../Reading';
import { NextRoomCard } from './NextRoomCard';
import { RoomRow } from './RoomRow';

export function RoomsScreen({ navigation }: ScreenProps<'Rooms'>): ReactElement {
  const overviews = useRoomOverviews();
  const now = useNow();
  if (!overviews) return <Reading title={t('safety.rooms.title')} />;

  const listed = overviews.filter(({ room }) => !room.hidden);
  const next = roomToCheckNext(overviews, now);
  const unsure = overviews.flatMap((overview) => overview.unsure).length;
  const open = (roomId: string): void => navigation.navigate('RoomCheck', { roomId });

  return (
    <Screen title={t('safety.rooms.title')} subtitle={t('safety.rooms.intro')}>
      {next && <NextRoomCard next={next} onOpen={open} />}
      {unsure > 0 && (
        <RowGroup>
          <Row
            icon="eye"
            tone="amber"
            title={t('safety.look.title')}
            detail={t('safety.look.count', { count: unsure })}
            onPress={() => navigation.navigate('SecondLook')}
          />
        </RowGroup>
      )}
      <Heading kind="section">{t('safety.rooms.pick')}</Heading>
      <RowGroup>
        {listed.map((overview) => (
          <RoomRow key={overview.room.id} overview={overview} onOpen={open} />
        ))}
        <Row icon="plus" title={t('safety.rooms.add')} onPress={() => navigation.navigate('RoomForm')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trending-down"
          title={t('safety.history.title')}
          onPress={() => navigation.navigate('SafetyHistory')}
        />
        <Row
          icon="edit-2"
          title={t('safety.rooms.change')}
          onPress={() => navigation.navigate('RoomNames')}
        />
      </RowGroup>
    </Screen>
  );
}
