import type { ReactElement } from 'react';
import { RefreshCw } from 'react-feather';
import { useRevalidator, useRouteError } from 'react-router';
import { problemOf } from '../api/client';
import { Button, LinkButton, Notice, Page } from '../components';
import { t } from '../i18n';

export function LoadingPage(): ReactElement {
  return <Page title={t('site.loading')} />;
}

export function ProblemPage(): ReactElement {
  const { revalidate, state } = useRevalidator();
  const { message } = problemOf(useRouteError());
  return (
    <Page title={t('problem.title')}>
      <Notice tone="red" message={message} />
      <Button
        label={t(state === 'idle' ? 'problem.retry' : 'site.working')}
        icon={RefreshCw}
        onClick={revalidate}
      />
    </Page>
  );
}

export function NotFoundPage(): ReactElement {
  return (
    <Page title={t('notFound.title')} lead={t('notFound.detail')}>
      <LinkButton to="/" label={t('site.toFront')} />
    </Page>
  );
}
