import {
  type LabelNotes,
  type LabelTopic,
  type LabelTopicName,
  labelTopics,
  nameKey,
  openingOf,
} from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import {
  Card,
  Heading,
  type IconName,
  IconSquare,
  Inline,
  makeStyles,
  Row,
  RowGroup,
  Stack,
  Tag,
  Text,
} from '../../components';
import { t } from '../../i18n';
import { ReadAloud } from '../shared/ReadAloud';
import { formInWords, ingredientsInWords } from './labelWords';
import { KeepReading, LabelSource, Passages } from './Passages';

const ICONS: Record<LabelTopicName, IconName> = {
  patientGuide: 'book-open',
  boxedWarning: 'alert-triangle',
  purpose: 'info',
  warnings: 'alert-circle',
  cautions: 'shield',
  olderAdults: 'user',
  counseling: 'message-circle',
  directions: 'list',
};

/** These begin on the medicine's own screen. The others are one tap away. */
const OPEN_TOPICS: readonly LabelTopicName[] = ['patientGuide', 'boxedWarning', 'purpose'];

export function LabelOverview({
  medicineId,
  notes,
}: {
  medicineId: string;
  notes: LabelNotes;
}): ReactElement {
  const navigation = useNavigation();
  const topics = useMemo(() => labelTopics(notes.sections), [notes]);
  const has = (wanted: LabelTopicName): boolean => topics.some(({ name }) => name === wanted);
  // A patient guide says what the medicine is for in plainer words.
  const isOpen = ({ name }: LabelTopic): boolean =>
    OPEN_TOPICS.includes(name) && !(name === 'purpose' && has('patientGuide'));
  const contents =
    nameKey(notes.ingredients.join()) === nameKey(notes.product) ? '' : ingredientsInWords(notes);
  const folded = topics.filter((topic) => !isOpen(topic));
  const open = (topic: LabelTopicName): void => navigation.navigate('LabelTopic', { medicineId, topic });

  return (
    <>
      <Stack gap="xs">
        <Text variant="heading">{notes.product}</Text>
        {[contents, formInWords(notes)].filter(Boolean).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <LabelSource notes={notes} />
      </Stack>
      {has('boxedWarning') && has('patientGuide') && (
        <Tag tone="red" icon={ICONS.boxedWarning} label={t('labels.notes.hasBoxedWarning')} />
      )}
      {topics.filter(isOpen).map((topic) => (
        <OpenTopic key={topic.name} topic={topic} onKeepReading={() => open(topic.name)} />
      ))}
      {folded.length > 0 && (
        <RowGroup>
          {folded.map(({ name }) => (
            <Row key={name} icon={ICONS[name]} title={t(`labels.topic.${name}`)} onPress={() => open(name)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function OpenTopic({ topic, onKeepReading }: { topic: LabelTopic; onKeepReading: () => void }): ReactElement {
  const styles = useStyles();
  const { passages, isWhole } = useMemo(() => openingOf(topic), [topic]);
  const title = t(`labels.topic.${topic.name}`);
  const tone = topic.name === 'boxedWarning' ? 'red' : 'brand';
  return (
    <Card style={tone === 'red' && styles.boxed}>
      <Inline>
        <IconSquare icon={ICONS[topic.name]} tone={tone} />
        <Stack grow gap="xs">
          <Heading color={tone}>{title}</Heading>
          {tone === 'red' && <Text color="quiet">{t('labels.notes.boxedMeans')}</Text>}
        </Stack>
      </Inline>
      <Passages passages={passages} />
      {!isWhole && <KeepReading name={title} onPress={onKeepReading} />}
      <ReadAloud variant="primary" name={title} text={topic.texts.join('\n')} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  boxed: { borderWidth: 3, borderColor: colors.tones.red.ink },
}));
