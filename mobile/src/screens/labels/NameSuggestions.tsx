import { searchWords } from '@home-safety/domain';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Heading, Stack } from '../../components';
import { t } from '../../i18n';
import { lookUpNames, useLookup } from '../../store/labels';
import { announce } from '../../utils';
import { LookupStatus, NoMatch } from './LookupStatus';
import { NameList } from './NameList';

/** Long enough that slow typing does not spend openFDA's daily allowance letter by letter. */
const TYPING_PAUSE_MS = 600;

interface NameSuggestionsProps {
  typed: string;
  onPick: (name: string) => void;
}

export function NameSuggestions({ typed, onPick }: NameSuggestionsProps): ReactNode {
  return searchWords(typed).length > 0 ? <Suggestions typed={typed.trim()} onPick={onPick} /> : null;
}

// Nothing here scrolls itself into view, which would carry the field away from the member's typing.
function Suggestions({ typed, onPick }: NameSuggestionsProps): ReactElement {
  const lookup = useLookup(lookUpNames, typed, TYPING_PAUSE_MS);
  const names = lookup.status === 'found' ? lookup.value : null;
  const problem = lookup.status === 'failed' ? lookup.problem : null;
  useEffect(() => {
    if (names) announce(t('labels.search.found', { count: names.length }));
    if (problem) announce(t(`labels.problem.${problem}`));
  }, [names, problem]);

  if (!names) return <LookupStatus lookup={lookup} live={false} />;
  if (names.length === 0) return <NoMatch name={typed} live={false} />;
  return (
    <Stack>
      <Heading kind="section">{t('labels.search.suggestions')}</Heading>
      <NameList names={names} onPick={({ name }) => onPick(name)} />
    </Stack>
  );
}
