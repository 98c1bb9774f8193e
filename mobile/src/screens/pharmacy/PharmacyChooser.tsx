import { pharmacyFor } from '@home-safety/domain';
import { type ReactElement, useEffect, useRef } from 'react';
import { Choices, Stack } from '../../components';
import { t } from '../../i18n';
import { usePharmacies } from '../../store/pharmacy';
import { AddPharmacyButton } from './AddPharmacyButton';

interface PharmacyChooserProps {
  /** Null stands for the usual pharmacy. */
  value: string | null;
  onChange: (pharmacyId: string | null) => void;
}

export function PharmacyChooser({ value, onChange }: PharmacyChooserProps): ReactElement {
  const pharmacies = usePharmacies();
  const beingAdded = useRef<string>(null);

  useEffect(() => {
    if (!pharmacies.some(({ id }) => id === beingAdded.current)) return;
    onChange(beingAdded.current);
    beingAdded.current = null;
  }, [pharmacies, onChange]);

  const options = pharmacies.map(({ id, name }, index) => ({
    value: id,
    label: index === 0 && pharmacies.length > 1 ? t('pharmacy.usualNamed', { name }) : name,
  }));
  return (
    <Stack>
      {options.length > 0 && (
        <Choices
          stacked
          label={t('pharmacy.choose')}
          options={options}
          value={pharmacyFor(pharmacies, value)?.id}
          onChange={onChange}
        />
      )}
      <AddPharmacyButton variant="tinted" onStart={(id) => (beingAdded.current = id)} />
    </Stack>
  );
}
