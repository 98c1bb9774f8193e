import type { ReactElement } from 'react';
import { Button, Card, Heading, Inline, NothingYet, Screen, Tag } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { usePharmacies } from '../../store/pharmacy';
import { AddPharmacyButton } from './AddPharmacyButton';
import { CallPharmacyButton } from './CallPharmacyButton';
import { usePhoneText } from './usePhoneText';

export function PharmaciesScreen({ navigation }: ScreenProps<'Pharmacies'>): ReactElement {
  const pharmacies = usePharmacies();
  const phoneText = usePhoneText();
  return (
    <Screen title={t('pharmacy.title')}>
      {pharmacies.map((pharmacy, index) => (
        <Card key={pharmacy.id}>
          <Heading>{pharmacy.name}</Heading>
          <Inline wrap gap="sm">
            <Tag label={phoneText(pharmacy)} />
            {index === 0 && <Tag tone="neutral" icon="star" label={t('pharmacy.usual')} />}
          </Inline>
          <CallPharmacyButton variant="primary" label={t('pharmacy.callShort')} pharmacyId={pharmacy.id} />
          <Button
            variant="tinted"
            icon="edit-2"
            label={t('pharmacy.change')}
            name={t('pharmacy.changeNamed', { name: pharmacy.name })}
            onPress={() => navigation.navigate('PharmacyEdit', { pharmacyId: pharmacy.id })}
          />
        </Card>
      ))}
      {pharmacies.length > 0 ? (
        <AddPharmacyButton variant="outline" />
      ) : (
        <NothingYet icon="phone" title={t('pharmacy.empty.title')} message={t('pharmacy.empty.message')}>
          <AddPharmacyButton />
        </NothingYet>
      )}
    </Screen>
  );
}
