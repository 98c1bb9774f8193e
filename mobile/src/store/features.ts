import { circleFeature } from './circle/feature';
import { feedFeature } from './feed/feature';
import { helpFeature } from './help/feature';
import { labelsFeature } from './labels/feature';
import { medicinesFeature } from './medicines/feature';
import { photosFeature } from './photos/feature';
import { remindersFeature } from './reminders/feature';
import { wellnessFeature } from './wellness/feature';
import type { StoreFeature } from './types';

/** In the order that they send: a photo goes before the post or request that shows it. */
export const features: readonly StoreFeature[] = [
  photosFeature,
  labelsFeature,
  medicinesFeature,
  remindersFeature,
  wellnessFeature,
  circleFeature,
  helpFeature,
  feedFeature,
];
