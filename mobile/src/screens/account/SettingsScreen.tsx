import type { ReactElement } from 'react';
import {
  Card,
  Choices,
  Heading,
  Initials,
  Notice,
  Row,
  RowGroup,
  Screen,
  Stack,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { type Preferences, preferencesChanged } from '../../store/preferences/preferencesSlice';
import { selectWeightUnit } from '../../store/preferences/selectors';
import { signOut } from '../../store/session/actions';
import { selectHasOwnPlan, selectUser } from '../../store/session/selectors';
import { useEmergencyNumber } from './Emergency';
import { leavingWarning } from './leavingWarning';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const user = useAppSelector(selectUser);
  const isMember = useAppSelector(selectHasOwnPlan);
  const { textBoost, reminderSound } = useAppSelector((state) => state.preferences);
  const weightUnit = useAppSelector(selectWeightUnit);
  const number = useEmergencyNumber();
  const change = (preferences: Partial<Preferences>): void => void dispatch(preferencesChanged(preferences));

  const askToSignOut = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('signOut.title'),
      message: leavingWarning(store.getState()),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('signOut.cancel'),
    });
    if (agreed) await dispatch(signOut());
  };

  return (
    <Screen title={t('settings.title')}>
      {user && (
        <Card>
          <Initials name={user.displayName} />
          <Stack gap="xs">
            <Text variant="heading">{user.displayName}</Text>
            <Text color="quiet">{user.email}</Text>
          </Stack>
        </Card>
      )}

      <Heading kind="section">{t('settings.display')}</Heading>
      <RowGroup>
        <SwitchRow
          icon="type"
          title={t('settings.textBoost')}
          value={textBoost}
          onChange={(value) => change({ textBoost: value })}
        />
        {isMember && (
          <SwitchRow
            icon="bell"
            title={t('settings.reminderSound')}
            value={reminderSound}
            onChange={(value) => change({ reminderSound: value })}
          />
        )}
      </RowGroup>
      <Card>
        <Choices
          label={t('settings.units')}
          options={(['lb', 'kg'] as const).map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={weightUnit}
          onChange={(value) => change({ weightUnit: value })}
        />
      </Card>

      <Heading kind="section">{t('settings.safety')}</Heading>
      <RowGroup>
        <Row
          icon="phone-call"
          title={t('settings.emergencyNumber')}
          detail={number}
          onPress={() => navigation.navigate('EmergencyNumber')}
        />
      </RowGroup>
      <Notice icon="info" message={t('app.notMedical', { number })} />

      <Heading kind="section">{t('settings.account')}</Heading>
      <RowGroup>
        <Row
          icon="trash-2"
          tone="red"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('Deletion')}
        />
        <Row icon="log-out" title={t('signOut.action')} onPress={askToSignOut} />
      </RowGroup>
    </Screen>
  );
}
