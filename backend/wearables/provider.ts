import type { Day, Readings } from '@home-safety/domain';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** How long the access token lasts, from when it was issued. */
  lifeMs: number;
  /** Empty when the brand does not say what was granted. */
  scope: string;
  /** The member's id at the brand, where revoking needs it. */
  accountId: string;
}

/** Both days are included. They are the member's own dates. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const WEARABLE_METRICS = ['steps', 'sleepMinutes', 'weightKg', 'pressure'] as const;
export type WearableMetric = (typeof WEARABLE_METRICS)[number];

/** For each metric that was read, its value by day. A day with no value is absent, never zero. */
export type MetricDays = { [M in WearableMetric]?: Map<Day, NonNullable<Readings[M]>> };

/** Reads every page of one of a brand's endpoints, or throws. */
export type MetricReader = (tokens: Tokens, range: DayRange) => Promise<MetricDays>;

export interface WearableProvider {
  consentUrl(request: { state: string; redirectUri: string; codeChallenge: string }): string;
  exchange(consent: { code: string; redirectUri: string; codeVerifier: string }): Promise<Tokens>;
  /** Throws if new tokens cannot read anything, which consent alone does not show. */
  checkAccess?(tokens: Tokens, today: Day): Promise<void>;
  refresh(tokens: Tokens): Promise<Tokens>;
  revoke(tokens: Tokens): Promise<void>;
  readers: readonly MetricReader[];
}

export type ProviderFault =
  /** The access token was rejected: refresh once and try once more. */
  | 'unauthorized'
  /** The refresh token was rejected: only the member can mend it. */
  | 'grantEnded'
  /** The member did not agree to share this metric. */
  | 'notGranted'
  /** A Google account with no Google Health profile. */
  | 'noProfile'
  /** The brand refuses the account or our project. */
  | 'refused'
  | 'throttled'
  | 'failed';

/** Its message is safe to log: it never holds a token, a reply's body or a reading. */
export class ProviderError extends Error {
  constructor(
    readonly fault: ProviderFault,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function isFault(error: unknown, ...faults: ProviderFault[]): boolean {
  return error instanceof ProviderError && faults.includes(error.fault);
}
