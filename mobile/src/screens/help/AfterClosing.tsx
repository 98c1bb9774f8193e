import { DAY_MS, type HelpRequest } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Notice, Text } from '../../components';
import { t } from '../../i18n';
import { waitingClose } from '../../store/help';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../utils';
import { CloseFixOffer } from './CloseFixOffer';
import type { RequestActions } from './useRequestActions';

/** What the member can do with a closed request: close its fix, say thank you, or undo for a day. */
export function AfterClosing({
  request,
  buttons,
}: {
  request: HelpRequest;
  buttons: RequestActions['buttons'];
}): ReactElement {
  const now = useNow();
  const isUnsent = useAppSelector((state) => waitingClose(state, request.id)?.state === 'waiting');
  const { claim, status, subject, closedAt } = request;
  const isRecent = now - (closedAt ?? 0) < DAY_MS;
  return (
    <>
      {isUnsent && <Notice tone="amber" message={t('help.closeWaits')} />}
      {subject?.kind === 'fix' && isRecent && (
        <CloseFixOffer fixId={subject.id} wasDone={status === 'done'} />
      )}
      {claim?.thanked && <Text color="green">{t('help.line.youThanked', { name: claim.name })}</Text>}
      {status === 'done' && claim && !claim.thanked && <Button {...buttons.thank} />}
      {isRecent && <Button {...buttons.undo} />}
    </>
  );
}
