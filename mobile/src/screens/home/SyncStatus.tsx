import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasOwnPlan } from '../../store/session/selectors';
import { selectRefusal, selectHasUnsent, trySendingAgain } from '../../store/sync/unsent';

/** Says whether everything is saved and sent. */
export function SyncStatus(): ReactElement {
  const dispatch = useAppDispatch();
  const { online, outcome } = useAppSelector((state) => state.sync);
  const hasUnsent = useAppSelector(selectHasUnsent);
  const isMember = useAppSelector(selectHasOwnPlan);
  const problem = outcome === 'sent' ? null : outcome;
  const refusal =
    useAppSelector(selectRefusal) ?? (problem?.kind === 'refused' ? problem.message : undefined);
  const actions = [{ label: t('common.tryAgain'), onPress: () => dispatch(trySendingAgain()) }];

  if (!hasUnsent) {
    if (!online) return <Notice tone="neutral" icon="wifi-off" message={t('sync.offline')} />;
    if (problem) return <Notice tone="neutral" icon="cloud-off" message={t('sync.notUpdated')} />;
    if (!outcome) return <Notice tone="neutral" icon="refresh-cw" message={t('sync.checking')} />;
    return <Notice tone="neutral" icon="check-circle" message={t('sync.sent')} />;
  }
  if (refusal) {
    return (
      <Notice
        tone="amber"
        icon="alert-circle"
        title={t('sync.refused')}
        message={refusal}
        actions={actions}
      />
    );
  }
  if (!isMember) return <Notice tone="amber" icon="clock" message={t('sync.waitingForPlan')} />;
  if (online && !problem) return <Notice tone="neutral" icon="upload-cloud" message={t('sync.sending')} />;
  return <Notice tone="amber" icon="cloud-off" message={t('sync.waiting')} actions={online ? actions : []} />;
}
