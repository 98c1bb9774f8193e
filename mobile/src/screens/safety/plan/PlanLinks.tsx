import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Row, RowGroup } from '../../../components';
import { t } from '../../../i18n';

export const PlanLinks = memo(function PlanLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row icon="plus" title={t('safety.own.add')} onPress={() => navigation.navigate('OwnFix')} />
      <Row
        icon="check-circle"
        tone="green"
        title={t('safety.finished.title')}
        onPress={() => navigation.navigate('FinishedFixes')}
      />
      <Row
        icon="trending-down"
        title={t('safety.history.title')}
        onPress={() => navigation.navigate('SafetyHistory')}
      />
    </RowGroup>
  );
});
