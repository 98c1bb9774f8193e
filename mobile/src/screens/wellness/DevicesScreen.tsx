import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Loading, Notice, Screen } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshDevices, selectDeviceLinks } from '../../store/wellness';
import { problemText } from '../shared/problemText';
import { DeviceCard, isAwaitingFirstSync } from './DeviceCard';

const WHILE_WAITING_MS = 2000;
const OTHERWISE_MS = 30_000;

export function DevicesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const links = useAppSelector(selectDeviceLinks);
  const [failure, setFailure] = useState<string | null>(null);
  const refresh = useCallback(
    () => dispatch(refreshDevices()).then((problem) => setFailure(problem && problemText(problem))),
    [dispatch],
  );
  const interval = links.some(isAwaitingFirstSync) && !failure ? WHILE_WAITING_MS : OTHERWISE_MS;

  useEffect(() => void refresh(), [refresh]);
  useEffect(() => {
    const timer = setInterval(() => void refresh(), interval);
    return () => clearInterval(timer);
  }, [refresh, interval]);

  return (
    <Screen title={t('devices.title')} subtitle={t('devices.intro')}>
      {failure && (
        <Notice
          live
          tone="amber"
          icon="wifi-off"
          message={failure}
          actions={[{ label: t('common.tryAgain'), onPress: refresh }]}
        />
      )}
      {links.length === 0 && !failure && <Loading />}
      {links.map((link) => (
        <DeviceCard key={link.provider} link={link} />
      ))}
    </Screen>
  );
}
