import { signInSchema, signUpSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { signIn, signUp } from '../api/account';
import { Button, EmailField, Field, Form, Notice, PasswordField } from '../components';
import { t } from '../i18n';

interface EntryProps {
  label: string;
  /** Runs once they are signed in. Its failure is shown on the form. */
  onEntered: () => Promise<void> | void;
}

export function SignUpCard({ label, onEntered, name = '' }: EntryProps & { name?: string }): ReactElement {
  return (
    <div className="card">
      <Form
        schema={signUpSchema}
        initial={{ displayName: name, email: '', password: '' }}
        submit={{ label }}
        onSubmit={(form) => signUp(form).then(onEntered)}
      >
        <Field name="displayName" label={t('field.name')} hint={t('field.nameHint')} autoComplete="name" />
        <EmailField />
        <PasswordField name="password" label={t('field.password')} isNew />
      </Form>
    </div>
  );
}

export function SignInCard({ label, onEntered }: EntryProps): ReactElement {
  const [forgot, setForgot] = useState(false);
  return (
    <div className="card">
      <Form
        schema={signInSchema}
        initial={{ email: '', password: '' }}
        submit={{ label }}
        onSubmit={(form) => signIn(form).then(onEntered)}
      >
        <EmailField />
        <PasswordField name="password" label={t('field.password')} />
      </Form>
      <Button
        label={t('signIn.forgot')}
        variant="outline"
        aria-expanded={forgot}
        onClick={() => setForgot(true)}
      />
      {forgot && <Notice message={t('signIn.forgotHelp')} />}
    </div>
  );
}
