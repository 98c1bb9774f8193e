import { allRooms, fixTitleSchema, ownFixId, roomKind, tidyLine } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Choices, Field, Screen, useLeaveGuard } from '../../../components';
import { newId } from '../../../device/ids';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useRecords } from '../../../store/records';
import { saveFix, saveNewFix, useFix } from '../../../store/safety';
import { announce } from '../../../utils';
import { roomName } from '../roomWords';

export function OwnFixScreen({ navigation, route }: ScreenProps<'OwnFix'>): ReactElement {
  const dispatch = useAppDispatch();
  const fix = useFix(route.params?.fixId ?? '');
  const [newFixId] = useState(() => ownFixId(newId(), Date.now()));
  const [saved] = useState({ title: fix?.title ?? '', roomId: fix?.roomId ?? route.params?.roomId ?? null });
  const [typed, setTyped] = useState(saved.title);
  const [roomId, setRoomId] = useState(saved.roomId);
  const [error, setError] = useState<string>();
  const allowLeave = useLeaveGuard(typed !== saved.title || roomId !== saved.roomId);
  const places = allRooms(useRecords(roomKind))
    .filter((room) => room.id === saved.roomId || (!room.hidden && room.type !== 'whole_home'))
    .map((room) => ({ value: room.id, label: roomName(room) }));

  const submit = async (): Promise<void> => {
    const { data: title, error: refusal } = fixTitleSchema.safeParse(tidyLine(typed));
    setError(refusal?.issues[0]?.message);
    if (!title) return;
    const about = { title, roomId };
    if (!(await dispatch(fix ? saveFix(fix.id, about) : saveNewFix({ id: newFixId, ...about })))) return;
    allowLeave();
    if (fix) return navigation.goBack();
    // It goes to the end of the plan, which may be out of sight.
    navigation.replace('FixDetails', { fixId: newFixId });
    announce(t('safety.own.added', { title }));
  };

  return (
    <Screen
      title={t(fix ? 'safety.own.edit' : 'safety.own.add')}
      footer={<Button label={t(fix ? 'common.save' : 'safety.own.save')} onPress={submit} />}
    >
      <Card>
        <Field multiline label={t('safety.own.what')} value={typed} onChangeText={setTyped} error={error} />
        <Choices<string | null>
          label={t('safety.own.where')}
          options={[{ value: null, label: t('safety.room.none') }, ...places]}
          value={roomId}
          onChange={setRoomId}
        />
      </Card>
    </Screen>
  );
}
