import type { ReactElement } from 'react';
import { AlertCircle, CheckCircle, Info } from 'react-feather';

const ICONS = { brand: Info, green: CheckCircle, red: AlertCircle };

export function Notice({
  message,
  tone = 'brand',
}: {
  message: string;
  tone?: keyof typeof ICONS;
}): ReactElement {
  const Glyph = ICONS[tone];
  return (
    <p className={`notice inline tone-${tone}`} role={tone === 'red' ? 'alert' : 'status'}>
      <Glyph aria-hidden />
      <span>{message}</span>
    </p>
  );
}
