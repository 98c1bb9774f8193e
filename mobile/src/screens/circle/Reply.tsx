import type { PostReply } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Quote, Text } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { timeAgo, useNow } from '../../utils';

export function Reply({ reply: { authorId, authorName, body, at } }: { reply: PostReply }): ReactElement {
  const now = useNow();
  const isMine = useAppSelector((state) => selectUser(state)?.id === authorId);
  return (
    <Quote>
      <Text color="quiet">
        {t('post.replyBy', { name: isMine ? t('post.me') : authorName, ago: timeAgo(at, now) })}
      </Text>
      <Text>{body}</Text>
    </Quote>
  );
}
