import { type LabelRef, nameKey, type NameSuggestion } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { lookUpNames, useLookup } from '../../store/labels';
import { NameStage } from './finder/NameStage';
import { RouteStage } from './finder/RouteStage';

interface LabelFinderProps {
  name: string;
  /** The name was chosen from the suggestions, so it need not be chosen again. */
  picked?: boolean;
  /** A label is on this phone by the time that it is reported. Null means none. */
  onDone: (label: LabelRef | null) => unknown;
}

/** Name, route, product, then a check against the bottle. A product is never chosen for the member. */
export function LabelFinder(props: LabelFinderProps): ReactElement {
  return <Finder key={props.name} {...props} />;
}

function Finder({ name, picked = false, onDone }: LabelFinderProps): ReactElement {
  const [searched, setSearched] = useState(name);
  const [choice, setChoice] = useState<NameSuggestion | 'picked' | null>(picked ? 'picked' : null);
  const lookup = useLookup(lookUpNames, searched);
  const names = lookup.status === 'found' ? lookup.value : [];
  const chosen = choice === 'picked' ? names.find((found) => nameKey(found.name) === nameKey(name)) : choice;

  if (chosen) return <RouteStage name={chosen} onOtherName={() => setChoice(null)} onDone={onDone} />;
  return (
    <NameStage
      searched={searched}
      lookup={lookup}
      onSearch={(text) => {
        setChoice(null);
        setSearched(text);
      }}
      onPick={setChoice}
      onNone={() => onDone(null)}
    />
  );
}
