import { checkFindings, dayOf, hazardKey, questionsOfRoom, roomIdOfCheck } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Heading, Notice, Row, RowGroup, Screen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes, useAllChecks, useAnswers, useRoomOverviews } from '../../../store/safety';
import { monthDay } from '../../../utils';
import { CloseRequestOffer } from '../../help/onFix';
import { FinishedFixCard } from '../fix/FinishedFixCard';
import { FixRow } from '../fix/FixRow';
import { Reading } from '../Reading';
import { useRoomNamer } from '../roomWords';
import { AddOwnFixButton } from './AddOwnFixButton';
import { AnswerList } from './AnswerList';
import { CheckPhotos } from './CheckPhotos';
import { SecondLookCard } from './SecondLookCard';

/** The last screen of a check, and a past check opened from the history. */
export function CheckSummaryScreen({ navigation, route }: ScreenProps<'CheckSummary'>): ReactElement {
  const { checkId, justFinished = false } = route.params;
  const roomId = roomIdOfCheck(checkId);
  const room = useRoomNamer()(roomId);
  const check = useAllChecks()?.find(({ id }) => id === checkId);
  const overview = useRoomOverviews()?.find((each) => each.room.id === roomId);
  const answers = useAnswers(checkId);
  const fixes = useAppSelector(selectFixes);
  if (!check || !answers || !overview) return <Reading title={room} />;

  const { hazards, fixed } = checkFindings(check, answers, fixes);
  const unsure = overview.lastCheck?.id === checkId ? overview.unsure : [];
  const settled = questionsOfRoom(roomId).filter((question) => !unsure.includes(question));
  const hasFixes = overview.openFixes > 0;
  const toPlan = (
    <Button
      icon="tool"
      variant={hasFixes ? 'primary' : 'tinted'}
      label={t('safety.summary.plan')}
      onPress={() => navigation.replace('ActionPlan')}
    />
  );
  const toRooms = (
    <Button
      variant={hasFixes ? 'tinted' : 'primary'}
      label={t('safety.summary.another')}
      onPress={() => navigation.popTo('Rooms')}
    />
  );

  return (
    <Screen
      note={
        justFinished ? t('safety.summary.finished') : monthDay(dayOf(check.completedAt ?? check.startedAt))
      }
      above={room}
      title={
        hazards.length > 0 ? t('safety.summary.hazards', { count: hazards.length }) : t('safety.summary.none')
      }
      subtitle={justFinished && hazards.length > 0 ? t('safety.summary.onPlan') : undefined}
      footer={
        justFinished && (
          <>
            {toPlan}
            {toRooms}
          </>
        )
      }
    >
      {justFinished && hazards.length === 0 && (
        <Notice
          tone={overview.clear ? 'green' : 'amber'}
          icon={overview.clear ? 'check-circle' : 'eye'}
          message={t(overview.clear ? 'safety.summary.clear' : 'safety.summary.notClear')}
        />
      )}
      {hazards.length > 0 && (
        <RowGroup>
          {hazards.map(({ question, fix }) =>
            fix ? (
              <FixRow key={question.id} fix={fix} />
            ) : (
              <Row key={question.id} icon="tool" title={question.fix} />
            ),
          )}
        </RowGroup>
      )}
      {unsure.length > 0 && <Heading kind="section">{t('safety.look.title')}</Heading>}
      {unsure.map((question) => (
        <SecondLookCard key={question.id} overview={overview} question={question} />
      ))}
      {justFinished && (
        <>
          {settled.map(({ id }) => (
            <CloseRequestOffer key={id} kind="look" id={hazardKey(roomId, id)} outcome="done" />
          ))}
          {fixed.length > 0 && <Heading kind="section">{t('safety.summary.fixedNow')}</Heading>}
          {fixed.map((fix) => (
            <FinishedFixCard key={fix.id} fix={fix} />
          ))}
        </>
      )}
      {!justFinished && check.photoKey && <CheckPhotos checkId={checkId} />}
      <AnswerList checkId={checkId} answers={answers} canChange={justFinished} />
      {justFinished && <AddOwnFixButton roomId={roomId} />}
    </Screen>
  );
}
