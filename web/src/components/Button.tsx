import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';
  icon?: LucideIcon;
}

interface ButtonProps extends Appearance, ComponentProps<'button'> {
  isWorking?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isWorking = false,
  disabled,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      disabled={disabled || isWorking}
      aria-busy={isWorking}
      {...buttonProps}
    >
      {isWorking ? <LoaderCircle className="spinner" size={18} /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'secondary',
  icon: Icon,
  children,
  ...linkProps
}: Appearance & LinkProps): ReactNode {
  return (
    <Link className="button" data-variant={variant} {...linkProps}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...buttonProps }: IconButtonProps): ReactNode {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...buttonProps}>
      <Icon size={18} />
    </button>
  );
}
