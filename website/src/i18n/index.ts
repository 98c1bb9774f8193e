import { english } from './strings';

export function t(key: keyof typeof english, values: Record<string, string | number> = {}): string {
  return english[key].replace(/\{(\w+)\}/g, (blank, name: string) => String(values[name] ?? blank));
}

export function longDate(instant: number): string {
  return new Date(instant).toLocaleDateString('en-US', { dateStyle: 'long' });
}
