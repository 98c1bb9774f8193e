import { dayOf, type HelpRequest, isLiveRequest } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Card, Icon, Inline, Notice, Quote, Stack, Tag, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import type { CircleView } from '../../store/circle';
import { useNow } from '../../utils';
import { AfterClosing } from './AfterClosing';
import { neededByLine, noteQuote, progressLine, statusTag } from './requestWords';
import { type RequestActions, useRequestActions } from './useRequestActions';
import type { PlacedRequest } from './useSteadyBoard';
import { useUserId } from './useUserId';

function moreLabel({ request, asPlaced }: PlacedRequest): string {
  const count = request.notes.length;
  if (count > asPlaced.notes.length) return t('help.more.newNote');
  return count > 0 ? t('help.more.notes', { count }) : t('help.more');
}

/** A helper's card always has one button, so a change by someone else leaves its height alone. */
function helperButton(request: HelpRequest, userId: string, { buttons }: RequestActions): ReactElement {
  const { status, claim } = request;
  if (status === 'open') return <Button {...buttons.claim} />;
  if (status === 'withdrawn' && claim?.userId !== userId) return <Button {...buttons.claim} disabled />;
  if (status !== 'claimed' || claim?.userId !== userId || claim.finished) return <Button {...buttons.note} />;
  return <Button {...(claim.day ? buttons.finish : buttons.day)} />;
}

export function RequestCard({ circle, placed }: { circle: CircleView; placed: PlacedRequest }): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  const { request, asPlaced, isNew } = placed;
  const actions = useRequestActions(circle, request);
  const tag = statusTag(request, userId);
  const note = request.notes.find(({ id }) => id === asPlaced.notes.at(-1)?.id);
  const lines = [
    request.subject?.room,
    request.neededBy && neededByLine(request.neededBy, dayOf(now)),
    progressLine(request, userId, now),
  ].filter((line): line is string => Boolean(line));
  const quote = note && noteQuote(note);
  const urgent = request.subject?.urgent && t('help.tag.urgent');
  const spoken = [
    request.title,
    tag.label,
    isNew && t('help.tag.new'),
    urgent,
    ...lines,
    quote,
    moreLabel(placed),
  ];

  return (
    <Card>
      <Touchable
        role="button"
        name={spoken.filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('HelpRequest', { circleId: circle.id, requestId: request.id })}
      >
        <Stack gap="sm">
          <Tag {...tag} />
          <Text variant="heading">{request.title}</Text>
          {(isNew || urgent) && (
            <Inline wrap gap="sm">
              {isNew && <Tag label={t('help.tag.new')} />}
              {urgent && <Tag label={urgent} tone="red" icon="alert-triangle" />}
            </Inline>
          )}
          <Stack gap="xs">
            {lines.map((line) => (
              <Text key={line} color="quiet">
                {line}
              </Text>
            ))}
          </Stack>
          {quote && <Quote>{quote}</Quote>}
          <Inline>
            <Stack grow>
              <Text variant="strong" color="brand">
                {moreLabel(placed)}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="brand" />
          </Inline>
        </Stack>
      </Touchable>
      {!circle.isMine && helperButton(request, userId, actions)}
      {circle.isMine && isLiveRequest(request) && <Button {...actions.buttons.done} />}
      {circle.isMine && !isLiveRequest(request) && (
        <AfterClosing request={request} buttons={actions.buttons} />
      )}
      {actions.failure && <Notice tone="amber" live message={actions.failure} />}
    </Card>
  );
}
