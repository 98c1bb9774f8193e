import { allRooms, roomKind } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Row, RowGroup, Screen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useRecords } from '../../../store/records';
import { ROOM_ICONS, roomName } from '../roomWords';

export function RoomNamesScreen({ navigation }: ScreenProps<'RoomNames'>): ReactElement {
  const rooms = allRooms(useRecords(roomKind)).filter((room) => room.type !== 'whole_home');
  return (
    <Screen title={t('safety.rooms.change')}>
      <RowGroup>
        {rooms.map((room) => (
          <Row
            key={room.id}
            icon={room.hidden ? 'eye-off' : ROOM_ICONS[room.type]}
            tone={room.hidden ? 'neutral' : 'brand'}
            title={roomName(room)}
            detail={room.hidden ? t('safety.rooms.hidden') : undefined}
            onPress={() => navigation.navigate('RoomForm', { roomId: room.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
