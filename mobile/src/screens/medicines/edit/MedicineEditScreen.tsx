import { medicineKind, renamed } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field, Screen, useLeaveGuard } from '../../../components';
import { newId } from '../../../device/ids';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { storeMedicine } from '../../../store/medicines';
import { useRecord } from '../../../store/records';
import { LabelFinder } from '../../labels/LabelFinder';
import { NameSuggestions } from '../../labels/NameSuggestions';
import { PharmacyChooser } from '../../pharmacy/PharmacyChooser';
import { MedicineGone } from '../MedicineGone';
import { OtherTime } from './OtherTime';
import { ReviewStep } from './ReviewStep';
import { HowOftenStep, TimesStep, WeekdaysStep } from './ScheduleSteps';
import { STEP_NUMBERS } from './steps';
import { useMedicineForm } from './useMedicineForm';

/** Adding goes through short steps to a summary. Changing starts from the summary. */
export function MedicineEditScreen({ route, navigation }: ScreenProps<'MedicineEdit'>): ReactElement {
  const editedId = route.params?.medicineId;
  const dispatch = useAppDispatch();
  const [id] = useState(() => editedId ?? newId());
  const held = useRecord(medicineKind, editedId ?? null);
  const form = useMedicineForm(id, held);
  const { step, draft, change, error, next } = form;
  const isGone = Boolean(editedId) && !held;
  const allowLeave = useLeaveGuard(form.isDirty && !isGone);
  const [pickedName, setPickedName] = useState<string>();
  const [isTypingTime, setTypingTime] = useState(false);

  if (isGone) return <MedicineGone />;
  if (isTypingTime) {
    return (
      <OtherTime
        onDone={(time) => {
          if (time) change({ times: [...new Set([...draft.times, time])] });
          setTypingTime(false);
        }}
      />
    );
  }

  async function save(): Promise<void> {
    if (!(await dispatch(storeMedicine(id, form.changes)))) return;
    const notice = t('medicines.saved', { name: draft.name.trim() });
    allowLeave();
    if (editedId) navigation.popTo('Medicine', { medicineId: id, notice });
    else navigation.popTo('Medicines', { notice });
  }

  const rename = (name: string): void => change(renamed({ name: draft.name, label: draft.label }, name));
  const typing = {
    error,
    autoCorrect: false,
    autoComplete: 'off',
    onSubmitEditing: () => void next(),
  } as const;
  const footer =
    step === 'review' ? (
      <Button icon="check" label={t('common.save')} onPress={save} />
    ) : (
      <Button label={t('medicines.edit.next')} onPress={() => next()} />
    );
  const isChanging = editedId && step === 'review' && !form.isDirty;

  return (
    <Screen
      title={t(isChanging ? 'medicines.change' : `medicines.edit.${step}.title`)}
      above={step === 'name' || step === 'review' ? undefined : draft.name}
      note={
        editedId
          ? undefined
          : t('medicines.edit.step', { step: STEP_NUMBERS[step], count: STEP_NUMBERS.review })
      }
      subtitle={step === 'pharmacy' ? t('medicines.edit.pharmacy.hint') : undefined}
      onBack={form.back}
      scrollKey={step}
      footer={step === 'label' ? undefined : footer}
    >
      {step === 'name' && (
        <>
          <Card>
            <Field
              {...typing}
              label={t('medicines.edit.name')}
              hint={t('medicines.edit.name.hint')}
              value={draft.name}
              onChangeText={rename}
            />
          </Card>
          <NameSuggestions
            typed={draft.name}
            onPick={(name) => {
              setPickedName(name);
              return next(renamed({ name: draft.name, label: draft.label }, name));
            }}
          />
        </>
      )}
      {step === 'label' && (
        <LabelFinder
          name={draft.name}
          picked={pickedName === draft.name}
          onDone={(label) => next({ label })}
        />
      )}
      {step === 'dose' && (
        <Card>
          <Field
            {...typing}
            autoCapitalize="none"
            label={t('medicines.edit.dose')}
            hint={t('medicines.edit.dose.hint')}
            value={draft.doseText}
            onChangeText={(doseText) => change({ doseText })}
          />
        </Card>
      )}
      {step === 'howOften' && <HowOftenStep {...form} />}
      {step === 'weekdays' && <WeekdaysStep {...form} />}
      {step === 'times' && <TimesStep {...form} onOther={() => setTypingTime(true)} />}
      {step === 'pharmacy' && (
        <>
          <PharmacyChooser value={draft.pharmacyId} onChange={(pharmacyId) => change({ pharmacyId })} />
          <Card>
            <Field
              {...typing}
              autoCapitalize="characters"
              label={t('medicines.edit.prescription')}
              hint={t('medicines.edit.prescription.hint')}
              value={draft.prescriptionNumber}
              onChangeText={(prescriptionNumber) => change({ prescriptionNumber })}
            />
          </Card>
        </>
      )}
      {step === 'review' && <ReviewStep id={id} draft={draft} onChange={form.open} />}
    </Screen>
  );
}
