import {
  BLANK_MEDICINE,
  draftOfMedicine,
  type Medicine,
  type MedicineDraft,
  namesakeOf,
  routineOf,
  sameValue,
} from '@home-safety/domain';
import { useState } from 'react';
import { useConfirm } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMedicines } from '../../../store/medicines';
import { routineInWords } from '../words';
import { problemIn, type Step, stepAfter, type StepProps } from './steps';

export interface MedicineForm extends StepProps {
  step: Step;
  /** Only what the member has touched. */
  changes: Partial<MedicineDraft>;
  isDirty: boolean;
  /** Checks this step, then goes on. `last` is a final change made by the step itself. */
  next: (last?: Partial<MedicineDraft>) => Promise<void>;
  open: (step: Step) => void;
  /** Undefined on the first step, where Back leaves the form. */
  back: (() => void) | undefined;
}

export function useMedicineForm(id: string, held: Medicine | undefined): MedicineForm {
  const confirm = useConfirm();
  const medicines = useAppSelector(selectMedicines);
  const saved = held ? draftOfMedicine(held) : BLANK_MEDICINE;
  const [changes, setChanges] = useState<Partial<MedicineDraft>>({});
  const [trail, setTrail] = useState<Step[]>([held ? 'review' : 'name']);
  /** The changes as the summary last showed them. Back from a part returns to these, so it is always whole. */
  const [reviewed, setReviewed] = useState(held && changes);
  const [hasTried, setTried] = useState(false);
  const draft = { ...saved, ...changes };
  const reached = trail.at(-1) ?? 'name';
  // An edit arriving from another device can leave a part unanswered.
  const step = reached === 'review' ? stepAfter(reached, draft, true) : reached;

  function goTo(steps: Step[]): void {
    setTrail(steps);
    setTried(false);
  }

  async function isNameWanted(name: string): Promise<boolean> {
    const namesake = namesakeOf(medicines, id, name);
    if (!namesake || name === saved.name) return true;
    return confirm({
      title: t('medicines.edit.namesake.title', { name: namesake.identity.name }),
      message: t('medicines.edit.namesake.message', {
        dose: namesake.doseText,
        schedule: routineInWords(routineOf(namesake.schedule)),
      }),
      confirmLabel: t('medicines.edit.namesake.confirm'),
      cancelLabel: t('medicines.edit.namesake.cancel'),
    });
  }

  async function next(last?: Partial<MedicineDraft>): Promise<void> {
    const latest = { ...changes, ...last };
    const whole = { ...saved, ...latest };
    setChanges(latest);
    if (problemIn(step, whole)) return setTried(true);
    if (step === 'name' && !(await isNameWanted(whole.name))) return;
    const needsLabel = step === 'name' && !whole.label;
    const following = needsLabel ? 'label' : stepAfter(step, whole, Boolean(reviewed));
    if (following === 'review') setReviewed(latest);
    const seenAt = trail.indexOf(following);
    goTo([...(seenAt < 0 ? trail : trail.slice(0, seenAt)), following]);
  }

  function back(): void {
    const earlier = trail.slice(0, -1);
    if (step === 'review') setReviewed(undefined);
    if (earlier.at(-1) === 'review' && reviewed) setChanges(reviewed);
    goTo(earlier);
  }

  return {
    step,
    draft,
    changes,
    isDirty: !sameValue(draft, saved),
    error: hasTried ? problemIn(step, draft) : undefined,
    change: (more) => setChanges((current) => ({ ...current, ...more })),
    next,
    open: (part) => goTo([...trail, part]),
    back: trail.length > 1 ? back : undefined,
  };
}
