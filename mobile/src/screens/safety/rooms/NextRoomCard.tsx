import { type NextRoom, questionsOfRoom } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Card, Heading, IconSquare, Inline, Stack, Text } from '../../../components';
import { t } from '../../../i18n';
import { ROOM_ICONS, roomName } from '../roomWords';

export function NextRoomCard({
  next,
  onOpen,
}: {
  next: NextRoom;
  onOpen: (roomId: string) => void;
}): ReactElement {
  const { room, unfinished, answered } = next.overview;
  const count = questionsOfRoom(room.id).length;
  const label = t(unfinished ? 'safety.rooms.continue' : 'safety.rooms.start');
  return (
    <Card>
      <Text variant="strong" color="brand">
        {t(`safety.rooms.next.${next.reason}`)}
      </Text>
      <Inline>
        <IconSquare icon={ROOM_ICONS[room.type]} />
        <Stack grow gap="xs">
          <Heading>{roomName(room)}</Heading>
          <Text color="quiet">
            {unfinished
              ? t('safety.rooms.progress', { answered, count })
              : t('safety.rooms.questions', { count })}
          </Text>
        </Stack>
      </Inline>
      <Button
        icon="arrow-right"
        label={label}
        name={`${label}: ${roomName(room)}`}
        onPress={() => onOpen(room.id)}
      />
    </Card>
  );
}
