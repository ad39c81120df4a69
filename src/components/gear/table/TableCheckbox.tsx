import type { ReactElement } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useStyles';

import { createTableStyles } from './tableStyles';

interface TableCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TableCheckbox({ label, isChecked, onPress }: TableCheckboxProps): ReactElement {
  const styles = useStyles(createTableStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
