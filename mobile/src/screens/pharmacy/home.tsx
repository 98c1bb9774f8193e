import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, makeStyles, Row } from '../../components';
import { t } from '../../i18n';
import { usePharmacies } from '../../store/pharmacy';
import { CallPharmacyButton } from './CallPharmacyButton';

export function HomeCallPharmacy(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const [usual] = usePharmacies();
  if (!usual) return <CallPharmacyButton />;
  return (
    <Card style={styles.card}>
      <Row
        icon="plus-square"
        title={t('pharmacy.title')}
        detail={usual.name}
        onPress={() => navigation.navigate('Pharmacies')}
      />
      <CallPharmacyButton label={t('pharmacy.call')} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ card: { gap: 0, paddingTop: space.xs } }));
