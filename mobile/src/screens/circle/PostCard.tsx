import type { CirclePerson, Post } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Button, Card, Text } from '../../components';
import { t } from '../../i18n';
import { dayAndTime, useNow } from '../../utils';
import { audienceText } from './personWords';
import { PostBody, PostHeader } from './PostBody';
import { Reply } from './Reply';

interface PostCardProps {
  circleId: string;
  post: Post;
  /** Given for the member's own feed, which names who got each post. */
  people?: readonly CirclePerson[];
}

export const PostCard = memo(function PostCard({ circleId, post, people }: PostCardProps): ReactElement {
  const { id: postId, content, body, replies } = post;
  const navigation = useNavigation();
  const when = dayAndTime(post.createdAt, useNow());
  const latest = replies.at(-1);
  const isSummary = content.type === 'safety_summary';
  const action = t(isSummary ? 'post.openSummary' : people ? 'post.open' : 'post.reply');

  return (
    <Card testID="post">
      <PostHeader type={content.type} detail={when} />
      {people && <Text variant="strong">{audienceText(post.recipientIds, people)}</Text>}
      <PostBody brief circleId={circleId} content={content} body={body} />
      {latest && (
        <>
          <Text variant="strong">{t('post.replies', { count: replies.length })}</Text>
          <Reply reply={latest} />
        </>
      )}
      <Button
        variant="tinted"
        icon={isSummary ? 'list' : 'message-circle'}
        label={action}
        name={t('post.named', { action, type: t(`post.type.${content.type}`), when })}
        onPress={() => navigation.navigate('Post', { circleId, postId })}
      />
    </Card>
  );
});
