import { MIN_PASSWORD_LENGTH } from '@home-safety/domain';
import { type ComponentProps, type ReactElement, useId, useState } from 'react';
import { Eye, EyeOff } from 'react-feather';
import { useFormContext } from 'react-hook-form';
import { t } from '../i18n';
import { Button } from './Button';
import { Wrappable } from './Wrappable';

type FieldProps = ComponentProps<'input'> & { name: string; label: string; hint?: string };

/** For text that must reach the server exactly as it was typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: 'off', spellCheck: false };

export function Field({ name, label, hint, ...rest }: FieldProps): ReactElement {
  const id = useId();
  const { register, getFieldState, formState } = useFormContext();
  const error = getFieldState(name, formState).error?.message;
  const control = {
    id,
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-hint ${id}-error`,
    ...rest,
  };
  return (
    <div className="stack close">
      {rest.type === 'checkbox' ? (
        <label className="check inline">
          <input {...control} {...register(name)} />
          <span>{label}</span>
        </label>
      ) : (
        <>
          <label className="label" htmlFor={id}>
            {label}
          </label>
          {hint && (
            <p id={`${id}-hint`} className="quiet">
              {hint}
            </p>
          )}
          <input className="input" {...control} {...register(name)} />
        </>
      )}
      {error && (
        <p id={`${id}-error`} className="error" role="alert">
          <Wrappable text={error} />
        </p>
      )}
    </div>
  );
}

export function EmailField(): ReactElement {
  return (
    <Field name="email" label={t('field.email')} inputMode="email" autoComplete="username" {...VERBATIM} />
  );
}

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <div className="stack close">
      <Field
        type={shown ? 'text' : 'password'}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? t('field.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        {...VERBATIM}
        {...field}
      />
      <div className="inline">
        <Button
          label={t(shown ? 'field.hidePassword' : 'field.showPassword')}
          icon={shown ? EyeOff : Eye}
          variant="tinted"
          onClick={() => setShown(!shown)}
        />
      </div>
    </div>
  );
}
