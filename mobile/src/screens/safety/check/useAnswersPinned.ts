import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../components';

/** In a smaller window, the member could answer before seeing most of the question. */
const FEWEST_EMS_LEFT = 9;

/** Whether the three answers can stay in view and still leave room to read the question. */
export function useAnswersPinned(): boolean {
  const { target, space, type } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const back = target.regular + space.xl;
  const answers = 3 * target.large + 4 * space.md;
  return height - top - bottom - back - answers >= FEWEST_EMS_LEFT * type.body;
}
