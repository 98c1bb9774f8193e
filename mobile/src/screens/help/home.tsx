import { countOpenRequests } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tile } from '../../components';
import { t } from '../../i18n';
import { type CircleView, selectViewedCircle, useOwnCircle, useWaiting } from '../../store/circle';
import { type CircleNews, newsSentence, selectHelpNews } from '../../store/help';
import { useAppSelector } from '../../store/hooks';

export { HelperHome } from './HelperHome';
export { HomeSwitcher } from './HomeSwitcher';

function tileDetail(circle: CircleView, [latest, ...earlier]: CircleNews[], unsent: number): string {
  if (latest) {
    const news = newsSentence(latest);
    return earlier.length > 0
      ? t('help.home.newMany', { news, count: earlier.length })
      : t('help.home.new', { news });
  }
  const open = countOpenRequests(circle.requests);
  const beingHelped = circle.requests.filter(({ status }) => status === 'claimed').length;
  const lines = [
    unsent > 0 && t('help.home.unsent', { count: unsent }),
    open > 0 && t('help.home.open', { count: open }),
    beingHelped > 0 && t('help.home.beingHelped', { count: beingHelped }),
  ];
  return lines.filter(Boolean).join(', ') || t('help.do.ask');
}

export function HomeHelpTile(): ReactElement | null {
  const navigation = useNavigation();
  const circle = useOwnCircle();
  const news = useAppSelector(selectHelpNews).filter((item) => item.circle.isMine);
  const unsent = useWaiting('helpRequest').length;
  if (!circle) return null;
  return (
    <Tile
      icon={news.length > 0 ? 'bell' : 'heart'}
      tone={news.length > 0 ? 'green' : 'brand'}
      title={t('help.title')}
      detail={tileDetail(circle, news, unsent)}
      onPress={() => navigation.navigate('HelpBoard', { circleId: circle.id })}
    />
  );
}

/** False while someone else's circle is being viewed: Home then shows `HelperHome`. */
export function useViewsOwnHome(): boolean {
  return useAppSelector((state) => selectViewedCircle(state)?.isMine ?? false);
}
