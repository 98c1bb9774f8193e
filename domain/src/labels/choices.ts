import { nameKey } from './names';
import { contentsKey, type LabelProduct, readProduct } from './product';
import { compareRanks } from './search';

/**
 * Adds a page of records to the choices for `name`. Choices already shown keep their place and their
 * label, so nothing changes under a finger; copies of them are left out.
 */
export function addChoices(
  shown: readonly LabelProduct[],
  name: string,
  records: readonly unknown[],
): LabelProduct[] {
  const products = records
    .map(readProduct)
    .filter((product) => product !== null)
    .filter((product) => product.names.some((own) => nameKey(own) === nameKey(name)))
    .sort((a, b) => compareRanks(preference(a), preference(b)));
  const choices = new Map(shown.map((product) => [copyKey(product), product]));
  for (const product of products) if (!choices.has(copyKey(product))) choices.set(copyKey(product), product);
  return [...choices.values()];
}

function preference(product: LabelProduct): number[] {
  return [
    product.applicationNumber ? 0 : 1,
    product.isCombination ? 1 : 0,
    product.isOriginalPackager ? 0 : 1,
    -Date.parse(product.notes.date),
  ];
}

// Name and application number are not enough: unrelated over-the-counter products share numbers like "part343".
function copyKey({ notes, applicationNumber, strengths }: LabelProduct): string {
  if (!applicationNumber) return notes.setId;
  return [nameKey(notes.product), applicationNumber, contentsKey(notes), notes.forms, strengths].join('|');
}
