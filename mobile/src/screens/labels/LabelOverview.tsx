import {
  type LabelNotes,
  type LabelTopicName,
  nameKey,
  type OpenTopic,
  overviewOf,
} from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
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
import { useIsFirstFrame } from '../../utils';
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

interface LabelOverviewProps {
  medicineId: string;
  notes: LabelNotes;
  /** Goes last. */
  children: ReactNode;
}

export function LabelOverview({ medicineId, notes, children }: LabelOverviewProps): ReactElement {
  const navigation = useNavigation();
  const { open, folded } = overviewOf(notes);
  // All that follows the first quoted words starts below the screen's edge, so it is drawn a moment later.
  const drawsAll = !useIsFirstFrame();
  const contents =
    nameKey(notes.ingredients.join()) === nameKey(notes.product) ? '' : ingredientsInWords(notes);

  return (
    <>
      <Stack gap="xs">
        <Text variant="heading">{notes.product}</Text>
        {[contents, formInWords(notes)].filter(Boolean).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <LabelSource notes={notes} />
      </Stack>
      {open[1]?.name === 'boxedWarning' && (
        <Tag tone="red" icon={ICONS.boxedWarning} label={t('labels.notes.hasBoxedWarning')} />
      )}
      {(drawsAll ? open : open.slice(0, 1)).map((topic) => (
        <TopicCard key={topic.name} medicineId={medicineId} topic={topic} drawsAll={drawsAll} />
      ))}
      {drawsAll && folded.length > 0 && (
        <RowGroup>
          {folded.map((topic) => (
            <Row
              key={topic}
              icon={ICONS[topic]}
              title={t(`labels.topic.${topic}`)}
              onPress={() => navigation.navigate('LabelTopic', { medicineId, topic })}
            />
          ))}
        </RowGroup>
      )}
      {drawsAll && children}
    </>
  );
}

interface TopicCardProps {
  medicineId: string;
  topic: OpenTopic;
  drawsAll: boolean;
}

function TopicCard({ medicineId, topic, drawsAll }: TopicCardProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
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
      <Passages passages={topic.passages} />
      {drawsAll && !topic.isWhole && (
        <KeepReading
          name={title}
          onPress={() => navigation.navigate('LabelTopic', { medicineId, topic: topic.name })}
        />
      )}
      {drawsAll && <ReadAloud variant="primary" name={title} text={topic.texts.join('\n')} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  boxed: { borderWidth: 3, borderColor: colors.tones.red.ink },
}));
