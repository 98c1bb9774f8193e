import { type Room, roomById, roomKind, type RoomType } from '@home-safety/domain';
import { useCallback } from 'react';
import type { IconName } from '../../components';
import { t } from '../../i18n';
import { useRecords } from '../../store/records';

export const ROOM_ICONS: Record<RoomType, IconName> = {
  bathroom: 'droplet',
  bedroom: 'moon',
  kitchen: 'coffee',
  living_room: 'tv',
  stairs_hall: 'bar-chart',
  entry: 'key',
  other: 'box',
  whole_home: 'home',
};

export function roomName(room: Room): string {
  return room.label ?? t(`safety.room.${room.type}`);
}

export type RoomNamer = (roomId: string | null) => string;

export function useRoomNamer(): RoomNamer {
  const rooms = useRecords(roomKind);
  return useCallback(
    (roomId) => (roomId ? roomName(roomById(rooms, roomId)) : t('safety.room.none')),
    [rooms],
  );
}
