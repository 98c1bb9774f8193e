import { CIRCLE_ROLES, type CircleRole, inviteFormSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button, Card, Choices, Field, Notice, Screen, useLeaveGuard } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { invitePerson } from '../../store/feed';

const ROLE_CHOICES = CIRCLE_ROLES.map((value) => ({ value, label: t(`people.role.${value}`) }));

export function InviteScreen({
  navigation,
  route: { params: expired },
}: ScreenProps<'CircleInvite'>): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState(expired?.name ?? '');
  const [role, setRole] = useState<CircleRole | undefined>(expired?.role);
  const [wasTried, setTried] = useState(false);
  const allowLeave = useLeaveGuard(name.trim() !== (expired?.name ?? ''));

  const form = inviteFormSchema.safeParse({ name, role });
  const errors = wasTried && form.error ? z.flattenError(form.error).fieldErrors : {};

  const invite = async (): Promise<void> => {
    setTried(true);
    const personId = form.success && (await dispatch(invitePerson(form.data, expired?.expiredId)));
    if (!personId) return;
    allowLeave();
    navigation.replace('CircleInviteCode', { personId });
  };

  return (
    <Screen
      title={t('invite.title')}
      footer={<Button icon="user-plus" label={t('invite.make')} onPress={invite} />}
    >
      <Card>
        <Field
          label={t('invite.name')}
          value={name}
          onChangeText={setName}
          error={errors.name?.[0]}
          autoCapitalize="words"
          autoComplete="off"
        />
        <Choices
          stacked
          label={t('invite.role')}
          options={ROLE_CHOICES}
          value={role}
          onChange={setRole}
          error={errors.role?.[0]}
        />
      </Card>
      <Notice icon="lock" message={t('invite.explain')} />
    </Screen>
  );
}
