import { compareVersions, type LabelNotes, labelNotesSchema } from './kind';
import { nameKey, namesSeveral, readableName } from './names';
import { fieldOf, quoteLabel, stringsOf } from './quote';

/** One label, with what a member needs to tell it from others. Only `notes` is kept once it is chosen. */
export interface LabelProduct {
  notes: LabelNotes;
  names: string[];
  applicationNumber: string | null;
  isOriginalPackager: boolean;
  isCombination: boolean;
  /** Of an over-the-counter product, whose directions depend on them. */
  strengths: string[];
  /** The label's own words on form and strength, and those printed on its package. */
  formText: string;
  packageText: string;
}

// openFDA has no field for the form, so these are looked for in the label's own description of it.
const FORMS: readonly [string, RegExp][] = [
  ['extended-release', /\b(?:extended|sustained|controlled)[\s\u2011-]*release/i],
  ['delayed-release', /\bdelayed[\s\u2011-]*release/i],
  ['chewable', /\bchewable/i],
  ['orally disintegrating', /\borally[\s-]disintegrating/i],
  ['sublingual', /\bsublingual/i],
  ['tablets', /\b(?:tablet|caplet)s?\b/i],
  ['capsules', /\b(?:capsule|softgel)s?\b(?![\s-]*shape)/i],
  ['granules', /\bgranules\b/i],
  ['solution', /\b(?:oral|ophthalmic|otic|topical|nasal|inhalation) solution\b/i],
  ['suspension', /\bsuspension\b/i],
  ['syrup', /\bsyrup\b/i],
  ['injection', /\binjection\b/i],
  ['inhalation', /\binhalation\b/i],
  ['spray', /\bnasal spray\b/i],
  ['patch', /\b(?:patch(?:es)?|transdermal system)\b/i],
  ['cream', /\bcream,? (?:USP|\d)/i],
  ['ointment', /\bointment\b/i],
  ['suppositories', /\bsuppositor(?:y|ies)\b/i],
];
const SECTION_TITLE =
  /^[\d. ]*(?:dosage forms (?:and|&) strengths|how supplied(?:\/storage and handling)?|(?:package[ /]label[ .]*)?(?:principal )?display panel(?: section)?)[ :–-]*/gim;
const STRENGTHS = /\d[\d,]*(?:\.\d+)?\s?(?:mg\b|mcg\b|g\b|%)/gi;

/** Null for a record that cannot be named, dated or quoted. */
export function readProduct(record: unknown): LabelProduct | null {
  const openfda = fieldOf(record, 'openfda');
  const genericNames = stringsOf(openfda, 'generic_name');
  const names = [...stringsOf(openfda, 'brand_name'), ...genericNames];
  const substances = stringsOf(openfda, 'substance_name');
  const activeText = stringsOf(record, 'active_ingredient').join('\n');
  const formsAndStrengths = stringsOf(record, 'dosage_forms_and_strengths').join('\n');
  const packageText = stringsOf(record, 'package_label_principal_display_panel').join('\n');
  const suppliedText = stringsOf(record, 'how_supplied').join('\n');

  const { data: notes } = labelNotesSchema.safeParse({
    setId: fieldOf(record, 'set_id'),
    version: Number(fieldOf(record, 'version') ?? 0),
    date: stringsOf(record, 'effective_time')[0]?.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'),
    product: readableName(names[0] ?? ''),
    ingredients: (substances.length > 0 ? substances : genericNames).map(readableName).sort(),
    routes: stringsOf(openfda, 'route').sort(),
    forms:
      [formsAndStrengths, `${activeText}\n${packageText}`, suppliedText]
        .map(formsIn)
        .find((forms) => forms.length > 0) ?? [],
    maker: stringsOf(openfda, 'manufacturer_name')[0] ?? null,
    sections: quoteLabel(record),
  });
  if (!notes) return null;
  return {
    notes,
    names,
    applicationNumber: stringsOf(openfda, 'application_number').sort().join(' ') || null,
    isOriginalPackager: [fieldOf(openfda, 'is_original_packager')].flat().includes(true),
    isCombination: substances.length > 0 ? substances.length > 1 : genericNames.some(namesSeveral),
    strengths: [...new Set(activeText.match(STRENGTHS))],
    formText: (formsAndStrengths || activeText || suppliedText).replace(SECTION_TITLE, ''),
    packageText: packageText.replace(SECTION_TITLE, ''),
  };
}

function formsIn(text: string): string[] {
  return FORMS.filter(([, pattern]) => pattern.test(text)).map(([form]) => form);
}

export type LabelUpdate =
  { outcome: 'newer'; notes: LabelNotes } | { outcome: 'current' | 'withdrawn' | 'otherProduct' };

/** What a search by `set_id` found. A version with other ingredients or routes is never swapped in. */
export function labelUpdate(
  held: LabelNotes | undefined,
  setId: string,
  records: readonly unknown[],
): LabelUpdate {
  const notes = records.map(readProduct).find((product) => product?.notes.setId === setId)?.notes;
  if (!notes) return { outcome: 'withdrawn' };
  if (!held) return { outcome: 'newer', notes };
  if (compareVersions(notes, held) <= 0) return { outcome: 'current' };
  return contentsKey(notes) === contentsKey(held) ? { outcome: 'newer', notes } : { outcome: 'otherProduct' };
}

/** Equal for labels with the same ingredients, salts included, taken the same way. */
export function contentsKey({ ingredients, routes }: LabelNotes): string {
  return `${ingredients.map(nameKey).sort().join('+')}|${routes.join('+')}`;
}
