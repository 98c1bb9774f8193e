import { type Day, dayOf, type RoomOverview } from '@home-safety/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Inline, Row, Tag } from '../../../components';
import { t } from '../../../i18n';
import { dayInWords, useToday } from '../../../utils';
import { ROOM_ICONS, roomName } from '../roomWords';

type TagProps = ComponentProps<typeof Tag>;

function tagsOf({ unfinished, openFixes, unsure, clear }: RoomOverview): TagProps[] {
  const tags: TagProps[] = [];
  if (unfinished) tags.push({ label: t('safety.rooms.continue'), icon: 'play' });
  if (openFixes > 0) tags.push({ label: t('safety.openFixes', { count: openFixes }), tone: 'amber' });
  if (unsure.length > 0)
    tags.push({ label: t('safety.rooms.unsure', { count: unsure.length }), tone: 'neutral' });
  if (clear && !unfinished) tags.push({ label: t('safety.rooms.clear'), tone: 'green', icon: 'check' });
  return tags;
}

function detailOf({ room, lastCheck }: RoomOverview, today: Day): string {
  if (lastCheck?.completedAt)
    return t('safety.rooms.checked', {
      day: dayInWords(dayOf(lastCheck.completedAt), today, { midSentence: true }),
    });
  const unchecked = t('safety.rooms.unchecked');
  return room.id === 'whole_home' || room.id === 'other'
    ? `${t(`safety.rooms.hint.${room.id}`)}.\n${unchecked}`
    : unchecked;
}

export function RoomRow({
  overview,
  onOpen,
}: {
  overview: RoomOverview;
  onOpen: (roomId: string) => void;
}): ReactElement {
  const { room } = overview;
  const title = roomName(room);
  const detail = detailOf(overview, useToday());
  const tags = tagsOf(overview);
  return (
    <Row
      icon={ROOM_ICONS[room.type]}
      title={title}
      detail={detail}
      name={[title, detail, ...tags.map(({ label }) => label)].join(', ')}
      onPress={() => onOpen(room.id)}
    >
      {tags.length > 0 && (
        <Inline wrap gap="xs">
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Inline>
      )}
    </Row>
  );
}
