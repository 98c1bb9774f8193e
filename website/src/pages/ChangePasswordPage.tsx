import { passwordChangeSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { changePassword } from '../api/account';
import { Form, Page, PasswordField } from '../components';
import { t } from '../i18n';
import { PasswordChangedPage } from './PasswordChangedPage';

export function ChangePasswordPage(): ReactElement {
  const [done, setDone] = useState(false);
  if (done) return <PasswordChangedPage />;
  return (
    <Page title={t('password.title')} lead={t('password.note')} back>
      <div className="card">
        <Form
          schema={passwordChangeSchema}
          initial={{ currentPassword: '', newPassword: '' }}
          submit={{ label: t('password.submit') }}
          onSubmit={(form) => changePassword(form).then(() => setDone(true))}
        >
          <PasswordField name="currentPassword" label={t('field.currentPassword')} />
          <PasswordField name="newPassword" label={t('field.newPassword')} isNew />
        </Form>
      </div>
    </Page>
  );
}
