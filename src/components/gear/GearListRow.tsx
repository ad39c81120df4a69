import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { SyncMarks } from '@/components/events/SyncMarks';
import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';

import type { GearRowProps } from './gearRowProps';

export const GearListRow = memo(function GearListRow({
  item,
  displayName,
  holderName,
  isFirst,
  isLast,
  ...marks
}: GearRowProps & RowPosition): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={displayName}
      leading={<ItemThumbnail item={item} />}
      hasChevron
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate('Item', { eventId: item.eventId, itemId: item.id })}
    >
      <ChipRow>
        <ItemStatusChip state={item.state} holderName={holderName} />
        <SyncMarks {...marks} />
      </ChipRow>
    </ListRow>
  );
});
