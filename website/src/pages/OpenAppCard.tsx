import type { ReactElement } from 'react';
import { Smartphone } from 'react-feather';
import { type ButtonLook, LinkButton } from '../components';
import { t } from '../i18n';

export function OpenAppCard({ variant }: Pick<ButtonLook, 'variant'>): ReactElement {
  return (
    <section className="card">
      <h2>{t('app.heading')}</h2>
      <p>{t('app.detail')}</p>
      <LinkButton to="/app/" reloadDocument label={t('app.open')} icon={Smartphone} variant={variant} />
    </section>
  );
}
