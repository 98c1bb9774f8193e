import type { AccountView } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Lock, LogOut, Trash2 } from 'react-feather';
import { useRevalidator } from 'react-router';
import { signOut } from '../api/account';
import { Button, LinkButton, Page } from '../components';
import { t } from '../i18n';
import { InvitedCard } from './InvitedCard';
import { OpenAppCard } from './OpenAppCard';
import { PlanCard } from './PlanCard';

export function AccountPage({ account }: { account: AccountView }): ReactElement {
  const { revalidate } = useRevalidator();
  const { displayName, email } = account.user;
  return (
    <Page title={t('account.title', { name: displayName })} lead={t('account.signedInAs', { email })}>
      <PlanCard account={account} onChanged={revalidate} />
      {account.planActive ? <OpenAppCard /> : <InvitedCard />}
      <section className="card">
        <h2>{t('account.heading')}</h2>
        <LinkButton to="/password" label={t('password.title')} icon={Lock} variant="outline" />
        <LinkButton to="/delete" label={t('deletion.title')} icon={Trash2} variant="outline" />
        <Button
          label={t('account.signOut')}
          icon={LogOut}
          variant="outline"
          onClick={() => signOut().then(revalidate)}
        />
      </section>
    </Page>
  );
}
