import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { t } from '../../i18n';

export function AdviceDisclaimer(): ReactElement {
  return <Notice message={t('labels.disclaimer')} />;
}
