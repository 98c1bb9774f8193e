import { pharmacyFormSchema, toDialUri } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import {
  Button,
  Card,
  Field,
  Screen,
  Stack,
  SwitchRow,
  Text,
  useConfirm,
  useLeaveGuard,
} from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { deletePharmacy, savePharmacy, usePharmacies } from '../../store/pharmacy';
import { announce } from '../../utils';
import { usePhoneText, useRegion } from './usePhoneText';

export function PharmacyEditScreen({ navigation, route }: ScreenProps<'PharmacyEdit'>): ReactElement {
  const { pharmacyId } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const region = useRegion();
  const phoneText = usePhoneText();
  const pharmacies = usePharmacies();
  const [saved] = useState(() => pharmacies.find(({ id }) => id === pharmacyId));
  const [initial] = useState({ name: saved?.name ?? '', phone: saved ? phoneText(saved) : '' });
  const [name, setName] = useState(initial.name);
  const [phone, setPhone] = useState(initial.phone);
  const [makeUsual, setMakeUsual] = useState(false);
  const [errors, setErrors] = useState<{ name?: string[]; phone?: string[] }>({});
  const allowLeave = useLeaveGuard(name !== initial.name || phone !== initial.phone || makeUsual);
  const dialUri = toDialUri(phone, region);
  const usual = pharmacies[0];

  function leave(): void {
    allowLeave();
    navigation.goBack();
  }

  async function save(): Promise<void> {
    const form = pharmacyFormSchema(region).safeParse({ name, phone });
    if (!form.success) return setErrors(z.flattenError(form.error).fieldErrors);
    if (!(await dispatch(savePharmacy({ id: pharmacyId, ...form.data }, makeUsual)))) return;
    announce(t('pharmacy.edit.saved', { name: form.data.name }));
    leave();
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('pharmacy.remove.title', { name: initial.name }),
      message: t(pharmacies.length > 1 ? 'pharmacy.remove.message' : 'pharmacy.remove.last'),
      confirmLabel: t('pharmacy.remove.confirm'),
      danger: true,
    });
    if (agreed && (await dispatch(deletePharmacy(pharmacyId)))) leave();
  }

  return (
    <Screen
      title={t(saved ? 'pharmacy.edit.title' : 'pharmacy.add')}
      footer={<Button icon="check" label={t('common.save')} onPress={save} />}
    >
      <Card>
        <Field
          label={t('pharmacy.edit.name')}
          value={name}
          error={errors.name?.[0]}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={(text) => {
            setName(text);
            setErrors({ phone: errors.phone });
          }}
        />
        <Field
          label={t('pharmacy.edit.phone')}
          hint={t('pharmacy.edit.phoneHint')}
          value={phone}
          error={errors.phone?.[0]}
          inputMode="tel"
          // Autofill would offer the member's own number.
          autoComplete="off"
          onChangeText={(text) => {
            setPhone(text);
            setErrors({ name: errors.name });
          }}
        />
        {dialUri && (
          <Stack gap="xs" aria-live="polite">
            <Text color="quiet">{t('pharmacy.edit.willCall')}</Text>
            <Text variant="subtitle">{phoneText({ dialUri })}</Text>
          </Stack>
        )}
        {usual && usual.id !== pharmacyId && (
          <SwitchRow
            title={t('pharmacy.edit.usual')}
            detail={t('pharmacy.edit.usualDetail')}
            value={makeUsual}
            onChange={setMakeUsual}
          />
        )}
      </Card>
      {saved && <Button variant="danger" icon="trash-2" label={t('pharmacy.remove')} onPress={remove} />}
    </Screen>
  );
}
