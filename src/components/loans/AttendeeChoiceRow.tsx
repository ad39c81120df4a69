import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import type { AttendeeChoice } from '@/domain/attendeeChoices';
import { i18n } from '@/i18n/i18n';

interface AttendeeChoiceRowProps extends RowPosition {
  choice: AttendeeChoice;
  /** Makes the row a radio button. Without it, the row acts at once. */
  isSelected?: boolean;
  onPress: (choice: AttendeeChoice) => void;
}

export const AttendeeChoiceRow = memo(function AttendeeChoiceRow({
  choice,
  isSelected,
  onPress,
  ...position
}: AttendeeChoiceRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  return (
    <ListRow
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      title={choice.name}
      subtitle={i18n.t('loans.holding', { count: choice.heldItemCount })}
      leading={<Avatar name={choice.attendee.name} />}
      trailing={isSelected && <CheckMark isChecked shape="circle" />}
      hasChevron={!isRadio}
      isHighlighted={isSelected}
      isCompact
      onPress={() => onPress(choice)}
      {...position}
    />
  );
});
