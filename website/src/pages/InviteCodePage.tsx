import { inviteCodeSchema } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { previewInvite } from '../api/invites';
import { Field, Form, Page, VERBATIM } from '../components';
import { t } from '../i18n';

const codeSchema = z.object({ code: inviteCodeSchema });

/** For someone who was read the code, and has no link to open. */
export function InviteCodePage(): ReactElement {
  const navigate = useNavigate();
  // Checked here first, so that a mistyped code stays in its field to be mended.
  async function open({ code }: { code: string }): Promise<void> {
    await previewInvite(code);
    await navigate(`/join/${code}`);
  }
  return (
    <Page title={t('inviteCode.title')} lead={t('inviteCode.lead')} back>
      <div className="card">
        <Form
          schema={codeSchema}
          initial={{ code: '' }}
          submit={{ label: t('inviteCode.submit') }}
          onSubmit={open}
        >
          <Field
            name="code"
            label={t('inviteCode.field')}
            hint={t('inviteCode.hint')}
            autoComplete="off"
            {...VERBATIM}
            autoCapitalize="characters"
          />
        </Form>
      </div>
    </Page>
  );
}
