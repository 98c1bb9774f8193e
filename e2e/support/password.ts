/** The password of every account in a journey, the seeded ones too. */
export const JOURNEY_PASSWORD = 'a long sample password';
