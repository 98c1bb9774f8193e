import { dayOf } from '@home-safety/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, Inline, Quote, Stack, Tag, Text, Touchable, useTheme } from '../../components';
import { t } from '../../i18n';
import { useNow } from '../../utils';
import { neededByLine, noteQuote, progressLine, statusTag } from './requestWords';
import { SteadyHeight } from './SteadyHeight';
import type { PlacedRequest } from './useSteadyBoard';
import { useUserId } from './useUserId';

interface Words {
  tags: ComponentProps<typeof Tag>[];
  title: string;
  lines?: string[];
  quote?: string;
  more: string;
}

function moreLabel({ request, asPlaced }: PlacedRequest): string {
  const count = request.notes.length;
  if (count > asPlaced.notes.length) return t('help.more.newNote');
  return count > 0 ? t('help.more.notes', { count }) : t('help.more');
}

function wordsOf(placed: PlacedRequest, userId: string, now: number): Words {
  const { request, asPlaced, isNew } = placed;
  const { subject, neededBy } = request;
  const note = request.notes.find(({ id }) => id === asPlaced.notes.at(-1)?.id);
  const tags: Words['tags'] = [statusTag(request, userId)];
  if (isNew && request.status === asPlaced.status) tags.push({ label: t('help.tag.new') });
  if (subject?.urgent) tags.push({ label: t('help.tag.urgent'), tone: 'red', icon: 'alert-triangle' });
  return {
    tags,
    title: request.title,
    lines: [
      subject?.room,
      neededBy && neededByLine(neededBy, dayOf(now)),
      progressLine(request, userId, now),
    ].filter((line): line is string => Boolean(line)),
    quote: note && noteQuote(note),
    more: moreLabel(placed),
  };
}

function Telling({ tags, title, lines, quote, more }: Words): ReactElement {
  return (
    <Stack gap="sm">
      <Inline wrap gap="sm">
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Inline>
      <Text variant="heading">{title}</Text>
      {lines && (
        <Stack gap="xs">
          {lines.map((line) => (
            <Text key={line} color="quiet">
              {line}
            </Text>
          ))}
        </Stack>
      )}
      {quote && <Quote>{quote}</Quote>}
      <Inline>
        <Stack grow>
          <Text variant="strong" color="brand">
            {more}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="brand" />
      </Inline>
    </Stack>
  );
}

interface RequestSummaryProps {
  placed: PlacedRequest;
  /** The summary may take a new height only when this changes. */
  layoutKey: string;
  onPress: () => void;
}

/** The words on a card. What others do is told within the room that the card already has. */
export function RequestSummary({ placed, layoutKey, onPress }: RequestSummaryProps): ReactElement {
  const { contentWidth, type } = useTheme();
  const full = wordsOf(placed, useUserId(), useNow());
  const { tags, title, lines = [], quote, more } = full;
  const name = [title, ...tags.map(({ label }) => label), ...lines, quote, more].filter(Boolean).join('. ');
  const tellings: Words[] = [
    full,
    { tags, title, lines: lines.slice(-1), more },
    { tags, title, more },
    { tags: tags.slice(0, 1), title, more: t('help.more') },
    { tags: [{ label: t('help.tag.changed') }], title: placed.asPlaced.title, more: t('help.more') },
  ];
  return (
    <Touchable role="button" name={name} onPress={onPress}>
      <SteadyHeight
        key={`${layoutKey} ${contentWidth} ${type.body}`}
        words={name}
        tellings={tellings.map((words, index) => (
          <Telling key={index} {...words} />
        ))}
      />
    </Touchable>
  );
}
