import {
  addChoices,
  type LabelProduct,
  LABELS_PER_PAGE,
  NAME_FIELDS,
  namesQuery,
  type NameSuggestion,
  productsQuery,
  routesQuery,
  searchAttempts,
  suggestNames,
} from '@home-safety/domain';
import { countLabels, fetchLabels } from '../../api/openFda';

export async function lookUpNames(typed: string, signal: AbortSignal): Promise<NameSuggestion[]> {
  for (const words of searchAttempts(typed)) {
    const replies = await Promise.all(
      NAME_FIELDS.map(async (field) => ({
        field,
        rows: await countLabels(namesQuery(field, words), signal),
      })),
    );
    const names = suggestNames(typed, words, replies);
    if (names.length > 0) return names;
  }
  return [];
}

export async function lookUpRoutes(name: NameSuggestion, signal: AbortSignal): Promise<string[]> {
  return (await countLabels(routesQuery(name), signal)).map(({ term }) => term);
}

export interface ProductPages {
  choices: LabelProduct[];
  pagesRead: number;
  hasMore: boolean;
}

export const NO_PRODUCTS_YET: ProductPages = { choices: [], pagesRead: 0, hasMore: true };

/** A page can hold nothing but copies, and can be a megabyte, so one press reads only this many. */
const MAX_PAGES_AT_ONCE = 3;

/** Reads on from `before` until there is a new choice. */
export async function lookUpProducts(
  { name, route, before }: { name: NameSuggestion; route: string | null; before: ProductPages },
  signal: AbortSignal,
): Promise<ProductPages> {
  let { choices, pagesRead, hasMore } = before;
  const lastPage = pagesRead + MAX_PAGES_AT_ONCE;
  while (hasMore && pagesRead < lastPage && choices.length === before.choices.length) {
    const { records, total } = await fetchLabels(productsQuery(name, route, pagesRead), signal);
    choices = addChoices(choices, name.name, records);
    pagesRead += 1;
    hasMore = pagesRead * LABELS_PER_PAGE < total;
  }
  return { choices, pagesRead, hasMore };
}
