import type { ReactElement } from 'react';
import { LinkButton, Notice, Page } from '../components';
import { t } from '../i18n';

export function PasswordChangedPage(): ReactElement {
  return (
    <Page title={t('password.doneTitle')}>
      <Notice tone="green" message={t('password.done')} />
      <LinkButton to="/" replace label={t('site.toAccount')} />
    </Page>
  );
}
