import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { SyncChips } from '@/components/sync/SyncChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';

import type { GearRowProps } from './gearRowProps';

export const GearListRow = memo(function GearListRow({
  item,
  displayName,
  holderName,
  isFirst,
  isLast,
  ...syncFlags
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
        <SyncChips {...syncFlags} />
      </ChipRow>
    </ListRow>
  );
});
