import { hazardKey, type RoomOverview, type SafetyQuestion } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Card, Heading, Notice, Stack, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAnswers } from '../../../store/safety';
import { AskForHelp, CloseRequestOffer, HelperTag } from '../../help/onFix';
import { roomName } from '../roomWords';

/** A question answered Not sure, and what came of it once it is answered. */
export function SecondLookCard({
  overview,
  question,
}: {
  overview: RoomOverview;
  question: SafetyQuestion;
}): ReactElement {
  const navigation = useNavigation();
  const checkId = (overview.unfinished ?? overview.lastCheck)?.id ?? '';
  const value = useAnswers(checkId)?.get(question.id)?.value;
  const room = roomName(overview.room);
  const id = hazardKey(overview.room.id, question.id);
  return (
    <Card>
      <Stack gap="xs">
        <Heading>{question.ask}</Heading>
        <Text color="quiet">{room}</Text>
      </Stack>
      {value === 'yes' || value === 'no' ? (
        <>
          <Notice
            tone="green"
            icon="check"
            message={t(value === 'yes' ? 'safety.look.added' : 'safety.look.fine')}
          />
          <CloseRequestOffer kind="look" id={id} outcome="done" />
        </>
      ) : (
        <>
          <HelperTag kind="look" id={id} />
          <Button
            variant="tinted"
            icon="eye"
            label={t('safety.look.answer')}
            name={t('safety.fix.action', { action: t('safety.look.answer'), title: question.ask, room })}
            onPress={() => navigation.navigate('ChangeAnswer', { checkId, questionId: question.id })}
          />
          <AskForHelp
            subject={{ kind: 'look', id, room, steps: [question.why], urgent: question.danger !== undefined }}
            title={question.ask}
          />
        </>
      )}
    </Card>
  );
}
