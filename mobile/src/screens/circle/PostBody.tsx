import type { PostContent, PostType } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Heading, type IconName, IconSquare, Inline, Quote, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { longDay } from '../../utils';
import { Photo } from '../photos';
import { ReadingLines } from '../wellness/ReadingLines';
import { PlaceView } from './PlaceView';
import { SummaryView } from './SummaryView';

export const POST_ICONS: Record<PostType, IconName> = {
  checkin: 'smile',
  photo: 'camera',
  safety_summary: 'shield',
  location: 'map-pin',
};

export function PostHeader({ type, detail }: { type: PostType; detail: string }): ReactElement {
  return (
    <Inline>
      <IconSquare icon={POST_ICONS[type]} />
      <Stack grow gap="xs">
        <Heading>{t(`post.type.${type}`)}</Heading>
        <Text color="quiet">{detail}</Text>
      </Stack>
    </Inline>
  );
}

interface PostBodyProps {
  circleId: string;
  content: PostContent;
  body?: string;
  brief?: boolean;
}

/** The preview, the feed and the post's own screen all draw a post with this, so they cannot differ. */
export function PostBody({ circleId, content, body, brief }: PostBodyProps): ReactElement {
  return (
    <>
      {body ? <Quote>{body}</Quote> : null}
      {'day' in content && <Text color="quiet">{t('post.forDay', { day: longDay(content.day) })}</Text>}
      {content.type === 'checkin' && <ReadingLines readings={content.readings} />}
      {content.type === 'photo' && (
        <Photo ownerId={circleId} photoKey={content.photoKey} name={t('post.photo')} />
      )}
      {content.type === 'safety_summary' && <SummaryView summary={content} brief={brief} />}
      {content.type === 'location' && <PlaceView place={content} />}
    </>
  );
}
