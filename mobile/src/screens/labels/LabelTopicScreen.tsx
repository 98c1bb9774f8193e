import {
  type LabelNotes,
  type LabelTopicName,
  labelTopics,
  medicineKind,
  passagesWithin,
  toParts,
  toPassages,
} from '@home-safety/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { Card, Loading, Notice, Screen, Text } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useLabelNotes } from '../../store/labels';
import { useRecord } from '../../store/records';
import { ReadAloud } from '../shared/ReadAloud';
import { AdviceDisclaimer } from './AdviceDisclaimer';
import { KeepReading, LabelSource, Passages } from './Passages';

/** About three screens of large type at first, then six a press. */
const LENGTH_AT_FIRST = 1500;
const LENGTH_PER_PRESS = 3000;

export function LabelTopicScreen({ route }: ScreenProps<'LabelTopic'>): ReactElement {
  const { medicineId, topic } = route.params;
  // Read through the medicine, so that a rename on another device takes the text away here too.
  const label = useRecord(medicineKind, medicineId)?.identity.label;
  return (
    <Screen above={label?.product} title={t(`labels.topic.${topic}`)}>
      {label ? <StoredTopic setId={label.setId} topic={topic} /> : <Text>{t('labels.notes.none')}</Text>}
      <AdviceDisclaimer />
    </Screen>
  );
}

function StoredTopic({ setId, topic }: { setId: string; topic: LabelTopicName }): ReactElement {
  const notes = useLabelNotes(setId);
  if (notes === 'loading') return <Loading />;
  return notes === 'missing' ? <Text>{t('labels.notes.none')}</Text> : <Topic notes={notes} topic={topic} />;
}

function Topic({ notes, topic }: { notes: LabelNotes; topic: LabelTopicName }): ReactElement {
  const [length, setLength] = useState(LENGTH_AT_FIRST);
  const { text, passages } = useMemo(() => {
    const texts = labelTopics(notes.sections).find(({ name }) => name === topic)?.texts ?? [];
    return { text: texts.join('\n'), passages: texts.flatMap(toPassages) };
  }, [notes, topic]);
  const count = passagesWithin(passages, length);
  const wholeParts = useMemo(() => toParts(passages), [passages]);

  return (
    <>
      {topic === 'directions' && <Notice tone="amber" message={t('labels.notes.directions')} />}
      {topic === 'counseling' && <Text color="quiet">{t('labels.notes.forPrescribers')}</Text>}
      <ReadAloud variant="primary" name={t('labels.notes.readAll')} text={text} />
      {toParts(passages.slice(0, count)).map((part, index, parts) => (
        <Card key={index}>
          <Passages passages={part} />
          {count < passages.length && index === parts.length - 1 && (
            <KeepReading onPress={() => setLength(length + LENGTH_PER_PRESS)} />
          )}
          {part[0]?.style === 'question' && (
            <ReadAloud
              variant="outline"
              name={part[0].text}
              text={(wholeParts[index] ?? part).map((passage) => passage.text).join('\n')}
            />
          )}
        </Card>
      ))}
      {count === passages.length && <Text variant="strong">{t('labels.notes.end')}</Text>}
      <Text color="quiet">{t('labels.notes.runTogether')}</Text>
      <LabelSource notes={notes} />
    </>
  );
}
