import { newReplySchema, type Post } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import {
  Button,
  Card,
  Field,
  Heading,
  Notice,
  Screen,
  Text,
  useConfirm,
  useLeaveGuard,
} from '../../components';
import { newId } from '../../device/ids';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { type CircleView, useCircle } from '../../store/circle';
import { refreshPost, selectPost, sendReply, takeBackPost } from '../../store/feed';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { announce, dayAndTime, useNow } from '../../utils';
import { circleNote, CircleScreen } from '../help/CircleScreen';
import { audienceText } from './personWords';
import { PostBody } from './PostBody';
import { Reply } from './Reply';
import { useAttempt } from './useAttempt';

/** One post in full, with its replies. For a safety summary this is the shared summary view. */
export function PostScreen({ route: { params } }: ScreenProps<'Post'>): ReactElement {
  const { circleId, postId } = params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const circle = useCircle(circleId);
  const post = useAppSelector((state) => selectPost(state, circleId, postId));
  // On opening, and then each minute.
  useEffect(() => void dispatch(refreshPost(circleId, postId)), [dispatch, circleId, postId, now]);

  if (!circle || !post) {
    return (
      <CircleScreen circleId={circleId} title={t('post.gone.title')}>
        <Notice live message={t('post.gone')} />
      </CircleScreen>
    );
  }

  return (
    <Screen
      title={t(`post.type.${post.content.type}`)}
      subtitle={dayAndTime(post.createdAt, now)}
      note={circleNote(circle)}
    >
      <Card>
        <Text variant="strong">
          {circle.isMine
            ? audienceText(post.recipientIds, circle.people)
            : t('post.from', { name: circle.ownerName })}
        </Text>
        <PostBody circleId={circleId} content={post.content} body={post.body} />
      </Card>
      <Replies circle={circle} post={post} />
      {circle.isMine && <TakeBack circleId={circleId} postId={postId} />}
    </Screen>
  );
}

// The id lasts as long as the words do, so that a second try after a lost answer stores them once.
const draftOf = (body: string): { id: string; body: string } => ({ id: newId(), body });

function Replies({ circle, post: { id, replies } }: { circle: CircleView; post: Post }): ReactElement {
  const [draft, setDraft] = useState(() => draftOf(''));
  const [mistake, setMistake] = useState<string>();
  const { attempt, isBusy, failure } = useAttempt();
  useLeaveGuard(draft.body.trim() !== '');

  const send = async (): Promise<void> => {
    const reply = newReplySchema.safeParse(draft);
    setMistake(reply.error?.issues[0]?.message);
    if (!reply.success || !(await attempt(sendReply(circle.id, id, reply.data))).ok) return;
    setDraft((current) => (current === draft ? draftOf('') : current));
    announce(t('post.replySent'));
  };

  return (
    <Card>
      {replies.length > 0 && <Heading>{t('post.replies', { count: replies.length })}</Heading>}
      {replies.map((reply) => (
        <Reply key={reply.id} reply={reply} />
      ))}
      <Field
        multiline
        label={t('post.yourReply')}
        hint={
          circle.isMine ? t('post.replyHint.mine') : t('post.replyHint.theirs', { name: circle.ownerName })
        }
        value={draft.body}
        onChangeText={(body) => setDraft(draftOf(body))}
        error={mistake ?? failure}
      />
      <Button icon="send" label={t('post.sendReply')} busy={isBusy} onPress={send} />
    </Card>
  );
}

function TakeBack({ circleId, postId }: { circleId: string; postId: string }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { attempt, isBusy, failure } = useAttempt();

  const takeBack = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('post.takeBack.title'),
      message: t('post.takeBack.message'),
      confirmLabel: t('post.takeBack.confirm'),
      cancelLabel: t('post.takeBack.keep'),
      danger: true,
    });
    if (!agreed || !(await attempt(takeBackPost(circleId, postId))).ok) return;
    announce(t('post.takeBack.done'));
    navigation.goBack();
  };

  return (
    <>
      <Button
        variant="danger"
        icon="rotate-ccw"
        label={t('post.takeBack')}
        busy={isBusy}
        onPress={takeBack}
      />
      {failure && <Notice tone="red" title={t('post.takeBack.failed')} message={failure} />}
    </>
  );
}
