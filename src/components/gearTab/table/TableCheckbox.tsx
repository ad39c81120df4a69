import type { ReactElement } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { Touchable } from '@/components/ui/Touchable';

import { tableStyles } from './tableStyles';

interface TableCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TableCheckbox({ label, isChecked, onPress }: TableCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={tableStyles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
