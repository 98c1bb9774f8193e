import { emergencyNumberSchema } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field, Screen, useLeaveGuard } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { emergencyNumberOf } from '../../store/preferences/selectors';
import { useEmergencyNumber } from './Emergency';

export function EmergencyNumberScreen({ navigation }: ScreenProps<'EmergencyNumber'>): ReactElement {
  const dispatch = useAppDispatch();
  const current = useEmergencyNumber();
  const regional = emergencyNumberOf(null);
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string>();
  const allowLeave = useLeaveGuard(typed !== current);

  const keep = (number: string): void => {
    // Null follows the phone, should its region change.
    dispatch(preferencesChanged({ emergencyNumber: number === regional ? null : number }));
    allowLeave();
    navigation.goBack();
  };
  const save = (): void => {
    const number = emergencyNumberSchema.safeParse(typed);
    if (number.success) keep(number.data);
    else setError(number.error.issues[0]?.message);
  };

  return (
    <Screen title={t('settings.emergencyNumber')}>
      <Card>
        <Field
          label={t('emergencyNumber.field')}
          hint={t('emergencyNumber.hint', { number: regional })}
          value={typed}
          onChangeText={setTyped}
          error={error}
          inputMode="tel"
          onSubmitEditing={save}
        />
        <Button icon="check" label={t('common.save')} onPress={save} />
        {current !== regional && (
          <Button
            variant="outline"
            label={t('emergencyNumber.reset', { number: regional })}
            onPress={() => keep(regional)}
          />
        )}
      </Card>
    </Screen>
  );
}
