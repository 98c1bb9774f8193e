export type Tone = 'brand' | 'green' | 'amber' | 'red' | 'neutral';

export interface Palette {
  canvas: string;
  card: string;
  input: string;
  text: string;
  quiet: string;
  brand: string;
  onBrand: string;
  hairline: string;
  edge: string;
  emergency: string;
  onEmergency: string;
  emergencyEdge: string;
  emergencyHalo: string;
  scrim: string;
  /** `ink` on `tint` has a contrast of 7:1. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const lightPalette: Palette = {
  canvas: '#F6F4F9',
  card: '#FFFFFF',
  input: '#F9FAFB',
  text: '#111827',
  quiet: '#484C56',
  brand: '#6B21A8',
  onBrand: '#FFFFFF',
  hairline: '#EDE8F5',
  edge: '#9D81C8',
  emergency: '#AE1C1C',
  onEmergency: '#FFFFFF',
  emergencyEdge: '#AE1C1C',
  emergencyHalo: '0 0 0 4px rgba(239, 68, 68, 0.24), 0 0 0 8px rgba(239, 68, 68, 0.1)',
  scrim: 'rgba(13, 10, 20, 0.6)',
  tones: {
    brand: { ink: '#6B21A8', tint: '#F3E8FF' },
    green: { ink: '#0F5D2D', tint: '#D1FAE5' },
    amber: { ink: '#853D07', tint: '#FEF3C7' },
    red: { ink: '#971717', tint: '#FEE2E2' },
    neutral: { ink: '#111827', tint: '#EDE8F5' },
  },
};

export const darkPalette: Palette = {
  ...lightPalette,
  canvas: '#0D0A14',
  card: '#171322',
  input: '#1F1A2E',
  text: '#F9FAFB',
  quiet: '#ABB0BB',
  brand: '#C99FEC',
  onBrand: '#0D0A14',
  hairline: '#272038',
  edge: '#715CA2',
  emergencyEdge: '#F69595',
  scrim: 'rgba(0, 0, 0, 0.75)',
  tones: {
    brand: { ink: '#C99FEC', tint: '#2D1B4E' },
    green: { ink: '#12CC8E', tint: '#0B2E22' },
    amber: { ink: '#F59F0C', tint: '#33240A' },
    red: { ink: '#F69595', tint: '#3B1212' },
    neutral: { ink: '#F9FAFB', tint: '#272038' },
  },
};
