import { dayOf, fieldMessages, medicineKind, signInSchema } from '@home-safety/domain';
import { type ReactElement, useRef, useState } from 'react';
import {
  Button,
  Card,
  Field,
  type FieldHandle,
  Heading,
  IconBadge,
  Notice,
  Screen,
  Text,
  useConfirm,
} from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectRecords } from '../../store/records';
import { signIn, type SignInFailure } from '../../store/session/actions';
import { selectUser, websiteName } from '../../store/session/selectors';
import type { SessionState } from '../../store/session/sessionSlice';
import { firstName, monthDay } from '../../utils';
import { problemText } from '../shared/problemText';
import { Emergency } from './Emergency';
import { leavingWarning } from './leavingWarning';

function deletionText(requestedAt: number | undefined): string {
  if (requestedAt === undefined) return t('signIn.deletedNoDate');
  return t('signIn.deleted', { day: monthDay(dayOf(requestedAt), dayOf(Date.now())) });
}

function endText({ reason, requestedAt }: NonNullable<SessionState['ended']>): string {
  if (reason === 'deleted') return deletionText(requestedAt);
  return t(reason === 'plan_inactive' ? 'signIn.noPlan' : 'signIn.ended');
}

function failureText(failure: SignInFailure): string {
  if (failure.kind === 'noPlan') return t('signIn.noPlan');
  return failure.code === 'deleted' ? deletionText(failure.requestedAt) : problemText(failure);
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const held = useAppSelector(selectUser);
  const ended = useAppSelector((state) => state.session.ended);
  const hasMedicines = useAppSelector((state) => selectRecords(state, medicineKind).length > 0);
  const passwordField = useRef<FieldHandle>(null);
  const [email, setEmail] = useState(held?.email ?? '');
  const [password, setPassword] = useState('');
  const [showsPassword, setShowsPassword] = useState(false);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [failure, setFailure] = useState<SignInFailure>();
  const [busy, setBusy] = useState(false);

  const confirmSwitch = (): Promise<boolean> => {
    const name = firstName(held?.displayName ?? '');
    return confirm({
      title: t('signIn.switch.title', { name }),
      message: leavingWarning(store.getState()),
      confirmLabel: t('signIn.switch.confirm', { name }),
    });
  };

  const submit = async (): Promise<void> => {
    if (busy) return;
    const form = signInSchema.safeParse({ email, password });
    setErrors(form.success ? {} : fieldMessages(form.error));
    setFailure(undefined);
    if (!form.success) return;
    setBusy(true);
    setFailure(await dispatch(signIn(form.data, confirmSwitch)));
    setBusy(false);
  };

  return (
    <Screen onBack={null} pinned={<Emergency />}>
      <IconBadge icon="home" />
      <Heading kind="title" align="center">
        {t('app.name')}
      </Heading>
      {!ended && (
        <Text color="quiet" align="center">
          {t('signIn.welcome')}
        </Text>
      )}
      {ended && !failure && <Notice tone="amber" icon="info" message={endText(ended)} live />}
      {hasMedicines && (
        <Button
          variant="outline"
          icon="clock"
          label={t('signIn.doses')}
          onPress={() => navigation.navigate('Doses', { doseIds: [] })}
        />
      )}
      <Card>
        <Field
          label={t('signIn.email')}
          value={email}
          onChangeText={setEmail}
          error={errors.email}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <Field
          ref={passwordField}
          label={t('signIn.password')}
          value={password}
          onChangeText={setPassword}
          error={errors.password}
          secureTextEntry={!showsPassword}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
        <Button
          variant="tinted"
          icon={showsPassword ? 'eye-off' : 'eye'}
          label={t(showsPassword ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setShowsPassword(!showsPassword)}
        />
        {failure && <Notice tone="red" icon="alert-circle" message={failureText(failure)} />}
        <Button large icon="log-in" label={t('signIn.submit')} busy={busy} onPress={submit} />
      </Card>
      <Text color="quiet">{t('signIn.website', { site: websiteName() })}</Text>
    </Screen>
  );
}
