import { formatDialUri, type PharmacyDetails } from '@home-safety/domain';
import { useState } from 'react';
import { phoneRegion } from '../../device/locale';

/** Empty when the phone has none, and then only numbers that start with + are understood. */
export function useRegion(): string {
  const [region] = useState(() => phoneRegion() ?? '');
  return region;
}

export function usePhoneText(): (pharmacy: Pick<PharmacyDetails, 'dialUri'>) => string {
  const region = useRegion();
  return ({ dialUri }) => formatDialUri(dialUri, region);
}
