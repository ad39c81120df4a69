import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { EventView } from '@/domain/eventView';
import type { Item } from '@/types/models';

import { type ItemRemoval, ItemRemovalSheet } from './ItemRemovalSheet';

export function ItemRemovalActions({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const [removal, setRemoval] = useState<ItemRemoval | null>(null);
  return (
    <>
      <ButtonRow>
        {item.state !== 'retired' && (
          <Button
            variant="tonal"
            size="small"
            icon="archive-outline"
            label={t('item.retire.action')}
            onPress={() => setRemoval('retire')}
          />
        )}
        <Button
          variant="danger"
          size="small"
          icon="trash-outline"
          label={t('item.delete.action')}
          onPress={() => setRemoval('delete')}
        />
      </ButtonRow>
      {removal && (
        <ItemRemovalSheet
          view={view}
          item={item}
          removal={removal}
          onClose={() => setRemoval(null)}
        />
      )}
    </>
  );
}
