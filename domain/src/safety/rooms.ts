import { editOf, type RecordEdit } from '../records';
import { ROOM_TYPES, type RoomEntry, roomKind, type RoomType } from './kinds';

export type Room = RoomEntry;

export function roomTypeOf(roomId: string): RoomType {
  return ROOM_TYPES.find((type) => roomId.startsWith(type)) ?? 'other';
}

/** The room as it is before anyone has named it. */
function blankRoom(id: string): Omit<Room, 'id'> {
  return { type: roomTypeOf(id), label: null, addedAt: 0, hidden: false };
}

export function roomById(rooms: readonly RoomEntry[], id: string): Room {
  return rooms.find((room) => room.id === id) ?? { id, ...blankRoom(id) };
}

/** Each type's first room, followed by those added to it. Hidden rooms are included. */
export function allRooms(rooms: readonly RoomEntry[]): Room[] {
  return ROOM_TYPES.flatMap((type) => [
    roomById(rooms, type),
    ...rooms
      .filter((room) => room.type === type && room.id !== type)
      .sort((a, b) => a.addedAt - b.addedAt || (a.id < b.id ? -1 : 1)),
  ]);
}

/** Pasted line breaks, unseen spaces and doubled spaces become single spaces. */
export function tidyLine(typed: string): string {
  return typed.replace(/[\s\u200b\u2060]+/g, ' ').trim();
}

export function addedRoomId(type: RoomType, random: string): string {
  return `${type}-${random}`;
}

export function addRoom(id: string, label: string, now: number): RecordEdit[] {
  return [editOf(roomKind, id, { set: { ...blankRoom(id), label, addedAt: now } })];
}

/** The room keeps its id, so its checks and fixes follow the new name. */
export function changeRoom(id: string, change: Partial<Pick<Room, 'label' | 'hidden'>>): RecordEdit[] {
  return [editOf(roomKind, id, { set: change, fallback: blankRoom(id) })];
}
