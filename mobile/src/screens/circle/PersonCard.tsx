import { type CirclePerson, inviteHasExpired } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  Card,
  Heading,
  Initials,
  Inline,
  Notice,
  Stack,
  SwitchRow,
  Tag,
  Text,
  useConfirm,
  useTheme,
} from '../../components';
import { t } from '../../i18n';
import { removePerson, setLocationSharing } from '../../store/circle';
import { announce, useNow } from '../../utils';
import { useAttempt } from './useAttempt';

const STATUS_LOOKS = {
  active: { tone: 'green', icon: 'user-check' },
  invited: { tone: 'amber', icon: 'mail' },
  expired: { tone: 'red', icon: 'clock' },
} as const;

function useStatus({ status, invite }: CirclePerson): keyof typeof STATUS_LOOKS {
  const now = useNow();
  return invite && inviteHasExpired(invite, now) ? 'expired' : status;
}

export function PersonCard({
  person,
  isMe,
  children,
}: {
  person: CirclePerson;
  isMe?: boolean;
  children?: ReactNode;
}): ReactElement {
  const { isLargeText } = useTheme();
  const status = useStatus(person);
  return (
    <Card testID="person">
      <Inline>
        {!isLargeText && <Initials name={person.name} />}
        <Stack grow gap="xs">
          <Heading>{isMe ? t('people.you', { name: person.name }) : person.name}</Heading>
          <Inline wrap gap="sm">
            <Text color="quiet">{t(`people.role.${person.role}`)}</Text>
            <Tag label={t(`people.status.${status}`)} {...STATUS_LOOKS[status]} />
          </Inline>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}

/** Someone who has joined, as the member sees them. */
export function JoinedCard({ person }: { person: CirclePerson }): ReactElement {
  const { id, name } = person;
  const confirm = useConfirm();
  const { attempt, isBusy, failure } = useAttempt();

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('people.remove.title', { name }),
      message: t('people.remove.message'),
      confirmLabel: t('people.remove.confirm', { name }),
      danger: true,
    });
    if (agreed && (await attempt(removePerson(id))).ok) announce(t('people.remove.done', { name }));
  };

  return (
    <PersonCard person={person}>
      <SwitchRow
        title={t('people.location')}
        detail={t('people.location.detail')}
        name={t('people.location.name', { name })}
        value={person.shareLocation}
        disabled={isBusy}
        onChange={(on) => attempt(setLocationSharing(id, on))}
      />
      <Button
        variant="danger"
        icon="user-minus"
        label={t('people.remove')}
        name={t('help.named', { label: t('people.remove'), title: name })}
        onPress={remove}
      />
      {failure && <Notice tone="red" message={failure} />}
    </PersonCard>
  );
}

export function InvitedCard({ person }: { person: CirclePerson }): ReactElement {
  const { id, name, role } = person;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { attempt, isBusy, failure } = useAttempt();
  const hasExpired = useStatus(person) === 'expired';
  const action = t(hasExpired ? 'invite.again' : 'invite.show');

  const open = (): void =>
    hasExpired
      ? navigation.navigate('CircleInvite', { name, role, expiredId: id })
      : navigation.navigate('CircleInviteCode', { personId: id });

  const cancel = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('invite.cancel.title', { name }),
      message: t('invite.cancel.message'),
      confirmLabel: t('invite.cancel'),
      cancelLabel: t('invite.cancel.keep'),
      danger: true,
    });
    if (agreed && (await attempt(removePerson(id))).ok) announce(t('invite.cancel.done', { name }));
  };

  return (
    <PersonCard person={person}>
      <Button
        variant="outline"
        icon="send"
        label={action}
        name={t('help.named', { label: action, title: name })}
        onPress={open}
      />
      <Button
        variant="tinted"
        icon="x"
        label={t('invite.cancel')}
        name={t('help.named', { label: t('invite.cancel'), title: name })}
        busy={isBusy}
        onPress={cancel}
      />
      {failure && <Notice tone="red" message={failure} />}
    </PersonCard>
  );
}
