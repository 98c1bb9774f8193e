import type { ScreenTable } from '../../navigation/routes';
import { FindLabelScreen } from './FindLabelScreen';
import { LabelTopicScreen } from './LabelTopicScreen';

export const labelsScreens: ScreenTable = { FindLabel: FindLabelScreen, LabelTopic: LabelTopicScreen };
