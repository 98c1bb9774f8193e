import { inviteCodeSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field, IconBadge, NothingYet, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { joinCircle } from '../../store/circle';
import { announce } from '../../utils';
import { useAttempt } from './useAttempt';

export function JoinScreen({ navigation }: ScreenProps<'CircleJoin'>): ReactElement {
  const [typed, setTyped] = useState('');
  const [typo, setTypo] = useState<string>();
  const [welcome, setWelcome] = useState<string>();
  const { attempt, isBusy, failure } = useAttempt();

  const join = async (): Promise<void> => {
    const code = inviteCodeSchema.safeParse(typed);
    setTypo(code.error?.issues[0]?.message);
    if (!code.success) return;
    const outcome = await attempt(joinCircle(code.data));
    if (!outcome.ok) return;
    const words = t('join.done', { name: outcome.value.ownerName });
    setWelcome(words);
    announce(words);
  };

  return (
    <Screen title={t('join.title')}>
      {welcome ? (
        <NothingYet icon="user-check" title={welcome} message={t('join.done.message')}>
          <Button icon="home" label={t('help.gone.home')} onPress={() => navigation.popToTop()} />
        </NothingYet>
      ) : (
        <Card>
          <IconBadge icon="users" />
          <Field
            label={t('invite.code')}
            hint={t('join.hint')}
            value={typed}
            onChangeText={setTyped}
            error={typo ?? failure}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={join}
          />
          <Button icon="log-in" label={t('join.submit')} busy={isBusy} onPress={join} />
        </Card>
      )}
    </Screen>
  );
}
