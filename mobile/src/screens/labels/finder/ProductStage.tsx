import type { LabelProduct, LabelRef, NameSuggestion } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Notice, Row, RowGroup, Tag, Text } from '../../../components';
import { t } from '../../../i18n';
import { lookUpProducts, NO_PRODUCTS_YET, useLookup } from '../../../store/labels';
import { formInWords, ingredientsInWords } from '../labelWords';
import { LookupStatus, NoMatch } from '../LookupStatus';
import { ConfirmStage } from './ConfirmStage';
import { NoLabelButton, Stage } from './Stage';

const SHOWN_AT_FIRST = 3;

interface ProductStageProps {
  name: NameSuggestion;
  route: string | null;
  otherName: ReactElement;
  onDone: (label: LabelRef | null) => unknown;
}

export function ProductStage({ name, route, otherName, onDone }: ProductStageProps): ReactElement {
  const [question, setQuestion] = useState({ name, route, before: NO_PRODUCTS_YET });
  const [showsAll, setShowsAll] = useState(false);
  const [candidate, setCandidate] = useState<LabelProduct | null>(null);
  const lookup = useLookup(lookUpProducts, question);
  if (candidate)
    return <ConfirmStage product={candidate} onBack={() => setCandidate(null)} onDone={onDone} />;

  const isFound = lookup.status === 'found';
  const pages = isFound ? lookup.value : question.before;
  const shown = showsAll ? pages.choices : pages.choices.slice(0, SHOWN_AT_FIRST);
  const hasHidden = shown.length < pages.choices.length;
  const foundNothingNew = isFound && pages.choices.length === question.before.choices.length;

  function showOthers(): void {
    setShowsAll(true);
    if (!hasHidden) setQuestion({ ...question, before: pages });
  }

  return (
    <Stage title={t('labels.find.product')}>
      {shown.length > 0 && (
        <RowGroup>
          {shown.map((product) => (
            <ProductRow key={product.notes.setId} product={product} onPress={() => setCandidate(product)} />
          ))}
        </RowGroup>
      )}
      <LookupStatus lookup={lookup} />
      {foundNothingNew &&
        (shown.length > 0 ? (
          <Notice live message={t(pages.hasMore ? 'labels.find.onlyCopies' : 'labels.find.noOthers')} />
        ) : (
          <NoMatch name={name.name} />
        ))}
      {isFound && (hasHidden || pages.hasMore) && (
        <Button variant="tinted" icon="chevron-down" label={t('labels.find.others')} onPress={showOthers} />
      )}
      {isFound && otherName}
      <NoLabelButton hasChoices={shown.length > 0} onPress={() => onDone(null)} />
    </Stage>
  );
}

function ProductRow({ product, onPress }: { product: LabelProduct; onPress: () => void }): ReactElement {
  const { notes, strengths, isCombination, applicationNumber } = product;
  const form = formInWords(notes);
  // A bare list of amounts could be paired with the wrong ingredients. The next step quotes them together.
  const amounts = isCombination ? '' : strengths.join(', ');
  const facts = [ingredientsInWords(notes), amounts, form].filter(Boolean);
  const origin = [
    notes.maker && t('labels.product.maker', { maker: notes.maker }),
    !applicationNumber && t('labels.product.unapproved'),
  ].filter((line) => typeof line === 'string');
  const warning = isCombination ? [t('labels.product.combination')] : [];
  return (
    <Row
      title={notes.product}
      name={[notes.product, ...warning, ...facts, ...origin].join('. ')}
      onPress={onPress}
    >
      {warning.map((label) => (
        <Tag key={label} tone="amber" label={label} />
      ))}
      {facts.map((fact) => (
        <Text key={fact} variant={fact === form ? 'strong' : 'body'}>
          {fact}
        </Text>
      ))}
      {origin.map((line) => (
        <Text key={line} color="quiet">
          {line}
        </Text>
      ))}
    </Row>
  );
}
