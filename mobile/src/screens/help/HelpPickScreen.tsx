import type { ReactElement } from 'react';
import { Row, RowGroup, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { NotForEmergencies } from './boardNotices';

const COMMON_REQUESTS = [
  ['help.pick.ride', 'navigation'],
  ['help.pick.groceries', 'shopping-cart'],
  ['help.pick.pharmacy', 'package'],
  ['help.pick.visit', 'coffee'],
] as const;

export function HelpPickScreen({ navigation }: ScreenProps<'HelpPick'>): ReactElement {
  return (
    <Screen title={t('help.pick.title')}>
      <RowGroup>
        {COMMON_REQUESTS.map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            title={t(key)}
            onPress={() => navigation.navigate('HelpAsk', { title: t(key) })}
          />
        ))}
        <Row icon="tool" title={t('help.pick.fix')} onPress={() => navigation.replace('ActionPlan')} />
        <Row icon="edit-2" title={t('help.pick.other')} onPress={() => navigation.navigate('HelpAsk', {})} />
      </RowGroup>
      <NotForEmergencies />
    </Screen>
  );
}
