import type { DeviceLink } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Heading, Notice, Tag, Text, useConfirm } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { connectDevice, type DeviceOutcome, disconnectDevice } from '../../store/wellness';
import { timeAgo, useNow } from '../../utils';
import { problemText } from '../shared/problemText';

const TAGS = {
  connected: { tone: 'green', icon: 'check' },
  expired: { tone: 'amber', icon: 'alert-circle' },
  revoked: { tone: 'neutral' },
  unavailable: { tone: 'neutral' },
} as const;

export function isAwaitingFirstSync(link: DeviceLink): boolean {
  return link.available && link.status === 'connected' && link.lastSyncAt === null && !link.trouble;
}

export function DeviceCard({ link }: { link: DeviceLink }): ReactElement {
  const { provider, available, status, lastSyncAt, trouble } = link;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const now = useNow();
  const [outcome, setOutcome] = useState<DeviceOutcome | null>(null);
  const [running, setRunning] = useState<'connect' | 'disconnect' | null>(null);
  const brand = t(`devices.${provider}`);
  const shown = available ? status : 'unavailable';

  async function run(action: 'connect' | 'disconnect'): Promise<void> {
    setOutcome(null);
    setRunning(action);
    setOutcome(await dispatch((action === 'connect' ? connectDevice : disconnectDevice)(provider)));
    setRunning(null);
  }

  async function askToDisconnect(): Promise<void> {
    const agreed = await confirm({
      title: t('devices.disconnect.title', { brand }),
      message: t('devices.disconnect.message'),
      confirmLabel: t('devices.disconnect'),
    });
    if (agreed) await run('disconnect');
  }

  const named = (action: string) => ({ label: action, name: t('devices.action', { action, brand }) });

  return (
    <Card role="group" aria-label={brand}>
      <Heading>{brand}</Heading>
      <Tag label={t(`devices.status.${shown}`)} {...TAGS[shown]} />
      <Text color="quiet">
        {available ? t(`devices.${provider}.gives`) : t('devices.unavailable', { brand })}
      </Text>
      {lastSyncAt !== null && <Text>{t('devices.lastSync', { when: timeAgo(lastSyncAt, now) })}</Text>}
      {isAwaitingFirstSync(link) && <Text>{t('devices.firstSync')}</Text>}
      {shown === 'expired' && <Text>{t('devices.expired')}</Text>}
      {shown === 'connected' && trouble && (
        <Notice tone="amber" message={t(`devices.trouble.${trouble}`, { brand })} />
      )}
      {available && (status !== 'connected' || trouble === 'refused') && (
        <Button
          icon="link"
          {...named(t(status === 'revoked' ? 'devices.connect' : 'devices.reconnect'))}
          busy={running === 'connect'}
          onPress={() => run('connect')}
        />
      )}
      {status !== 'revoked' && (
        <Button
          variant="outline"
          {...named(t('devices.disconnect'))}
          busy={running === 'disconnect'}
          onPress={askToDisconnect}
        />
      )}
      {typeof outcome === 'string' ? (
        <Notice
          live
          tone={outcome === 'noBrowser' ? 'red' : 'brand'}
          message={t(`devices.outcome.${outcome}`, { brand })}
        />
      ) : (
        outcome && <Notice tone="red" icon="alert-circle" message={problemText(outcome)} />
      )}
    </Card>
  );
}
