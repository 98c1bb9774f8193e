import type { NameSuggestion } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Row, RowGroup } from '../../components';
import { t } from '../../i18n';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 15;

interface NameListProps {
  names: readonly NameSuggestion[];
  onPick: (name: NameSuggestion) => void;
}

export function NameList({ names, onPick }: NameListProps): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      <RowGroup>
        {names.slice(0, shown).map((name) => (
          <Row key={name.name} title={name.name} onPress={() => onPick(name)} />
        ))}
      </RowGroup>
      {names.length > shown && (
        <Button
          variant="tinted"
          icon="chevron-down"
          label={t('labels.find.others')}
          onPress={() => setShown(shown + SHOWN_PER_PRESS)}
        />
      )}
    </>
  );
}
