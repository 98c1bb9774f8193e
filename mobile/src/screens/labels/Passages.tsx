import type { LabelNotes, Passage } from '@home-safety/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Heading, makeStyles, Quote, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { labelDate } from './labelWords';

/** The label's own words. A question that opens them becomes their heading. */
export function Passages({ passages }: { passages: readonly Passage[] }): ReactElement {
  const question = passages[0]?.style === 'question' ? passages[0] : undefined;
  const body = question ? passages.slice(1) : passages;
  return (
    <>
      {question && <Heading>{question.text}</Heading>}
      {body.length > 0 && (
        <Quote>
          <Stack>
            {body.map((passage, index) => (
              <PassageText key={index} passage={passage} />
            ))}
          </Stack>
        </Quote>
      )}
    </>
  );
}

const PassageText = memo(function PassageText({ passage: { style, text, bold } }: { passage: Passage }) {
  const styles = useStyles();
  if (style === 'item') {
    return (
      <View style={styles.item}>
        <Text>{text.charAt(0)}</Text>
        <Text style={styles.itemWords}>{text.slice(1).trim()}</Text>
      </View>
    );
  }
  if (bold === 0) return <Text>{text}</Text>;
  return (
    <Text>
      <Text variant="strong">{text.slice(0, bold)}</Text>
      {text.slice(bold)}
    </Text>
  );
});

export function KeepReading({ name, onPress }: { name?: string; onPress: () => void }): ReactElement {
  const label = t('labels.notes.keepReading');
  return (
    <Button
      variant="tinted"
      icon="chevron-down"
      label={label}
      name={name && `${label}: ${name}`}
      onPress={onPress}
    />
  );
}

export function LabelSource({ notes }: { notes: LabelNotes }): ReactElement {
  return (
    <View>
      <Text color="quiet">{t('labels.source')}</Text>
      <Text color="quiet">{[notes.product, notes.maker].filter(Boolean).join(', ')}</Text>
      <Text color="quiet">{labelDate(notes)}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  item: { flexDirection: 'row', gap: space.sm },
  itemWords: { flex: 1, minWidth: 0 },
}));
