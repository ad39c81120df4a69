import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Item } from '@/types/models';

import type { ItemRemoval } from './ItemRemovalSheet';

interface ItemRemovalActionsProps {
  item: Item;
  onOpenSheet: (removal: ItemRemoval) => void;
}

export function ItemRemovalActions({ item, onOpenSheet }: ItemRemovalActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {item.state !== 'retired' && (
        <Button
          variant="tonal"
          size="small"
          icon="archive-outline"
          label={t('item.retire.action')}
          onPress={() => onOpenSheet('retire')}
        />
      )}
      <Button
        variant="danger"
        size="small"
        icon="trash-outline"
        label={t('item.delete.action')}
        onPress={() => onOpenSheet('delete')}
      />
    </ButtonRow>
  );
}
