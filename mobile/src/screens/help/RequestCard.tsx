import { type HelpRequest, isLiveRequest } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Card, Notice } from '../../components';
import type { CircleView } from '../../store/circle';
import { AfterClosing } from './AfterClosing';
import { RequestSummary } from './RequestSummary';
import { type RequestActions, useRequestActions } from './useRequestActions';
import type { PlacedRequest } from './useSteadyBoard';
import { useUserId } from './useUserId';

function helperOffer({ status, claim }: HelpRequest, userId: string): keyof RequestActions['buttons'] {
  if (status === 'open') return 'claim';
  if (status !== 'claimed' || claim?.userId !== userId || claim.finished) return 'note';
  return claim.day ? 'finish' : 'day';
}

/** The request as it stood when the board was laid out, or when the viewer last acted on it. */
function useAsLeft(
  { request, asPlaced }: PlacedRequest,
  circle: CircleView,
  userId: string,
): { request: HelpRequest; layoutKey: string } {
  const actedAt = Math.max(0, ...request.events.filter(({ byId }) => byId === userId).map(({ at }) => at));
  // A closing that waits to be sent has no event yet.
  const isClosedByViewer = circle.isMine && !isLiveRequest(request);
  const [left, setLeft] = useState({ request, asPlaced, actedAt, isClosedByViewer, count: 0 });
  if (asPlaced !== left.asPlaced || actedAt > left.actedAt || isClosedByViewer !== left.isClosedByViewer)
    setLeft({ request, asPlaced, actedAt, isClosedByViewer, count: left.count + 1 });
  return { request: left.request, layoutKey: String(left.count) };
}

export function RequestCard({ circle, placed }: { circle: CircleView; placed: PlacedRequest }): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const { request } = placed;
  const { buttons, failure } = useRequestActions(circle, request);
  const left = useAsLeft(placed, circle, userId);
  // A button that someone else has overtaken is dimmed, so that no other takes its place under a finger.
  const offer = helperOffer(left.request, userId);
  const isOvertaken = offer !== 'note' && offer !== helperOffer(request, userId);

  return (
    <Card>
      <RequestSummary
        placed={placed}
        layoutKey={left.layoutKey}
        onPress={() => navigation.navigate('HelpRequest', { circleId: circle.id, requestId: request.id })}
      />
      {!circle.isMine && <Button {...buttons[offer]} disabled={isOvertaken} />}
      {circle.isMine && isLiveRequest(request) && <Button {...buttons.done} />}
      {circle.isMine && !isLiveRequest(request) && <AfterClosing request={request} buttons={buttons} />}
      {failure && <Notice tone="amber" live message={failure} />}
    </Card>
  );
}
