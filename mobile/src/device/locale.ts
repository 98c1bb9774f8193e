import { getCalendars, getLocales } from 'expo-localization';

/** The phone's two-letter region, such as `US`. */
export function phoneRegion(): string | null {
  return getLocales()[0].regionCode;
}

export function phoneUsesPounds(): boolean {
  const { measurementSystem, regionCode } = getLocales()[0];
  // Browsers give no measurement system.
  return measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US';
}

/** The phone's IANA time zone, read afresh. */
export function phoneTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}
