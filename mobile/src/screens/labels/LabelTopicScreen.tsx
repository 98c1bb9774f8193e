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
import { Card, Loading, Notice, Screen, Text, useTheme } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useLabelNotes } from '../../store/labels';
import { useRecord } from '../../store/records';
import { useIsFirstFrame } from '../../utils';
import { ReadAloud } from '../shared/ReadAloud';
import { AdviceDisclaimer } from './AdviceDisclaimer';
import { KeepReading, LabelSource, Passages } from './Passages';

/** About three screens of large type at first, then six a press. */
const LENGTH_AT_FIRST = 1500;
const LENGTH_PER_PRESS = 3000;
/** More than one screen holds. */
const LENGTH_IN_VIEW = 700;

export function LabelTopicScreen({ route }: ScreenProps<'LabelTopic'>): ReactElement {
  const { medicineId, topic } = route.params;
  // Read through the medicine, so that a rename on another device takes the text away here too.
  const label = useRecord(medicineKind, medicineId)?.identity.label;
  const notes = useLabelNotes(label?.setId ?? null);
  if (typeof notes === 'object') return <Topic notes={notes} topic={topic} />;
  return (
    <Screen title={t(`labels.topic.${topic}`)}>
      {notes === 'loading' ? <Loading /> : <Text>{t('labels.notes.none')}</Text>}
    </Screen>
  );
}

function Topic({ notes, topic }: { notes: LabelNotes; topic: LabelTopicName }): ReactElement {
  const [length, setLength] = useState(LENGTH_AT_FIRST);
  const { text, passages } = useMemo(() => {
    const texts = labelTopics(notes.sections).find(({ name }) => name === topic)?.texts ?? [];
    return { text: texts.join('\n'), passages: texts.flatMap(toPassages) };
  }, [notes, topic]);
  const count = passagesWithin(passages, useIsFirstFrame() ? LENGTH_IN_VIEW : length);
  const wholeParts = useMemo(() => toParts(passages), [passages]);
  // Stop stays in view as the member scrolls. At large text nothing is pinned, so it goes first instead.
  const { isLargeText } = useTheme();
  const readAll = <ReadAloud variant="primary" name={t('labels.notes.readAll')} text={text} />;

  return (
    <Screen above={notes.product} title={t(`labels.topic.${topic}`)} footer={!isLargeText && readAll}>
      {topic === 'directions' && <Notice tone="amber" message={t('labels.notes.directions')} />}
      {topic === 'counseling' && <Text color="quiet">{t('labels.notes.forPrescribers')}</Text>}
      {isLargeText && readAll}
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
      <LabelSource named notes={notes} />
      <AdviceDisclaimer />
    </Screen>
  );
}
