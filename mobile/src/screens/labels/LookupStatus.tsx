import type { ReactNode } from 'react';
import { Loading, Notice } from '../../components';
import { t } from '../../i18n';
import type { Lookup } from '../../store/labels';

/** Says that a lookup is under way, or why it failed. */
export function LookupStatus({
  lookup,
  live = true,
}: {
  lookup: Lookup<unknown>;
  live?: boolean;
}): ReactNode {
  if (lookup.status === 'found') return null;
  if (lookup.status === 'looking') return <Loading label={t('labels.search.looking')} />;
  const retry = { label: t('common.tryAgain'), onPress: lookup.retry };
  return (
    <Notice
      live={live}
      tone="amber"
      title={t(`labels.problem.${lookup.problem}`)}
      message={t('labels.search.canSave')}
      // Back online, the lookup starts by itself.
      actions={lookup.problem === 'offline' ? [] : [retry]}
    />
  );
}

export function NoMatch({ name, live = true }: { name: string; live?: boolean }): ReactNode {
  return (
    <Notice live={live} title={t('labels.search.noMatch', { name })} message={t('labels.search.canSave')} />
  );
}
