import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface ButtonProps {
  label: string;
  icon?: IconType;
  variant?: 'solid' | 'tinted' | 'decline';
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Without it, the button submits its form. */
  onClick?: () => void;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon: Icon, variant = 'tinted', isDisabled, isLoading, onClick } = props;
  return (
    <button
      type={onClick ? 'button' : 'submit'}
      className={`button button-${variant}`}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      onClick={onClick}
    >
      {Icon && <Icon aria-hidden />}
      <span>{label}</span>
      {isLoading && <span className="spinner" />}
    </button>
  );
}
