import { t } from '../i18n';

/** "Sam", "Sam and Lena", "Sam, Lena, and Marco" */
export function joinList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  const first = items.slice(0, -1).join(', ');
  return t(items.length === 2 ? 'common.list.two' : 'common.list.many', { first, last });
}

/** "Ruth" from "Ruth Miller" */
export function firstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}
