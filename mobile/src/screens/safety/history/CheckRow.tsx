import { checkTally, type CompletedCheck, dayOf, roomTypeOf } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Row, RowGroup, Tag, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectFixes, useAnswers } from '../../../store/safety';
import { monthDay, useToday } from '../../../utils';
import { ROOM_ICONS, useRoomNamer } from '../roomWords';

export const CheckRow = memo(function CheckRow({ check }: { check: CompletedCheck }): ReactElement {
  const navigation = useNavigation();
  const answers = useAnswers(check.id);
  const fixes = useAppSelector(selectFixes);
  const room = useRoomNamer()(check.roomId);
  const day = monthDay(dayOf(check.completedAt), useToday());
  const { hazards, done } = checkTally(answers ?? new Map(), fixes);
  const tally = hazards > 0 ? t('safety.summary.hazards', { count: hazards }) : t('safety.summary.none');
  const found = answers ? tally : t('common.loading');
  const fixed = hazards > 0 && t('safety.history.done', { count: done });
  return (
    <RowGroup>
      <Row
        icon={ROOM_ICONS[roomTypeOf(check.roomId)]}
        title={room}
        detail={day}
        name={[room, day, found, fixed].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CheckSummary', { checkId: check.id })}
      >
        <Text>{found}</Text>
        {fixed && (
          <Tag
            label={fixed}
            tone={done > 0 ? 'green' : 'neutral'}
            icon={done === hazards ? 'check' : undefined}
          />
        )}
      </Row>
    </RowGroup>
  );
});
