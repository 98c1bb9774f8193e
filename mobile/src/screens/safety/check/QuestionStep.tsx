import { ANSWER_VALUES, type AnswerValue, roomIdOfCheck, type SafetyQuestion } from '@home-safety/domain';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Button, Card, Heading, ProgressBar, Screen, Text, useTheme } from '../../../components';
import { t } from '../../../i18n';
import { announce } from '../../../utils';
import { ReadAloud } from '../../shared/ReadAloud';
import { useRoomNamer } from '../roomWords';
import { LastTime } from './LastTime';
import { useAnswering } from './useAnswering';
import { useAnswersPinned } from './useAnswersPinned';

interface QuestionStepProps {
  checkId: string;
  question: SafetyQuestion;
  answer: AnswerValue | undefined;
  /** Left out when one question is asked on its own. */
  place?: { number: number; count: number };
  onBack?: () => void;
  onAnswered: () => void;
  children?: ReactNode;
}

export function QuestionStep(props: QuestionStepProps): ReactElement {
  const { checkId, question, answer, place, onBack, onAnswered, children } = props;
  const { isLargeText } = useTheme();
  const arePinned = useAnswersPinned();
  const room = useRoomNamer()(roomIdOfCheck(checkId));
  const give = useAnswering(checkId, question);
  const note = place && t('safety.check.place', place);
  // Focus stays on the answer buttons, so a screen reader would not notice the new question.
  useEffect(() => {
    if (note) announce(`${note}. ${question.ask}`);
  }, [note, question]);

  const answers = ANSWER_VALUES.map((value) => {
    const label = t(`safety.check.${value}`);
    const isChosen = value === answer;
    return (
      <Button
        key={value}
        large
        label={label}
        name={isChosen ? t('safety.check.chosen', { answer: label }) : label}
        variant={isChosen ? 'primary' : 'outline'}
        icon={isChosen ? 'check' : undefined}
        onPress={async () => (await give(value)) && onAnswered()}
      />
    );
  });

  return (
    <Screen
      note={place && isLargeText ? t('safety.check.placeShort', place) : note}
      onBack={onBack}
      scrollKey={question.id}
      pinned={arePinned && answers}
    >
      {place && note && <ProgressBar value={place.number} max={place.count} name={note} />}
      {!isLargeText && <Text color="quiet">{room}</Text>}
      <Card>
        <Heading kind="title" variant={isLargeText ? 'heading' : 'title'}>
          {question.ask}
        </Heading>
        {!arePinned && answers}
        <Text color="quiet">{question.why}</Text>
        <ReadAloud text={`${question.ask} ${question.why}`} />
      </Card>
      {isLargeText && <Text color="quiet">{room}</Text>}
      <LastTime checkId={checkId} questionId={question.id} />
      {children}
    </Screen>
  );
}
