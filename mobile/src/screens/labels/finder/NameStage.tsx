import { MIN_SEARCH_LETTERS, type NameSuggestion, searchWords } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Field } from '../../../components';
import { t } from '../../../i18n';
import type { Lookup } from '../../../store/labels';
import { LookupStatus, NoMatch } from '../LookupStatus';
import { NameList } from '../NameList';
import { NoLabelButton, Stage } from './Stage';

interface NameStageProps {
  searched: string;
  lookup: Lookup<NameSuggestion[]>;
  onSearch: (name: string) => void;
  onPick: (name: NameSuggestion) => void;
  onNone: () => unknown;
}

export function NameStage({ searched, lookup, onSearch, onPick, onNone }: NameStageProps): ReactElement {
  const names = lookup.status === 'found' ? lookup.value : null;
  return (
    <Stage title={t(names?.length ? 'labels.find.name' : 'labels.find.byName')}>
      <LookupStatus lookup={lookup} />
      {names && (names.length > 0 ? <NameList names={names} onPick={onPick} /> : <NoMatch name={searched} />)}
      {names && <OtherName searched={searched} onSearch={onSearch} />}
      <NoLabelButton hasChoices={Boolean(names?.length)} onPress={onNone} />
    </Stage>
  );
}

/** The member's own name for a medicine, such as "water pill", need not be the one on the bottle. */
function OtherName({ searched, onSearch }: Pick<NameStageProps, 'searched' | 'onSearch'>): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  if (typed === null)
    return (
      <Button
        variant="tinted"
        icon="search"
        label={t('labels.find.otherName')}
        onPress={() => setTyped(searched)}
      />
    );

  const search = (): void => {
    if (searchWords(typed).length === 0)
      return setError(t('labels.search.tooShort', { count: MIN_SEARCH_LETTERS }));
    setError(undefined);
    setTyped(null);
    onSearch(typed.trim());
  };
  return (
    <Card>
      <Field
        autoFocus
        label={t('labels.find.nameField')}
        value={typed}
        error={error}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setTyped}
        onSubmitEditing={search}
      />
      <Button icon="search" label={t('labels.find.search')} onPress={search} />
    </Card>
  );
}
