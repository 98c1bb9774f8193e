import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Screen, Text } from '../../components';
import { t } from '../../i18n';
import { EmergencyCall } from './Emergency';

export interface TroubleScreenProps {
  cause: 'slow' | 'launch' | 'crash';
  emergencyNumber: string;
  onRetry?: () => void;
}

/** Stands in for the whole app when it cannot run, and keeps Emergency usable. */
export function TroubleScreen({ cause, emergencyNumber, onRetry }: TroubleScreenProps): ReactElement {
  return (
    <Screen
      onBack={null}
      title={t(`trouble.${cause}.title`)}
      pinned={<EmergencyCall number={emergencyNumber} />}
    >
      <Text>{t(`trouble.${cause}.message`)}</Text>
      {cause === 'slow' && Platform.OS === 'web' && <Text>{t('trouble.slow.otherTab')}</Text>}
      {onRetry && (
        <Button
          large
          label={t(cause === 'crash' ? 'trouble.crash.action' : 'common.tryAgain')}
          onPress={onRetry}
        />
      )}
    </Screen>
  );
}
