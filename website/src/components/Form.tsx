import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { problemOf } from '../api/client';
import { t } from '../i18n';
import { Button, type ButtonLook } from './Button';
import { Notice } from './Notice';

interface FormProps<Typed extends FieldValues, Parsed> {
  /** The same schema that the server checks with. */
  schema: z.ZodType<Parsed, Typed>;
  initial: NoInfer<Typed>;
  submit: ButtonLook;
  onSubmit: (values: Parsed) => Promise<void>;
  children?: ReactNode;
}

/** Sends once at a time, keeps what was typed, and puts each refusal beside its field. */
export function Form<Typed extends FieldValues, Parsed>(props: FormProps<Typed, Parsed>): ReactElement {
  const { schema, initial, submit, onSubmit, children } = props;
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const [failure, setFailure] = useState<string>();
  const busy = form.formState.isSubmitting;

  const send = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const { message, fields = {} } = problemOf(error);
      const ours = Object.entries(fields).filter(([name]) => name in initial);
      for (const [name, text] of ours)
        form.setError(name as Path<Typed>, { message: text }, { shouldFocus: true });
      if (ours.length === 0) setFailure(message);
    }
  });

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          if (busy) return;
          setFailure(undefined);
          void send(event);
        }}
      >
        {children}
        {failure && <Notice tone="red" message={failure} />}
        <Button
          {...submit}
          type="submit"
          label={busy ? t('site.working') : submit.label}
          aria-disabled={busy}
        />
      </form>
    </FormProvider>
  );
}
