import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckableRowProps extends Omit<ListRowProps, 'aria-checked' | 'trailing'> {
  role?: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function CheckableRow({
  role = 'checkbox',
  isChecked,
  ...rowProps
}: CheckableRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} shape={role === 'radio' ? 'circle' : 'square'} />}
      {...rowProps}
    />
  );
}
