import { type AccountView, planStartSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Gift } from 'react-feather';
import { useFormContext } from 'react-hook-form';
import { fetchLocalPlanCode, startPlan } from '../api/account';
import { problemOf } from '../api/client';
import { Button, Field, Form, VERBATIM } from '../components';
import { longDate, t } from '../i18n';

export function PlanCard(props: { account: AccountView; onChanged: () => Promise<void> }): ReactElement {
  const { account, onChanged } = props;
  const [hasCode, setHasCode] = useState(false);
  const { tag, detail } = describePlan(account);

  async function submit({ code }: { code: string }): Promise<void> {
    await startPlan(code);
    await onChanged();
    setHasCode(false);
  }

  return (
    <section className="card">
      <div className="inline spread">
        <h2>{t('plan.heading')}</h2>
        <span className={`tag ${account.planActive ? 'tone-green' : 'tone-amber'}`}>{tag}</span>
      </div>
      <p role="status">{detail}</p>
      {account.planActive && !hasCode ? (
        <Button label={t('plan.haveCode')} variant="outline" onClick={() => setHasCode(true)} />
      ) : (
        <Form
          schema={planStartSchema}
          initial={{ code: '' }}
          submit={{ label: t(account.ownPlanActive ? 'plan.extend' : 'plan.start') }}
          onSubmit={submit}
        >
          <Field
            name="code"
            label={t('plan.code')}
            hint={t('plan.codeHint')}
            autoComplete="off"
            autoFocus={hasCode}
            {...VERBATIM}
            autoCapitalize="characters"
          />
          {account.offersPlanCode && <LocalCodeOffer />}
        </Form>
      )}
    </section>
  );
}

function describePlan({ planActive, ownPlanActive, planEndsAt }: AccountView): {
  tag: string;
  detail: string;
} {
  const date = longDate(planEndsAt ?? 0);
  if (ownPlanActive) return { tag: t('plan.active'), detail: t('plan.activeUntil', { date }) };
  if (planActive) return { tag: t('plan.covered'), detail: t('plan.coveredDetail') };
  return { tag: t('plan.none'), detail: planEndsAt ? t('plan.ended', { date }) : t('plan.noneDetail') };
}

function LocalCodeOffer(): ReactElement {
  const { setValue, setError, setFocus } = useFormContext<{ code: string }>();
  async function fillIn(): Promise<void> {
    try {
      setValue('code', await fetchLocalPlanCode(), { shouldValidate: true });
      setFocus('code');
    } catch (error) {
      setError('code', { message: problemOf(error).message });
    }
  }
  return (
    <div className="stack close">
      <p className="quiet">{t('plan.localOffer')}</p>
      <Button label={t('plan.localButton')} icon={Gift} variant="tinted" onClick={fillIn} />
    </div>
  );
}
