import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Row, RowGroup, Tag } from '../../components';
import { t } from '../../i18n';
import type { CircleView } from '../../store/circle';
import { useNow } from '../../utils';
import { progressLine } from './requestWords';
import { ShowMoreRow } from './ShowMoreRow';
import type { PlacedRequest } from './useSteadyBoard';
import { useUserId } from './useUserId';

const SHOWN_AT_FIRST = 3;

export function ClosedRequests({
  circle,
  items,
}: {
  circle: CircleView;
  items: PlacedRequest[];
}): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.filter(({ isNew }, index) => isNew || index < SHOWN_AT_FIRST);
  const hidden = items.length - shown.length;

  return (
    <RowGroup>
      {shown.map(({ request, isNew }) => {
        const { id, title, claim } = request;
        const detail = progressLine(request, userId, now);
        const isThanked = claim?.thanked && claim.userId === userId;
        const tag = isThanked
          ? t('help.line.thanked', { name: circle.ownerName })
          : isNew && t('help.tag.new');
        return (
          <Row
            key={id}
            title={title}
            detail={detail}
            name={[title, detail, tag].filter(Boolean).join('. ')}
            onPress={() => navigation.navigate('HelpRequest', { circleId: circle.id, requestId: id })}
          >
            {tag && <Tag label={tag} icon={isThanked ? 'heart' : undefined} />}
          </Row>
        );
      })}
      {hidden > 0 && <ShowMoreRow count={hidden} onPress={() => setShowsAll(true)} />}
    </RowGroup>
  );
}
