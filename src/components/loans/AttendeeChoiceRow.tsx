import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import type { AttendeeChoice, Borrower } from '@/domain/attendeeChoices';
import { i18n } from '@/i18n/i18n';

interface AttendeeChoiceRowProps extends AttendeeChoice, RowPosition {
  /** Makes the row a radio button. Without it, the row acts at once. */
  isSelected?: boolean;
  onPress: (borrower: Borrower) => void;
}

export const AttendeeChoiceRow = memo(function AttendeeChoiceRow({
  id,
  name,
  attendee,
  heldItemCount,
  isSelected,
  onPress,
  ...position
}: AttendeeChoiceRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  return (
    <ListRow
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      title={name}
      subtitle={i18n.t('loans.holding', { count: heldItemCount })}
      leading={<Avatar name={attendee.name} />}
      trailing={isSelected && <CheckMark isChecked shape="circle" />}
      hasChevron={!isRadio}
      isHighlighted={isSelected}
      isCompact
      onPress={() => onPress({ id, name })}
      {...position}
    />
  );
});
