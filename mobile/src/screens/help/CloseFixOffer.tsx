import { type ReactElement, useState } from 'react';
import { Notice } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { finishFix, useFix } from '../../store/safety';

/** Closing a request offers to close its fix: as fixed if the request was done, or else as not needed. */
export function CloseFixOffer({ fixId, wasDone }: { fixId: string; wasDone: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const fix = useFix(fixId);
  const [hasClosed, setHasClosed] = useState(false);
  if (fix?.status !== 'open') {
    return hasClosed ? (
      <Notice tone="green" live message={t(wasDone ? 'help.offer.fixClosed' : 'help.offer.fixDismissed')} />
    ) : null;
  }
  const close = async (): Promise<void> =>
    setHasClosed(await dispatch(finishFix(fixId, wasDone ? 'done' : 'dismissed')));
  return (
    <Notice
      message={t(wasDone ? 'help.offer.fix' : 'help.offer.fixNeeded')}
      actions={[{ label: t(wasDone ? 'help.offer.fixDone' : 'help.offer.fixDismiss'), onPress: close }]}
    />
  );
}
