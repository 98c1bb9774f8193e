import { type LabelNotes, readableName } from '@home-safety/domain';
import { type PlainKey, t } from '../../i18n';
import { labelsStrings } from '../../i18n/strings/labels';
import { joinList, monthDay } from '../../utils';

/** Rare routes keep openFDA's own word. */
export function routeInWords(route: string): string {
  const key = `labels.route.${route}`;
  return key in labelsStrings ? t(key as PlainKey) : readableName(route);
}

/** "Extended-release, tablets · By mouth" */
export function formInWords({ forms, routes }: LabelNotes): string {
  const parts = [readableName(forms.join(', ')), routes.map(routeInWords).join(', ')];
  return parts.filter(Boolean).join(' · ');
}

export function ingredientsInWords({ ingredients }: LabelNotes): string {
  return ingredients.length > 0 ? t('labels.product.contains', { ingredients: joinList(ingredients) }) : '';
}

export function labelDate({ date }: LabelNotes): string {
  return t('labels.dated', { date: monthDay(date) });
}
