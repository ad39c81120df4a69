import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  /** A square for multiple choice, a circle for single choice. */
  shape?: 'square' | 'circle';
}

/** The visual state of a selectable row. The row carries the role and `aria-checked`. */
export function CheckMark({ isChecked, shape = 'square' }: CheckMarkProps): ReactElement {
  if (isChecked) {
    const name = shape === 'square' ? 'checkbox' : 'checkmark-circle';
    return <Icon name={name} size={24} color="goldText" />;
  }
  const name = shape === 'square' ? 'square-outline' : 'ellipse-outline';
  return <Icon name={name} size={24} color="inputBorder" />;
}
