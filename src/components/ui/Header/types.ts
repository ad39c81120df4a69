import type { ReactNode } from 'react';

import type { ButtonVariant } from '../Button';
import type { IconName } from '../Icon';

/** An icon button on a phone, and a labelled button on a desktop. */
export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  desktopVariant?: ButtonVariant | 'icon';
}

export interface MainAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  isLoading?: boolean;
}

export interface HeaderCount {
  value: string | number;
  label: string;
  isHighlighted?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Follows the subtitle on a desktop. */
  badge?: ReactNode;
  leadingAction?: HeaderAction;
  actions?: readonly HeaderAction[];
  /** The screen's one main button: in the header on a desktop, and in the footer elsewhere. */
  mainAction?: MainAction;
  counts?: readonly HeaderCount[];
}
