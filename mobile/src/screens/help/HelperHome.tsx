import { dayOf, promisesOf } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Card, Heading, Loading, NothingYet, Row, RowGroup, Text } from '../../components';
import { t } from '../../i18n';
import { type CircleView, useCircles, useViewedCircle } from '../../store/circle';
import { newsSentence, selectHelpNews } from '../../store/help';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../utils';
import { HomeCircleRow, HomeFeedRow } from '../circle/home';
import { PausedCircle } from './CircleScreen';
import { openCountLine } from './HomeSwitcher';
import { neededByLine, progressLine } from './requestWords';
import { ShowMoreRow } from './ShowMoreRow';
import { useUserId } from './useUserId';

const NEWS_SHOWN_AT_FIRST = 3;

function News(): ReactElement | null {
  const navigation = useNavigation();
  const news = useAppSelector(selectHelpNews);
  const [showsAll, setShowsAll] = useState(false);
  if (news.length === 0) return null;
  const shown = showsAll ? news : news.slice(0, NEWS_SHOWN_AT_FIRST);
  const hidden = news.length - shown.length;
  return (
    <>
      <Heading kind="section">{t('help.home.whatsNew')}</Heading>
      <RowGroup>
        {shown.map((item) => {
          const { circle, request, event } = item;
          const namesTheMember = event.byId === circle.id || circle.isMine;
          return (
            <Row
              key={circle.id + request.id}
              title={newsSentence(item)}
              detail={
                namesTheMember
                  ? request.title
                  : t('help.home.newsIn', { title: request.title, name: circle.ownerName })
              }
              onPress={() =>
                navigation.navigate('HelpRequest', { circleId: circle.id, requestId: request.id })
              }
            />
          );
        })}
        {hidden > 0 && <ShowMoreRow count={hidden} onPress={() => setShowsAll(true)} />}
      </RowGroup>
    </>
  );
}

function Promises({ promises }: { promises: ReturnType<typeof promisesOf<CircleView>> }): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  return (
    <>
      <Heading kind="section">{t('help.home.promises')}</Heading>
      {promises.length === 0 ? (
        <Card>
          <Text color="quiet">{t('help.home.noPromises')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {promises.map(({ circle, request }) => {
            const { claim, neededBy } = request;
            const isUnplanned = neededBy && !claim?.day && !claim?.finished;
            const line = isUnplanned
              ? neededByLine(neededBy, dayOf(now))
              : progressLine(request, userId, now);
            return (
              <Row
                key={circle.id + request.id}
                title={request.title}
                detail={t('help.home.promiseFor', { name: circle.ownerName, line })}
                onPress={() =>
                  navigation.navigate('HelpRequest', { circleId: circle.id, requestId: request.id })
                }
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}

/** The viewed circle, then what is new and what was promised in every circle. */
export function HelperHome(): ReactElement {
  const navigation = useNavigation();
  const circle = useViewedCircle();
  const circles = useCircles();
  const promises = promisesOf(circles, useUserId());
  const hasTried = useAppSelector((state) => state.sync.outcome !== null);
  if (!circle) {
    if (!hasTried) return <Loading />;
    return (
      <NothingYet
        icon="users"
        title={t('help.home.noCircle.title')}
        message={t('help.home.noCircle.message')}
      >
        <Button label={t('help.home.join')} onPress={() => navigation.navigate('CircleJoin')} />
      </NothingYet>
    );
  }
  return (
    <>
      <Heading kind="section">{t('help.circleOf', { name: circle.ownerName })}</Heading>
      {circle.paused && <PausedCircle circle={circle} />}
      <RowGroup>
        {!circle.paused && (
          <Row
            icon="heart"
            title={t('help.title')}
            detail={circle.loadedAt === null ? undefined : openCountLine(circle)}
            onPress={() => navigation.navigate('HelpBoard', { circleId: circle.id })}
          />
        )}
        {!circle.paused && <HomeFeedRow />}
        <HomeCircleRow />
      </RowGroup>
      {promises.length > 0 && <Promises promises={promises} />}
      <News />
      {promises.length === 0 && <Promises promises={promises} />}
    </>
  );
}
