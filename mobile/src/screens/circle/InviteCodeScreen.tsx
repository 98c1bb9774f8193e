import { type CirclePerson, dayOf, formatInviteCode } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field, Notice, Screen, Stack, Text } from '../../components';
import { shareText } from '../../device/shareSheet';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnCircle, useWaiting } from '../../store/circle';
import { linkToJoin } from '../../store/feed';
import { websiteName } from '../../store/session/selectors';
import { longDay } from '../../utils';
import { WaitingCard } from '../help/WaitingCard';

export function InviteCodeScreen({ navigation, route }: ScreenProps<'CircleInviteCode'>): ReactElement {
  const { personId } = route.params;
  const circle = useOwnCircle();
  const person = circle?.people.find(({ id }) => id === personId);
  const waiting = useWaiting('invite').find(({ id }) => id === personId);
  const name = person?.name ?? waiting?.payload.name;

  return (
    <Screen title={name ? t('invite.for', { name }) : t('common.invite')}>
      {circle && person?.invite && (
        <InviteCode owner={circle.ownerName} name={person.name} invite={person.invite} />
      )}
      {person?.status === 'active' && (
        <Notice live tone="green" icon="user-check" message={t('invite.joined', { name: person.name })} />
      )}
      {!person && waiting && <WaitingCard item={waiting} title={t('invite.codeLater')} />}
      {!person && !waiting && <Notice live message={t('invite.gone')} />}
      <Button variant="tinted" label={t('common.done')} onPress={navigation.goBack} />
    </Screen>
  );
}

interface InviteCodeProps {
  owner: string;
  name: string;
  invite: NonNullable<CirclePerson['invite']>;
}

function InviteCode({ owner, name, invite }: InviteCodeProps): ReactElement {
  const [hasNoSheet, setHasNoSheet] = useState(false);
  const code = formatInviteCode(invite.code);
  const link = linkToJoin(invite.code);
  const day = longDay(dayOf(invite.expiresAt));
  const send = async (): Promise<void> =>
    setHasNoSheet(!(await shareText(t('invite.message', { owner, link, code, day }))));

  return (
    <>
      <Text>{t('invite.next', { name })}</Text>
      <Button icon="send" label={t('invite.send')} onPress={send} />
      {hasNoSheet && <Notice live tone="amber" message={t('invite.noShareSheet')} />}
      <Card>
        <Stack gap="xs">
          <Text color="quiet">{t('invite.code')}</Text>
          <Text selectable variant="title" color="brand" testID="invite-code">
            {code}
          </Text>
          <Text color="quiet">{t('invite.whereToType', { site: websiteName() })}</Text>
        </Stack>
        <Field readOnly multiline selectTextOnFocus label={t('invite.link')} value={link} />
        <Text color="quiet">{t('invite.until', { day })}</Text>
      </Card>
    </>
  );
}
