import { type CheckAnswers, questionsOfRoom, roomIdOfCheck } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Row, RowGroup, Tag } from '../../../components';
import { t } from '../../../i18n';

const TONES = { yes: 'amber', no: 'green', unsure: 'neutral' } as const;

interface AnswerListProps {
  checkId: string;
  answers: CheckAnswers;
  /** Only while the check is fresh: earlier rows of the history keep their hazards. */
  canChange: boolean;
}

export function AnswerList({ checkId, answers, canChange }: AnswerListProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(!canChange);
  const shown = isOpen ? questionsOfRoom(roomIdOfCheck(checkId)) : [];
  return (
    <RowGroup>
      <Row
        icon="list"
        title={t(canChange ? 'safety.summary.change' : 'safety.summary.answers')}
        expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {shown.map(({ id: questionId, ask }) => {
        const value = answers.get(questionId)?.value;
        if (!value) return null;
        const label = t(`safety.check.${value}`);
        const change = (): void => navigation.navigate('ChangeAnswer', { checkId, questionId });
        return (
          <Row key={questionId} title={ask} name={`${ask} ${label}`} onPress={canChange ? change : undefined}>
            <Tag label={label} tone={TONES[value]} />
          </Row>
        );
      })}
    </RowGroup>
  );
}
