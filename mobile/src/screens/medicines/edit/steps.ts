import { type MedicineDraft, type MedicineField, medicineFieldProblem } from '@home-safety/domain';

const STEPS = ['name', 'label', 'dose', 'howOften', 'weekdays', 'times', 'pharmacy', 'review'] as const;
export type Step = (typeof STEPS)[number];

const FIELDS: Partial<Record<Step, MedicineField>> = {
  name: 'name',
  dose: 'doseText',
  howOften: 'howOften',
  weekdays: 'weekdays',
  times: 'times',
  pharmacy: 'prescriptionNumber',
};

export interface StepProps {
  draft: MedicineDraft;
  change: (changes: Partial<MedicineDraft>) => void;
  error: string | undefined;
}

export function problemIn(step: Step, draft: MedicineDraft): string | undefined {
  const field = FIELDS[step];
  return field && medicineFieldProblem(draft, field);
}

function applies(step: Step, { label, howOften }: MedicineDraft): boolean {
  if (step === 'label') return !label;
  if (step === 'weekdays') return howOften === 'someDays';
  return step !== 'times' || howOften !== 'noReminders';
}

/** Once the summary has been seen, a change leads back to it by way of only what it left unanswered. */
export function stepAfter(step: Step, draft: MedicineDraft, hasReviewed: boolean): Step {
  const rest = STEPS.slice(STEPS.indexOf(step) + 1).filter((next) => applies(next, draft));
  return (hasReviewed ? STEPS.find((next) => problemIn(next, draft)) : rest[0]) ?? 'review';
}

/** The label belongs to the name, and days and times to "how often", so the count never changes midway. */
export const STEP_NUMBERS: Record<Step, number> = {
  name: 1,
  label: 1,
  dose: 2,
  howOften: 3,
  weekdays: 3,
  times: 3,
  pharmacy: 4,
  review: 5,
};
