import type { Fix } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import {
  Button,
  Card,
  Icon,
  Inline,
  makeStyles,
  Pair,
  Stack,
  Text,
  Touchable,
  useTheme,
} from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectPlan, useFix } from '../../../store/safety';
import { HelperTag } from '../../help/onFix';
import { AskAboutFix, FinishButton } from '../fix/FixActions';
import { DangerTag, DoerTag } from '../fix/FixTags';
import { actionName } from '../fix/fixWords';
import { useRoomNamer } from '../roomWords';
import { JustFinished } from './JustFinished';
import { usePriority } from './usePriority';

type Shift = (fixId: string, places: 1 | -1) => Promise<void>;

interface PlanCardProps {
  fixId: string;
  /** Each card notes its height here. */
  heights: Map<string, number>;
  onShift: Shift;
}

// The number and the Up and Down buttons each read their own state: a tap renumbers cards without redrawing them.
export const PlanCard = memo(function PlanCard({
  fixId,
  heights,
  onShift,
}: PlanCardProps): ReactElement | null {
  const fix = useFix(fixId);
  const nameOf = useRoomNamer();
  if (!fix) return null;
  const room = nameOf(fix.roomId);
  if (fix.status !== 'open') return <JustFinished fix={fix} room={room} height={heights.get(fixId)} />;
  return (
    <Card
      testID="open-fix"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && heights.set(fixId, layout.height)}
    >
      <CardTop fix={fix} room={room} />
      <Inline wrap gap="sm">
        <DangerTag fix={fix} />
        <HelperTag kind="fix" id={fixId} />
        <DoerTag fix={fix} />
      </Inline>
      <FinishButton fix={fix} room={room} status="done" />
      <AskAboutFix fix={fix} room={room} />
      <MoveButtons fix={fix} room={room} onShift={onShift} />
    </Card>
  );
});

function CardTop({ fix, room }: { fix: Fix; room: string }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const more = t(fix.questionId ? 'safety.plan.steps' : 'safety.plan.details');
  const words = (
    <Touchable
      role="button"
      name={`${fix.title}, ${room}, ${more}`}
      onPress={() => navigation.navigate('FixDetails', { fixId: fix.id })}
    >
      <Text variant="heading" beside={isLargeText ? 0 : 110}>
        {fix.title}
      </Text>
      <Text color="quiet" beside={isLargeText ? 0 : 110}>
        {room}
      </Text>
      <Text variant="strong" color="brand" style={styles.more}>
        {more}
      </Text>
    </Touchable>
  );
  return (
    <>
      <View style={styles.top}>
        <Priority fixId={fix.id} />
        <Stack grow>{!isLargeText && words}</Stack>
        <Sortable.Handle>
          {/* Up and Down do the same for a screen reader. */}
          <View aria-hidden testID="drag-handle" style={styles.handle}>
            <Icon name="menu" color="quiet" />
          </View>
        </Sortable.Handle>
      </View>
      {isLargeText && words}
    </>
  );
}

function Priority({ fixId }: { fixId: string }): ReactElement {
  const priority = usePriority(fixId);
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('safety.plan.number', { priority })} style={styles.number}>
      <Text variant="heading" color="brand">
        {String(priority)}
      </Text>
    </View>
  );
}

function MoveButtons({ fix, room, onShift }: { fix: Fix; room: string; onShift: Shift }): ReactElement {
  const isFirst = useAppSelector((state) => selectPlan(state)[0]?.id === fix.id);
  const isLast = useAppSelector((state) => selectPlan(state).at(-1)?.id === fix.id);
  const [up, down] = [t('safety.plan.up'), t('safety.plan.down')];
  return (
    <Pair>
      <Button
        variant="tinted"
        icon="arrow-up"
        label={up}
        name={actionName(up, fix, room)}
        disabled={isFirst}
        onPress={() => onShift(fix.id, -1)}
      />
      <Button
        variant="tinted"
        icon="arrow-down"
        label={down}
        name={actionName(down, fix, room)}
        disabled={isLast}
        onPress={() => onShift(fix.id, 1)}
      />
    </Pair>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target, type }) => ({
  top: { flexDirection: 'row', alignItems: 'flex-start', columnGap: space.md },
  number: {
    minWidth: 2 * type.heading,
    minHeight: 2 * type.heading,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tones.brand.tint,
  },
  more: { textDecorationLine: 'underline' },
  handle: {
    // In a browser, a finger that moves at once would otherwise scroll the page.
    touchAction: 'none',
    width: target.regular,
    height: target.regular,
    marginLeft: -space.md,
    marginRight: -8,
    marginTop: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
