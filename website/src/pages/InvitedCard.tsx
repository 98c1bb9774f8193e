import type { ReactElement } from 'react';
import { Users } from 'react-feather';
import { LinkButton } from '../components';
import { t } from '../i18n';

export function InvitedCard(): ReactElement {
  return (
    <section className="card">
      <h2>{t('invited.heading')}</h2>
      <p>{t('invited.detail')}</p>
      <LinkButton to="/join" label={t('invited.haveCode')} icon={Users} variant="outline" />
    </section>
  );
}
