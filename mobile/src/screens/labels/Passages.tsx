import type { LabelNotes, Passage } from '@home-safety/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Heading, makeStyles, Quote, Stack, Text, useTheme } from '../../components';
import { t } from '../../i18n';
import { sizeToFit } from '../../theme/typeScale';
import { labelDate } from './labelWords';

const QUOTE_INDENT = 16;
const LONG_WORD = /(\S{9,})/;
const BEFORE_UNIT = /(\d) (?=(?:mg|mcg|mL)\b)/g;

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
  const { type, contentWidth, inset } = useTheme();
  const styles = useStyles();
  const width = contentWidth - 2 * inset - QUOTE_INDENT;
  if (style === 'item') {
    return (
      <View style={styles.item}>
        <Text>{text.charAt(0)}</Text>
        <Text style={styles.itemWords}>
          {runsOf(text.slice(1).trim(), 'body', type.body, width - type.body)}
        </Text>
      </View>
    );
  }
  if (style === 'unmarkedItem')
    return <Text style={styles.indented}>{runsOf(text, 'body', type.body, width - QUOTE_INDENT)}</Text>;
  return (
    <Text>
      {bold > 0 && <Text variant="strong">{runsOf(text.slice(0, bold), 'strong', type.body, width)}</Text>}
      {runsOf(text.slice(bold), 'body', type.body, width)}
    </Text>
  );
});

/** At large text, a word too long for the line shrinks by itself, so that its paragraph stays large. */
function runsOf(text: string, variant: 'body' | 'strong', size: number, width: number): ReactNode[] {
  return text.split(LONG_WORD).map((run, index) => {
    const fitted = index % 2 === 1 ? sizeToFit(run, size, width) : size;
    if (fitted === size) return run.replace(BEFORE_UNIT, '$1\u00a0');
    return (
      <Text key={index} variant={variant} maxSize={fitted}>
        {run}
      </Text>
    );
  });
}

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

/** `named` adds the product, where the screen does not show it just above. */
export function LabelSource({ notes, named }: { notes: LabelNotes; named?: boolean }): ReactElement {
  const product = [notes.product, notes.maker].filter(Boolean).join(', ');
  return (
    <View>
      <Text color="quiet">{t('labels.source')}</Text>
      {named && <Text color="quiet">{product}</Text>}
      <Text color="quiet">{labelDate(notes)}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  item: { flexDirection: 'row', gap: space.sm },
  indented: { paddingLeft: QUOTE_INDENT },
  itemWords: { flex: 1, minWidth: 0 },
}));
