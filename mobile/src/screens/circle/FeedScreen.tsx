import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Button, ListScreen, NothingYet, Notice } from '../../components';
import { t } from '../../i18n';
import { type CircleView, useWaiting, type WaitingOf } from '../../store/circle';
import { feedClosed, loadFeed, loadOlderPosts, selectOpenFeed, selectPosts } from '../../store/feed';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/sync';
import { announce, timeAgo, useNow } from '../../utils';
import { circleNote, CircleScreen } from '../help/CircleScreen';
import { WaitingCard } from '../help/WaitingCard';
import { PostBody } from './PostBody';
import { PostCard } from './PostCard';
import { useAttempt } from './useAttempt';
import { useOpenedCircle } from './useOpenedCircle';

export function FeedScreen(): ReactElement {
  const { circleId, circle } = useOpenedCircle();
  return circle && !circle.paused ? (
    <Feed circle={circle} />
  ) : (
    <CircleScreen circleId={circleId} title={t('feed.title')} />
  );
}

function Feed({ circle }: { circle: CircleView }): ReactElement {
  const { id: circleId, isMine, ownerName: name, people } = circle;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  const posts = useAppSelector((state) => selectPosts(state, circleId));
  const feed = useAppSelector((state) => selectOpenFeed(state, circleId));
  const waiting = useWaiting('post').filter((item) => item.circleId === circleId);
  const { attempt, isBusy, failure } = useAttempt();

  useEffect(() => {
    if (isOnline) void attempt(loadFeed(circleId));
  }, [attempt, circleId, isOnline]);
  useEffect(() => () => void dispatch(feedClosed(circleId)), [dispatch, circleId]);

  const check = async (): Promise<void> => {
    if ((await attempt(loadFeed(circleId))).ok) announce(t('feed.checked'));
  };
  const saysOffline = waiting.some(({ state }) => state === 'waiting');
  const emptyMessage = isMine ? t('feed.empty.mine') : t('feed.empty.theirs', { name });
  const updated = feed
    ? t('feed.updated', { ago: timeAgo(feed.loadedAt, now) })
    : isBusy
      ? t('common.loading')
      : undefined;

  return (
    <ListScreen
      title={t('feed.title')}
      note={circleNote(circle)}
      subtitle={updated}
      items={posts ?? []}
      keyOf={({ id }) => id}
      renderItem={(post) => <PostCard circleId={circleId} post={post} people={isMine ? people : undefined} />}
      empty={
        posts && isOnline && waiting.length === 0 ? (
          <NothingYet icon="message-circle" title={t('feed.empty.title')} message={emptyMessage} />
        ) : null
      }
      after={isOnline && feed?.next ? <OlderPosts circleId={circleId} before={feed.next} /> : null}
    >
      {isMine && (
        <Button icon="share-2" label={t('share.start')} onPress={() => navigation.navigate('Share')} />
      )}
      {isOnline && (
        <Button variant="tinted" icon="refresh-cw" label={t('feed.check')} busy={isBusy} onPress={check} />
      )}
      {isOnline && failure && <Notice tone="red" message={failure} />}
      {!isOnline && !saysOffline && (
        <Notice
          tone="amber"
          icon="wifi-off"
          message={t(posts?.length ? 'feed.offline' : 'feed.offline.none')}
        />
      )}
      <WaitingPosts waiting={waiting} />
    </ListScreen>
  );
}

function WaitingPosts({ waiting }: { waiting: WaitingOf<'post'>[] }): ReactElement[] {
  const navigation = useNavigation();
  return waiting.map((item) => {
    const { type } = item.payload.content;
    return (
      <WaitingCard key={item.id} item={item} title={t(`post.type.${type}`)}>
        <PostBody brief circleId={item.circleId} content={item.payload.content} body={item.payload.body} />
        {item.state === 'refused' && (
          <Button
            variant="outline"
            label={t('share.change')}
            onPress={() => navigation.navigate('ShareDraft', { type, refusedId: item.id })}
          />
        )}
      </WaitingCard>
    );
  });
}

function OlderPosts({ circleId, before }: { circleId: string; before: string }): ReactElement {
  const { attempt, isBusy, failure } = useAttempt();
  return (
    <>
      <Button
        variant="outline"
        icon="chevron-down"
        label={t('feed.older')}
        busy={isBusy}
        onPress={() => attempt(loadOlderPosts(circleId, before))}
      />
      {failure && <Notice tone="red" message={failure} />}
    </>
  );
}
