import type { AccountView, InvitePreview } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { type LoaderFunctionArgs, useLoaderData, useRevalidator } from 'react-router';
import { z } from 'zod';
import { fetchAccount, signOut } from '../api/account';
import { problemOf } from '../api/client';
import { acceptInvite, previewInvite } from '../api/invites';
import { Button, Form, LinkButton, Notice, Page, Wrappable } from '../components';
import { t } from '../i18n';
import { SignInCard, SignUpCard } from './entryForms';
import { OpenAppCard } from './OpenAppCard';

interface OpenInvite {
  code: string;
  invite: InvitePreview;
  account: AccountView | null;
}

type Loaded = OpenInvite | { refusal: string };

/** A refusal is the page's content. Any other failure goes to the page that offers another try. */
export async function loadInvite({ params: { code = '' } }: LoaderFunctionArgs): Promise<Loaded> {
  try {
    const [invite, account] = await Promise.all([previewInvite(code), fetchAccount()]);
    return { code, invite, account };
  } catch (error) {
    const { status = 500, message } = problemOf(error);
    if (status >= 429) throw error;
    return { refusal: message };
  }
}

export function JoinPage(): ReactElement {
  const loaded = useLoaderData<Loaded>();
  if ('invite' in loaded) return <Invitation {...loaded} />;
  return (
    <Page title={t('join.refusedTitle')}>
      <Notice tone="red" message={loaded.refusal} />
      <p>{t('join.alreadyJoined')}</p>
      <LinkButton to="/app/" reloadDocument label={t('app.open')} variant="outline" />
    </Page>
  );
}

const nothingToType = z.object({});

function Invitation({ code, invite, account }: OpenInvite): ReactElement {
  const { revalidate } = useRevalidator();
  const [step, setStep] = useState<'signUp' | 'signIn' | 'joined'>('signUp');
  const names = { owner: invite.ownerName, name: invite.name };
  const join = (): Promise<void> => acceptInvite(code).then(() => setStep('joined'));

  if (step === 'joined')
    return (
      <Page title={t('join.doneTitle', names)} lead={t('join.done', names)}>
        <OpenAppCard />
      </Page>
    );
  return (
    <Page title={t('join.title', names)} lead={t(`join.${invite.role}`, names)}>
      <p>{t('join.detail', names)}</p>
      {account ? (
        <div className="card">
          <p>
            <Wrappable text={t('account.signedInAs', { email: account.user.email })} />
          </p>
          <Form schema={nothingToType} initial={{}} submit={{ label: t('join.accept') }} onSubmit={join} />
          <Button label={t('join.notMe')} variant="outline" onClick={() => signOut().then(revalidate)} />
        </div>
      ) : (
        <>
          <Button
            label={t(step === 'signUp' ? 'signUp.haveAccount' : 'join.needAccount')}
            variant="outline"
            onClick={() => setStep(step === 'signUp' ? 'signIn' : 'signUp')}
          />
          {step === 'signUp' ? (
            <SignUpCard label={t('join.signUp')} name={invite.name} onEntered={join} />
          ) : (
            <SignInCard label={t('join.signIn')} onEntered={join} />
          )}
        </>
      )}
    </Page>
  );
}
