import type { ComponentProps, ReactElement } from 'react';
import type { Icon } from 'react-feather';
import { Link, type LinkProps } from 'react-router';

export interface ButtonLook {
  label: string;
  icon?: Icon;
  variant?: 'primary' | 'outline' | 'tinted' | 'danger';
}

export function Button({
  label,
  icon: Glyph,
  variant = 'primary',
  ...rest
}: ButtonLook & ComponentProps<'button'>): ReactElement {
  return (
    <button type="button" className={`button ${variant}`} {...rest}>
      {Glyph && <Glyph aria-hidden />}
      {label}
    </button>
  );
}

export function LinkButton({
  label,
  icon: Glyph,
  variant = 'primary',
  ...rest
}: ButtonLook & LinkProps): ReactElement {
  return (
    <Link className={`button ${variant}`} {...rest}>
      {Glyph && <Glyph aria-hidden />}
      {label}
    </Link>
  );
}
