import { roomIdOfCheck, safetyQuestion } from '@home-safety/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useAnswers } from '../../../store/safety';
import { Reading } from '../Reading';
import { useRoomNamer } from '../roomWords';
import { QuestionStep } from './QuestionStep';

export function ChangeAnswerScreen({ navigation, route }: ScreenProps<'ChangeAnswer'>): ReactElement {
  const { checkId, questionId } = route.params;
  const answers = useAnswers(checkId);
  const question = safetyQuestion(questionId);
  const room = useRoomNamer()(roomIdOfCheck(checkId));
  if (!answers || !question) return <Reading title={room} />;
  return (
    <QuestionStep
      checkId={checkId}
      question={question}
      answer={answers.get(questionId)?.value}
      onAnswered={navigation.goBack}
    />
  );
}
