import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { LinkButton, Page } from '../components';
import { t } from '../i18n';
import { SignInCard } from './entryForms';

export function SignInPage(): ReactElement {
  const navigate = useNavigate();
  return (
    <Page title={t('signIn.title')} back>
      <SignInCard label={t('signIn.title')} onEntered={() => navigate('/', { replace: true })} />
      <LinkButton to="/sign-up" label={t('signUp.title')} variant="outline" />
    </Page>
  );
}
