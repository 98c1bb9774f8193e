import { type Medicine, type Pharmacy, routineOf } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Icon, type IconName, Inline, Screen, Stack, Text, useTheme } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectMedicines } from '../../store/medicines';
import { usePharmacies } from '../../store/pharmacy';
import { selectUser } from '../../store/session/selectors';
import { monthDay, useToday } from '../../utils';
import { AdviceDisclaimer } from '../labels/AdviceDisclaimer';
import { CallPharmacyButton } from '../pharmacy/CallPharmacyButton';
import { usePhoneText } from '../pharmacy/usePhoneText';
import { type Printout, PrintoutButtons } from '../shared/printouts';
import { routineInWords } from './words';

function entryOf(medicine: Medicine, pharmacies: readonly Pharmacy[]): ListEntry {
  const routine = routineOf(medicine.schedule);
  const { prescriptionNumber: number } = medicine;
  const pharmacy = pharmacies.find(({ id }) => id === medicine.pharmacyId);
  return {
    id: medicine.id,
    name: medicine.identity.name,
    dose: medicine.doseText,
    when: routine.times.length > 0 ? routineInWords(routine) : t('medicines.list.noSetTime'),
    notes: [
      ...(number ? [t('medicines.prescription', { number })] : []),
      ...(pharmacy ? [t('medicines.list.from', { pharmacy: pharmacy.name })] : []),
    ],
  };
}

interface ListEntry {
  id: string;
  name: string;
  dose: string;
  when: string;
  notes: string[];
}

/** One large-type page to hold out, print or share at an appointment. */
export function MyListScreen(): ReactElement {
  const pharmacies = usePharmacies();
  const phoneText = usePhoneText();
  const entries = useAppSelector(selectMedicines).map((medicine) => entryOf(medicine, pharmacies));
  const name = useAppSelector((state) => selectUser(state)?.displayName ?? '');
  const title = t('medicines.list.title');
  const subtitle = t('medicines.list.subtitle', { name, day: monthDay(useToday()) });
  const pharmacyHeading = t('medicines.list.pharmacies', { count: pharmacies.length });

  const printout = (): Printout => ({
    title,
    subtitle,
    sections: [
      {
        items: entries.map(({ name, dose, when, notes }) => ({ title: name, lines: [dose, when, ...notes] })),
      },
      {
        heading: pharmacyHeading,
        items: pharmacies.map((it) => ({ title: it.name, lines: [phoneText(it)] })),
      },
    ].filter(({ items }) => items.length > 0),
    footer: t('labels.disclaimer'),
  });

  return (
    <Screen title={title} subtitle={subtitle}>
      {entries.map(({ id, name, dose, when, notes }) => (
        <Card key={id}>
          <Stack gap="xs">
            <Heading variant="title">{name}</Heading>
            <Text variant="subtitle" color="brand">
              {dose}
            </Text>
          </Stack>
          <Fact icon="clock" text={when} />
          {notes.map((note) => (
            <Text key={note} color="quiet">
              {note}
            </Text>
          ))}
        </Card>
      ))}
      {pharmacies.length > 0 && <Heading kind="section">{pharmacyHeading}</Heading>}
      {pharmacies.map((pharmacy) => (
        <Card key={pharmacy.id}>
          <Heading variant="subtitle">{pharmacy.name}</Heading>
          <Fact icon="phone" text={phoneText(pharmacy)} />
          <CallPharmacyButton pharmacyId={pharmacy.id} />
        </Card>
      ))}
      <PrintoutButtons printout={printout} />
      <AdviceDisclaimer />
    </Screen>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline>
      {!useTheme().isLargeText && <Icon name={icon} color="brand" />}
      <Stack grow>
        <Text variant="heading">{text}</Text>
      </Stack>
    </Inline>
  );
}
