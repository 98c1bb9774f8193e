import {
  type LabelProduct,
  type LabelRef,
  labelRefOf,
  passagesWithin,
  toPassages,
} from '@home-safety/domain';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Button, Card, Heading, Stack, Tag, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { saveLabel } from '../../../store/labels';
import { formInWords } from '../labelWords';
import { KeepReading, LabelSource, Passages } from '../Passages';
import { NoLabelButton, Stage } from './Stage';

const EXCERPT_LENGTH = 60;
const LENGTH_PER_PRESS = 800;

interface ConfirmStageProps {
  product: LabelProduct;
  onBack: () => void;
  onDone: (label: LabelRef | null) => unknown;
}

export function ConfirmStage({ product, onBack, onDone }: ConfirmStageProps): ReactElement {
  const { notes } = product;
  const dispatch = useAppDispatch();
  const [showsPackage, setShowsPackage] = useState(false);

  async function accept(): Promise<void> {
    if (await dispatch(saveLabel(notes))) await onDone(labelRefOf(notes));
  }

  return (
    <Stage title={t('labels.confirm.title')}>
      <Text color="quiet">{t('labels.confirm.hint')}</Text>
      <Card>
        <Heading variant="subtitle">{notes.product}</Heading>
        {product.isCombination && <Tag tone="amber" label={t('labels.product.combination')} />}
        <Fact
          name={t('labels.confirm.ingredients', { count: notes.ingredients.length })}
          values={notes.ingredients}
        />
        <Fact name={t('labels.confirm.taken')} values={[formInWords(notes)]} />
        <Fact name={t('labels.confirm.maker')} values={[notes.maker ?? '']} />
        <Excerpt name={t('labels.confirm.formText')} text={product.formText || product.packageText} />
        {product.formText && product.packageText ? (
          <Button
            variant="tinted"
            label={t('labels.confirm.packageText')}
            expanded={showsPackage}
            icon={showsPackage ? 'chevron-up' : 'chevron-down'}
            onPress={() => setShowsPackage(!showsPackage)}
          />
        ) : null}
        {showsPackage && <Excerpt name={t('labels.confirm.packageSays')} text={product.packageText} />}
        <LabelSource notes={notes} />
      </Card>
      <Button large icon="check" label={t('labels.confirm.yes')} onPress={accept} />
      <Button variant="tinted" label={t('labels.confirm.no')} onPress={onBack} />
      <NoLabelButton hasChoices={false} onPress={() => onDone(null)} />
    </Stage>
  );
}

function Fact({ name, values }: { name: string; values: readonly string[] }): ReactNode {
  if (!values.some(Boolean)) return null;
  return (
    <Stack gap="xs">
      <Text color="quiet">{name}</Text>
      {values.map((value, index) => (
        <Text key={index} variant="heading">
          {value}
        </Text>
      ))}
    </Stack>
  );
}

function Excerpt({ name, text }: { name: string; text: string }): ReactNode {
  const passages = useMemo(() => toPassages(text), [text]);
  const [length, setLength] = useState(EXCERPT_LENGTH);
  const count = passagesWithin(passages, length);
  if (passages.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text color="quiet">{name}</Text>
      <Passages passages={passages.slice(0, count)} />
      {count < passages.length && (
        <KeepReading name={name} onPress={() => setLength(length + LENGTH_PER_PRESS)} />
      )}
    </Stack>
  );
}
