import type { ReactElement } from 'react';
import { Clock, Home, LogIn, UserPlus, Users } from 'react-feather';
import { LinkButton, Page } from '../components';
import { t } from '../i18n';
import { InvitedCard } from './InvitedCard';
import { OpenAppCard } from './OpenAppCard';

const POINTS = [
  ['rooms', Home],
  ['medicines', Clock],
  ['circle', Users],
] as const;

export function WelcomePage(): ReactElement {
  return (
    <Page title={t('welcome.title')} lead={t('welcome.lead')}>
      <LinkButton to="/sign-up" label={t('signUp.title')} icon={UserPlus} />
      <LinkButton to="/sign-in" label={t('signIn.title')} icon={LogIn} variant="outline" />
      <InvitedCard />
      <div className="card">
        {POINTS.map(([point, Glyph]) => (
          <div key={point} className="inline">
            <span className="icon-square tone-brand">
              <Glyph aria-hidden size={28} />
            </span>
            <div>
              <h2>{t(`welcome.${point}`)}</h2>
              <p className="quiet">{t(`welcome.${point}Detail`)}</p>
            </div>
          </div>
        ))}
      </div>
      <OpenAppCard variant="outline" />
    </Page>
  );
}
