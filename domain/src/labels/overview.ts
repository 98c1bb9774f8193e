import { remembered } from '../remembered';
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

/** Worked out once for each label. */
export const overviewOf: (notes: LabelNotes) => LabelOverview = remembered((notes) => {
  const topics = labelTopics(notes.sections);
  // A patient guide says what the medicine is for in plainer words.
  const introduction = topics.some(({ name }) => name === 'patientGuide') ? 'patientGuide' : 'purpose';
  const isOpen = ({ name }: LabelTopic): boolean => name === introduction || name === 'boxedWarning';
  return {
    open: topics.filter(isOpen).map((topic) => ({ ...topic, ...openingOf(topic) })),
    folded: topics.filter((topic) => !isOpen(topic)).map(({ name }) => name),
  };
});
