import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { SyncChips } from '@/components/sync/SyncChips';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { i18n } from '@/i18n/i18n';

import { areRowPropsEqual, type AttendeeRowProps } from './attendeeRowProps';

export const AttendeeRow = memo(function AttendeeRow({
  attendee,
  displayName,
  itemNames,
  isFirst,
  isLast,
  ...syncFlags
}: AttendeeRowProps & RowPosition): ReactElement {
  const { navigate } = useNavigation();
  const count = itemNames.length;
  return (
    <ListRow
      title={displayName}
      subtitle={count > 0 ? itemNames.join(', ') : i18n.t('person.nothingOnLoan')}
      leading={<Avatar name={attendee.name} />}
      trailing={count > 0 && <Chip tone="warning" label={i18n.t('common.itemCount', { count })} />}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigate('Person', { eventId: attendee.eventId, attendeeId: attendee.id })}
    >
      <ChipRow>
        <SyncChips {...syncFlags} />
      </ChipRow>
    </ListRow>
  );
}, areRowPropsEqual);
