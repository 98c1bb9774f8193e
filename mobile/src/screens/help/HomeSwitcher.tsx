import { countOpenRequests } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Inline, Row, RowGroup, Tag } from '../../components';
import { t } from '../../i18n';
import { type CircleView, useCircles, useViewedCircle, viewCircle } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';
import { announce } from '../../utils';
import { circleNote } from './CircleScreen';

const titleOf = (circle: CircleView): string => circleNote(circle) ?? t('help.home.mine');

export function openCountLine(circle: CircleView): string {
  if (circle.paused) return t('help.home.paused');
  const count = countOpenRequests(circle.requests);
  return count > 0 ? t('help.home.open', { count }) : t('help.home.noneOpen');
}

/** Folded, it still says who else has something open. */
export function HomeSwitcher(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const circles = useCircles();
  const viewed = useViewedCircle();
  const [isOpen, setIsOpen] = useState(false);
  if (!viewed || circles.length < 2) return null;

  const counts = circles
    .filter((circle) => circle.id !== viewed.id && countOpenRequests(circle.requests) > 0)
    .map((circle) =>
      t('help.home.countOf', {
        name: circle.isMine ? t('help.home.mine') : circle.ownerName,
        line: openCountLine(circle),
      }),
    );
  const choose = (circle: CircleView): void => {
    dispatch(viewCircle(circle.id));
    setIsOpen(false);
    announce(t('help.home.viewing', { circle: titleOf(circle) }));
  };

  return (
    <RowGroup>
      <Row
        title={t('help.home.switch')}
        name={[t('help.home.switch'), t('help.home.viewing', { circle: titleOf(viewed) }), ...counts].join(
          '. ',
        )}
        expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        {!isOpen && counts.length > 0 && (
          <Inline wrap gap="xs">
            {counts.map((count, index) => (
              <Tag key={index} tone="amber" label={count} />
            ))}
          </Inline>
        )}
      </Row>
      {isOpen &&
        circles.map((circle) => (
          <Row
            key={circle.id}
            icon={circle.isMine ? 'home' : 'user'}
            tone={countOpenRequests(circle.requests) > 0 ? 'amber' : 'brand'}
            title={titleOf(circle)}
            detail={openCountLine(circle)}
            onPress={() => choose(circle)}
          >
            {circle.id === viewed.id && <Tag label={t('help.home.viewed')} icon="check" />}
          </Row>
        ))}
      {isOpen && (
        <Row icon="plus" title={t('help.home.join')} onPress={() => navigation.navigate('CircleJoin')} />
      )}
    </RowGroup>
  );
}
