import {
  type CheckAnswers,
  type CheckEntry,
  checkIdToOpen,
  questionsOfRoom,
  resumeIndex,
  roomIdOfCheck,
} from '@home-safety/domain';
import { useNavigation, StackActions } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { Button } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAllChecks, useAnswers } from '../../../store/safety';
import { Reading } from '../Reading';
import { useRoomNamer } from '../roomWords';
import { PhotoStep } from './PhotoStep';
import { QuestionStep } from './QuestionStep';

export function RoomCheckScreen({ route }: ScreenProps<'RoomCheck'>): ReactElement {
  const { roomId } = route.params;
  const checks = useAllChecks();
  const title = useRoomNamer()(roomId);
  return checks ? <OpenedCheck roomId={roomId} checks={checks} title={title} /> : <Reading title={title} />;
}

function OpenedCheck(props: { roomId: string; checks: readonly CheckEntry[]; title: string }): ReactElement {
  // Chosen once, so that Back still edits this check after its last answer has completed it.
  const [checkId] = useState(() => checkIdToOpen(props.checks, props.roomId, Date.now()));
  const answers = useAnswers(checkId);
  return answers ? <Steps checkId={checkId} saved={answers} /> : <Reading title={props.title} />;
}

function Steps({ checkId, saved }: { checkId: string; saved: CheckAnswers }): ReactElement {
  // The next question is drawn at once, without first redrawing this one with its answer.
  const answers = useDeferredValue(saved);
  const navigation = useNavigation();
  const roomId = roomIdOfCheck(checkId);
  const questions = questionsOfRoom(roomId);
  const [index, setIndex] = useState(() => resumeIndex(roomId, answers));
  const question = questions[index];
  const back = (): void => (index === 0 ? navigation.goBack() : setIndex(index - 1));

  if (!question) {
    const finish = (): void =>
      navigation.dispatch(StackActions.replace('CheckSummary', { checkId, justFinished: true }));
    return <PhotoStep checkId={checkId} onBack={back} onDone={finish} />;
  }
  return (
    <QuestionStep
      checkId={checkId}
      question={question}
      answer={answers.get(question.id)?.value}
      place={{ number: index + 1, count: questions.length }}
      onBack={back}
      onAnswered={() => setIndex(index + 1)}
    >
      {index > 0 && (
        <Button variant="tinted" icon="pause" label={t('safety.check.later')} onPress={navigation.goBack} />
      )}
    </QuestionStep>
  );
}
