/** Invented records in openFDA's shape. No product, maker or sentence here describes a real medicine. */
export interface SampleLabelRecord {
  set_id: string;
  version: string;
  effective_time: string;
  openfda: Record<string, string[] | boolean[]>;
  [field: string]: unknown;
}

interface SampleProduct {
  id: string;
  brand: string;
  substances: string[];
  application?: string;
  route?: string;
  date?: string;
  repackaged?: boolean;
}

export function sampleLabelRecord(
  product: SampleProduct,
  sections: Record<string, string>,
): SampleLabelRecord {
  const { id, brand, substances, application, route = 'ORAL', date = '20250310', repackaged } = product;
  return {
    set_id: `sample-${id}`,
    id: `sample-${id}-1`,
    version: '1',
    effective_time: date,
    openfda: {
      brand_name: [brand],
      generic_name: [substances.join(' AND ')],
      substance_name: substances,
      route: [route],
      manufacturer_name: [repackaged ? 'Sample Repackers' : 'Sample Laboratories'],
      ...(application && { application_number: [application] }),
      ...(!repackaged && { is_original_packager: [true] }),
    },
    ...Object.fromEntries(Object.entries(sections).map(([field, text]) => [field, [text]])),
  };
}

function overTheCounter(product: SampleProduct, active: string, purpose: string): SampleLabelRecord {
  const doNotUse = 'Do not use if you have ever had an allergic reaction to a sample.';
  return sampleLabelRecord(product, {
    active_ingredient: `Active ingredient (in each tablet) ${active}`,
    package_label_principal_display_panel: `PRINCIPAL DISPLAY PANEL ${product.brand} ${active} 24 Tablets`,
    purpose: `Purpose ${purpose}`,
    indications_and_usage: 'Uses shows how a label reads: • in tests • in the sandbox',
    warnings: `Warnings Allergy alert: This sample is not a real medicine. ${doNotUse}`,
    do_not_use: doNotUse,
    stop_use: 'Stop use and ask a doctor if you took this sample for real advice.',
    keep_out_of_reach_of_children: 'Keep out of reach of children.',
    dosage_and_administration: 'Directions This sample has no dose. Follow the label on your own bottle.',
  });
}

function prescription(
  product: SampleProduct,
  form: string,
  more: Record<string, string> = {},
): SampleLabelRecord {
  return sampleLabelRecord(product, {
    dosage_forms_and_strengths: `3 DOSAGE FORMS AND STRENGTHS ${form}`,
    package_label_principal_display_panel: `PRINCIPAL DISPLAY PANEL ${product.brand} ${form} Rx only`,
    indications_and_usage: `1 INDICATIONS AND USAGE ${product.brand} is invented, to show how a label reads.`,
    warnings_and_cautions:
      '5 WARNINGS AND PRECAUTIONS This is sample text. ( 5.1 ) 5.1 Invented Wording Nothing here describes a ' +
      'real medicine. 5.2 Real Labels The label of your own medicine is the one to read.',
    contraindications: '4 CONTRAINDICATIONS This sample lists none that are real.',
    geriatric_use: '8.5 Geriatric Use A real label describes studies in older adults here.',
    information_for_patients: '17 PATIENT COUNSELING INFORMATION Tell patients that this label is a sample.',
    dosage_and_administration: '2 DOSAGE AND ADMINISTRATION This sample has no dose.',
    ...more,
  });
}

const painaway = { brand: 'Sample Painaway', substances: ['SAMPROFEN'], application: 'NDA900001' };
const clearal = { brand: 'Sample Clearal', substances: ['SAMPLOXACIN'] };

export const SAMPLE_HEARTWELL = prescription(
  { id: 'heartwell', brand: 'Sample Heartwell', substances: ['SAMPLARIN SODIUM'], application: 'ANDA900002' },
  'Tablets: 2 mg (lavender) and 5 mg (peach)',
  {
    boxed_warning:
      'WARNING: SAMPLE RISK A real label puts its most serious warning here. This one is invented [see ' +
      'Warnings and Precautions ( 5.1 )] .',
    spl_medguide:
      'MEDICATION GUIDE Sample Heartwell Tablets What is the most important information I should know about ' +
      'Sample Heartwell? Sample Heartwell is not a real medicine. This guide shows how a real one reads. A ' +
      'real guide tells you: • what the medicine is for • who should not take it • when to call for help ' +
      'What is Sample Heartwell? It is an invented product for trying this app. Who should not take Sample ' +
      'Heartwell? Nobody can take it, because it does not exist. How should I store Sample Heartwell? There ' +
      'is nothing to store.',
  },
);

export const SAMPLE_PAINAWAY = overTheCounter(
  { ...painaway, id: 'painaway' },
  'Samprofen 200 mg',
  'Sample pain reliever',
);

export const SAMPLE_LABEL_RECORDS: readonly SampleLabelRecord[] = [
  SAMPLE_HEARTWELL,
  SAMPLE_PAINAWAY,
  overTheCounter(
    { ...painaway, id: 'painaway-copy', brand: 'SAMPLE PAINAWAY', date: '20260105', repackaged: true },
    'Samprofen 200 mg',
    'Sample pain reliever',
  ),
  // The lowest set_id, so a plain search for "Painaway" answers with this combination first.
  overTheCounter(
    {
      id: 'a-painaway-pm',
      brand: 'SAMPLE PAINAWAY PM',
      substances: ['SAMPROFEN', 'SAMPLAMINE'],
      application: 'NDA900003',
    },
    'Samprofen 200 mg Samplamine 38 mg',
    'Sample sleep aid',
  ),
  overTheCounter(
    {
      id: 'painaway-cold',
      brand: 'Sample Painaway Cold and Sinus',
      substances: ['SAMPROFEN', 'SAMPLEPHRINE'],
      application: 'NDA900004',
    },
    'Samprofen 200 mg Samplephrine 30 mg',
    'Sample decongestant',
  ),
  // One name for three products. The newest is a combination, and the next is homeopathic.
  overTheCounter(
    {
      id: 'a-relief-plus',
      brand: 'Sample Relief',
      substances: ['SAMPLOPHEN', 'SAMPLEINE'],
      application: 'M900',
      date: '20260601',
    },
    'Samplophen 250 mg Sampleine 65 mg',
    'Sample headache reliever',
  ),
  overTheCounter(
    { id: 'relief-herbal', brand: 'Sample Relief', substances: ['SAMPLE ROOT'], date: '20260301' },
    'Sample root 6X',
    'Sample comfort',
  ),
  overTheCounter(
    { id: 'relief', brand: 'Sample Relief', substances: ['SAMPLOPHEN'], application: 'M900' },
    'Samplophen 500 mg',
    'Sample fever reducer',
  ),
  prescription(
    {
      id: 'tartrate',
      brand: 'Samplolol Tartrate',
      substances: ['SAMPLOLOL TARTRATE'],
      application: 'ANDA900005',
    },
    'Tablets: 25 mg and 50 mg',
  ),
  prescription(
    {
      id: 'succinate',
      brand: 'Samplolol Succinate',
      substances: ['SAMPLOLOL SUCCINATE'],
      application: 'ANDA900006',
    },
    'Extended-release tablets: 25 mg and 50 mg',
  ),
  prescription(
    { ...clearal, id: 'clearal-eye', application: 'ANDA900007', route: 'OPHTHALMIC' },
    'Ophthalmic solution: 0.3%',
  ),
  prescription({ ...clearal, id: 'clearal', application: 'ANDA900008' }, 'Tablets: 250 mg'),
  prescription(
    { ...clearal, id: 'clearal-er', application: 'ANDA900009' },
    'Extended-release tablets: 500 mg',
  ),
];

/** Longer in every section than the longest real label measured, for tests of size and speed. */
export function longSampleLabelRecord(number: number): SampleLabelRecord {
  const sentences = (count: number): string =>
    Array.from(
      { length: count },
      (_, n) => `Sample sentence ${n + 1} fills this label with words to store and read.`,
    ).join(' ');
  const parts = (heading: (n: number) => string): string =>
    Array.from({ length: 20 }, (_, n) => `${heading(n + 1)} ${sentences(27)}`).join(' ');
  return prescription(
    {
      id: `long-${number}`,
      brand: `Sample Longread ${number}`,
      substances: ['SAMPLUMAB'],
      application: `BLA9001${number}`,
    },
    'Tablets: 40 mg',
    {
      spl_medguide: parts((n) => `What is sample question ${n}?`),
      boxed_warning: `WARNING: SAMPLE LENGTH ${sentences(60)}`,
      warnings_and_cautions: `5 WARNINGS AND PRECAUTIONS ${parts((n) => `5.${n} Sample Warning`)}`,
      drug_interactions: `7 DRUG INTERACTIONS ${parts((n) => `7.${n} Sample Interaction`)}`,
      dosage_and_administration: `2 DOSAGE AND ADMINISTRATION ${parts((n) => `2.${n} Sample Direction`)}`,
    },
  );
}
