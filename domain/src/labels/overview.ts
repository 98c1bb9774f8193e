import type { LabelNotes } from './kind';
import { openingOf, type Passage } from './passages';
import { type LabelTopic, type LabelTopicName, labelTopics } from './topics';

export interface OpenTopic extends LabelTopic {
  passages: Passage[];
  isWhole: boolean;
}

/** What a medicine's own screen shows of its label. The folded topics are one tap away. */
export interface LabelOverview {
  open: OpenTopic[];
  folded: LabelTopicName[];
}

const overviews = new WeakMap<LabelNotes, LabelOverview>();

/** Worked out once for each label. */
export function overviewOf(notes: LabelNotes): LabelOverview {
  const known = overviews.get(notes);
  if (known) return known;
  const topics = labelTopics(notes.sections);
  // A patient guide says what the medicine is for in plainer words.
  const introduction = topics.some(({ name }) => name === 'patientGuide') ? 'patientGuide' : 'purpose';
  const isOpen = ({ name }: LabelTopic): boolean => name === introduction || name === 'boxedWarning';
  const overview = {
    open: topics.filter(isOpen).map((topic) => ({ ...topic, ...openingOf(topic) })),
    folded: topics.filter((topic) => !isOpen(topic)).map(({ name }) => name),
  };
  overviews.set(notes, overview);
  return overview;
}
