import type { ReactElement } from 'react';
import { Row } from '../../components';
import { t } from '../../i18n';

export function ShowMoreRow({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  return <Row title={t('help.showOlder', { count })} expanded={false} onPress={onPress} />;
}
