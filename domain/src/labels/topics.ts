/** The headings of the notes, in the order shown, with the openFDA fields quoted under each. */
export const LABEL_TOPIC_FIELDS = {
  patientGuide: ['spl_medguide', 'spl_patient_package_insert'],
  boxedWarning: ['boxed_warning'],
  purpose: ['purpose', 'indications_and_usage'],
  warnings: [
    'warnings',
    'warnings_and_cautions',
    'do_not_use',
    'ask_doctor',
    'ask_doctor_or_pharmacist',
    'when_using',
    'stop_use',
    'keep_out_of_reach_of_children',
    'pregnancy_or_breast_feeding',
    'user_safety_warnings',
    'safe_handling_warning',
  ],
  cautions: [
    'contraindications',
    'precautions',
    'general_precautions',
    'drug_interactions',
    'overdosage',
    'other_safety_information',
  ],
  olderAdults: ['geriatric_use'],
  counseling: ['information_for_patients'],
  directions: ['dosage_and_administration'],
} as const;

export type LabelTopicName = keyof typeof LABEL_TOPIC_FIELDS;

export interface QuotedSection {
  field: string;
  text: string;
}

export interface LabelTopic {
  name: LabelTopicName;
  texts: string[];
}

/** The topics that these sections fill. */
export function labelTopics(sections: readonly QuotedSection[]): LabelTopic[] {
  return Object.entries<readonly string[]>(LABEL_TOPIC_FIELDS)
    .map(([name, fields]) => ({
      name: name as LabelTopicName,
      texts: withoutRepeats(sections.filter(({ field }) => fields.includes(field)).map(({ text }) => text)),
    }))
    .filter(({ texts }) => texts.length > 0);
}

// openFDA lists a subsection twice: in its own field, and inside its parent's text.
function withoutRepeats(texts: string[]): string[] {
  return texts.filter((text, index) => !texts.slice(0, index).some((earlier) => earlier.includes(text)));
}
