import { type ReactElement, useState } from 'react';
import { Button, Card, Heading, Notice, Screen, Text, useConfirm } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestDeletion } from '../../store/session/actions';
import { selectIsOnline } from '../../store/sync';
import { problemText } from '../shared/problemText';

export function DeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const online = useAppSelector(selectIsOnline);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const request = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.yes'),
      cancelLabel: t('deletion.confirm.no'),
      danger: true,
    });
    if (!agreed) return;
    setBusy(true);
    setFailure(undefined);
    const problem = await dispatch(requestDeletion());
    setBusy(false);
    setFailure(problem && problemText(problem));
  };

  return (
    <Screen title={t('deletion.title')}>
      <Card>
        <Heading>{t('deletion.now')}</Heading>
        <Text>{t('deletion.now.detail')}</Text>
      </Card>
      <Card>
        <Heading>{t('deletion.later')}</Heading>
        <Text>{t('deletion.later.detail')}</Text>
      </Card>
      {!online && <Notice tone="amber" icon="wifi-off" message={t('deletion.offline')} />}
      {failure && <Notice tone="red" icon="alert-circle" message={failure} />}
      <Button
        variant="danger"
        icon="trash-2"
        label={t('deletion.action')}
        busy={busy}
        disabled={!online}
        onPress={request}
      />
    </Screen>
  );
}
