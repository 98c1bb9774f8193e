import { passwordResetSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { useLocation } from 'react-router';
import { resetPassword } from '../api/account';
import { Form, Notice, Page, PasswordField } from '../components';
import { t } from '../i18n';
import { PasswordChangedPage } from './PasswordChangedPage';

const formSchema = passwordResetSchema.pick({ newPassword: true });

export function ResetPasswordPage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const [usedToken, setUsedToken] = useState<string>();
  if (usedToken === token) return <PasswordChangedPage />;
  return (
    <Page title={t('reset.title')} lead={t('password.note')}>
      {token ? (
        <div className="card">
          <Form
            schema={formSchema}
            initial={{ newPassword: '' }}
            submit={{ label: t('password.submit') }}
            onSubmit={({ newPassword }) => resetPassword(token, newPassword).then(() => setUsedToken(token))}
          >
            <PasswordField name="newPassword" label={t('field.newPassword')} isNew />
          </Form>
        </div>
      ) : (
        <Notice tone="red" message={t('reset.incomplete')} />
      )}
    </Page>
  );
}
