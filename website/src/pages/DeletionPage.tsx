import { type AccountView, DAY_MS, ERASURE_DELAY_DAYS } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Trash2 } from 'react-feather';
import { useLoaderData } from 'react-router';
import { z } from 'zod';
import { requestDeletion } from '../api/account';
import { Field, Form, LinkButton, Notice, Page } from '../components';
import { longDate, t } from '../i18n';

const confirmationSchema = z.object({ confirmed: z.boolean().refine(Boolean, t('deletion.confirmNeeded')) });

export function DeletionPage(): ReactElement {
  const { email } = useLoaderData<AccountView>().user;
  const [requestedAt, setRequestedAt] = useState<number>();
  if (requestedAt) return <LockedPage requestedAt={requestedAt} />;
  return (
    <Page title={t('deletion.title')} lead={t('deletion.lead', { email })} back>
      <div className="card">
        <ul className="points stack close">
          <li>{t('deletion.locks')}</li>
          <li>{t('deletion.phones')}</li>
          <li>{t('deletion.erases', { days: ERASURE_DELAY_DAYS })}</li>
        </ul>
        <Form
          schema={confirmationSchema}
          initial={{ confirmed: false }}
          submit={{ label: t('deletion.submit'), icon: Trash2, variant: 'danger' }}
          onSubmit={() => requestDeletion().then(setRequestedAt)}
        >
          <Field name="confirmed" type="checkbox" label={t('deletion.confirm')} />
        </Form>
        <LinkButton to="/" label={t('deletion.keep')} variant="outline" />
      </div>
    </Page>
  );
}

function LockedPage({ requestedAt }: { requestedAt: number }): ReactElement {
  const erased = longDate(requestedAt + ERASURE_DELAY_DAYS * DAY_MS);
  return (
    <Page title={t('deletion.doneTitle')}>
      <Notice message={t('deletion.done', { requested: longDate(requestedAt), erased })} />
      <LinkButton to="/" replace label={t('site.toFront')} variant="outline" />
    </Page>
  );
}
