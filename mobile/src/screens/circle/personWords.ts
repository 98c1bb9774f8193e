import type { CirclePerson } from '@home-safety/domain';
import { t } from '../../i18n';
import { joinList } from '../../utils';

/** "To Sam and Lena", naming only those who are still in the circle. */
export function audienceText(recipientIds: readonly string[], people: readonly CirclePerson[]): string {
  const names = people.filter(({ id }) => recipientIds.includes(id)).map(({ name }) => name);
  return names.length > 0 ? t('post.to', { names: joinList(names) }) : t('post.toNobody');
}
