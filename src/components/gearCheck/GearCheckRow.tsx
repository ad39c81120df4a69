import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Button } from '@/components/ui/Button';
import { CheckableRow } from '@/components/ui/CheckableRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import type { Item } from '@/types/models';

export interface GearCheckRowHandlers {
  onSeenChange: (itemId: string, isSeen: boolean) => void;
  onCheckIn: (item: Item) => void;
}

interface GearCheckRowProps extends GearCheckRowHandlers, RowPosition {
  item: Item;
  title: string;
  subtitle: string;
  isSeen: boolean;
}

export const GearCheckRow = memo(function GearCheckRow({
  item,
  isSeen,
  onSeenChange,
  onCheckIn,
  ...rowProps
}: GearCheckRowProps) {
  const { t } = useTranslation();
  const thumbnail = <ItemThumbnail item={item} />;

  if (item.state === 'on_loan') {
    const checkInButton = (
      <Button
        variant="tonal"
        size="small"
        label={t('loans.checkIn')}
        aria-label={t('loans.checkInItem', { name: rowProps.title })}
        onPress={() => onCheckIn(item)}
      />
    );
    return <ListRow leading={thumbnail} trailing={checkInButton} {...rowProps} />;
  }
  return (
    <CheckableRow
      isChecked={isSeen}
      leading={thumbnail}
      onPress={() => onSeenChange(item.id, !isSeen)}
      {...rowProps}
    />
  );
});
