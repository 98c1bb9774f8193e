import type { ReactElement } from 'react';
import { NothingYet, Screen } from '../../components';
import { t } from '../../i18n';

export function MedicineGone(): ReactElement {
  return (
    <Screen title={t('medicines.title')}>
      <NothingYet icon="file-text" title={t('medicines.gone.title')} message={t('medicines.gone.message')} />
    </Screen>
  );
}
