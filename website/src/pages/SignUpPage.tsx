import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { LinkButton, Page } from '../components';
import { t } from '../i18n';
import { SignUpCard } from './entryForms';

export function SignUpPage(): ReactElement {
  const navigate = useNavigate();
  return (
    <Page title={t('signUp.title')} back>
      <SignUpCard label={t('signUp.submit')} onEntered={() => navigate('/', { replace: true })} />
      <LinkButton to="/sign-in" label={t('signUp.haveAccount')} variant="outline" />
    </Page>
  );
}
