import {
  addedRoomId,
  allRooms,
  ROOM_TYPES,
  roomById,
  roomKind,
  roomLabelSchema,
  type RoomType,
  tidyLine,
} from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Choices, Field, Screen, Text, useLeaveGuard } from '../../../components';
import { newId } from '../../../device/ids';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useRecords } from '../../../store/records';
import { saveNewRoom, saveRoom } from '../../../store/safety';
import { roomName } from '../roomWords';

const TYPE_CHOICES = ROOM_TYPES.filter((type) => type !== 'whole_home').map((value) => ({
  value,
  label: t(`safety.room.${value}`),
}));

export function RoomFormScreen({ navigation, route }: ScreenProps<'RoomForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const rooms = useRecords(roomKind);
  const room = route.params && roomById(rooms, route.params.roomId);
  const savedName = room ? roomName(room) : '';
  const [random] = useState(newId);
  const [type, setType] = useState<RoomType | undefined>(room?.type);
  const [typed, setTyped] = useState(savedName);
  const [errors, setErrors] = useState<{ type?: string; name?: string }>({});
  const allowLeave = useLeaveGuard(typed !== savedName);

  const submit = async (): Promise<void> => {
    const label = tidyLine(typed);
    const roomId = room?.id ?? (type && addedRoomId(type, random));
    const twin = allRooms(rooms).find(
      (other) => other.id !== roomId && roomName(other).toLowerCase() === label.toLowerCase(),
    );
    const name = twin
      ? t('safety.roomForm.nameTaken', { name: roomName(twin) })
      : roomLabelSchema.safeParse(label).error?.issues[0]?.message;
    setErrors({ name, type: type ? undefined : t('safety.roomForm.typeMissing') });
    if (name || !roomId) return;
    if (!(await dispatch(room ? saveRoom(roomId, { label }) : saveNewRoom(roomId, label)))) return;
    allowLeave();
    if (room) navigation.goBack();
    else navigation.replace('RoomCheck', { roomId });
  };

  return (
    <Screen
      title={t(room ? 'safety.roomForm.rename' : 'safety.rooms.add')}
      footer={<Button label={t(room ? 'common.save' : 'safety.roomForm.add')} onPress={submit} />}
    >
      <Card>
        {!room && (
          <Choices
            label={t('safety.roomForm.type')}
            options={TYPE_CHOICES}
            value={type}
            onChange={setType}
            error={type ? undefined : errors.type}
          />
        )}
        <Field
          label={t('safety.roomForm.name')}
          hint={t('safety.roomForm.nameHint')}
          value={typed}
          onChangeText={setTyped}
          error={errors.name}
          autoCapitalize="sentences"
          returnKeyType="done"
        />
      </Card>
      {room && (
        <Card>
          <Text color="quiet">{t(room.hidden ? 'safety.rooms.hidden' : 'safety.roomForm.hideHint')}</Text>
          <Button
            variant="outline"
            icon={room.hidden ? 'eye' : 'eye-off'}
            label={t(room.hidden ? 'safety.roomForm.show' : 'safety.roomForm.hide')}
            onPress={() => dispatch(saveRoom(room.id, { hidden: !room.hidden }))}
          />
        </Card>
      )}
    </Screen>
  );
}
