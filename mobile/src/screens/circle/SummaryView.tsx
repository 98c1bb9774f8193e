import type { SafetySummary } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Heading, Inline, Stack, Tag, Text } from '../../components';
import { t } from '../../i18n';
import { monthDay } from '../../utils';

/** A shared safety summary. `brief` keeps to the totals. */
export function SummaryView({ summary, brief }: { summary: SafetySummary; brief?: boolean }): ReactElement {
  const { day, openCount, doneCount, rooms, openFixes } = summary;
  const unlisted = openCount - openFixes.length;
  return (
    <>
      <Inline wrap gap="sm">
        <Tag
          tone={openCount > 0 ? 'amber' : 'neutral'}
          icon="tool"
          label={t('post.summary.open', { count: openCount })}
        />
        <Tag tone="green" icon="check" label={t('post.summary.done', { count: doneCount })} />
      </Inline>
      {!brief && openFixes.length > 0 && (
        <>
          <Heading kind="section">{t('post.summary.next')}</Heading>
          {openFixes.map(({ title, room }, place) => (
            <Entry key={place} title={title} details={[room]} />
          ))}
          {unlisted > 0 && <Text>{t('post.summary.more', { count: unlisted })}</Text>}
        </>
      )}
      {!brief && rooms.length > 0 && (
        <>
          <Heading kind="section">{t('post.summary.rooms')}</Heading>
          {rooms.map((room, place) => (
            <Entry
              key={place}
              title={room.name}
              details={[
                t('post.summary.room', { day: monthDay(room.checkedOn, day) }),
                t('post.summary.open', { count: room.openCount }),
              ]}
            />
          ))}
        </>
      )}
    </>
  );
}

function Entry({ title, details }: { title: string; details: string[] }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="strong">{title}</Text>
      {details.map((detail) => (
        <Text key={detail} color="quiet">
          {detail}
        </Text>
      ))}
    </Stack>
  );
}
