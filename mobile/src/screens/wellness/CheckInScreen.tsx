import {
  type CheckInErrors,
  type CheckInForm,
  checkInFormOf,
  type Day,
  dayOf,
  readCheckIn,
  type Readings,
  sameValue,
  WELLNESS_LIMITS,
} from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field, Heading, Loading, Notice, Screen, Text, useLeaveGuard } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWeightUnit } from '../../store/preferences/selectors';
import { saveCheckIn, useCheckIn } from '../../store/wellness';
import { announce, longDay } from '../../utils';
import { MoodPicker } from './MoodPicker';

const PRESSURES = ['systolic', 'diastolic'];

export function CheckInScreen(): ReactElement {
  // A check-in that is open at midnight stays with the day that it shows.
  const [day] = useState(() => dayOf(Date.now()));
  const { ready, checkIn } = useCheckIn(day);
  if (ready) return <CheckInFields day={day} saved={checkIn} />;
  return (
    <Screen title={t('checkIn.title')}>
      <Loading />
    </Screen>
  );
}

function CheckInFields({ day, saved }: { day: Day; saved: Readings | undefined }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const unit = useAppSelector(selectWeightUnit);
  const [opened] = useState(saved);
  const [form, setForm] = useState(() => checkInFormOf(opened, unit));
  const [errors, setErrors] = useState<CheckInErrors>({});
  const [tries, setTries] = useState(0);
  const allowLeave = useLeaveGuard(!sameValue(form, checkInFormOf(opened, unit)));

  function change(part: Partial<CheckInForm>): void {
    setForm((before) => ({ ...before, ...part }));
    const mended = Object.keys(part).flatMap((name) => (PRESSURES.includes(name) ? PRESSURES : name));
    setErrors((before) =>
      Object.fromEntries(
        Object.entries(before).filter(([name]) => name !== 'form' && !mended.includes(name)),
      ),
    );
  }

  async function save(): Promise<void> {
    const read = readCheckIn(form, opened, unit);
    if ('errors' in read) {
      setErrors(read.errors);
      setTries(tries + 1);
    } else if (await dispatch(saveCheckIn(day, read.changes))) {
      announce(t('checkIn.saved'));
      allowLeave();
      navigation.goBack();
    }
  }

  const bound = (name: Exclude<keyof CheckInForm, 'mood'>) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => change({ [name]: text }),
    autoComplete: 'off' as const,
  });

  return (
    <Screen
      title={t('checkIn.title')}
      above={longDay(day)}
      subtitle={t(opened ? 'checkIn.intro.again' : 'checkIn.intro')}
      footer={<Button icon="check" label={t('common.save')} onPress={save} />}
    >
      {errors.form && <Notice key={tries} tone="red" icon="alert-circle" message={errors.form} />}
      <Card>
        <MoodPicker value={form.mood} onChange={(mood) => change({ mood })} />
      </Card>
      {/* Drawn afresh on each refused save, so that the same error is announced and scrolled to again. */}
      <Card key={`numbers ${tries}`}>
        <Field label={t('checkIn.steps')} inputMode="numeric" {...bound('steps')} />
        <Field
          label={t('checkIn.sleep')}
          hint={t('checkIn.sleep.hint')}
          inputMode="decimal"
          {...bound('sleep')}
        />
        <Field label={t(`checkIn.weight.${unit}`)} inputMode="decimal" {...bound('weight')} />
      </Card>
      <Card key={`pressure ${tries}`}>
        <Heading>{t('metric.pressure')}</Heading>
        <Field label={t('checkIn.systolic')} inputMode="numeric" {...bound('systolic')} />
        <Field label={t('checkIn.diastolic')} inputMode="numeric" {...bound('diastolic')} />
      </Card>
      <Card key={`note ${tries}`}>
        <Field
          label={t('checkIn.note')}
          hint={t('checkIn.note.hint', { length: form.note.length, most: WELLNESS_LIMITS.noteLength })}
          multiline
          {...bound('note')}
        />
      </Card>
      <Text color="quiet">{t('checkIn.private')}</Text>
    </Screen>
  );
}
