import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuplicateNameWarning } from '@/components/ui/DuplicateNameWarning';
import { excludeEventItems } from '@/domain/inventory';
import type { ItemFormValues } from '@/domain/schemas/itemSchema';
import { useInventory } from '@/hooks/useInventory';
import type { Item } from '@/types/models';

interface EarlierGearWarningProps {
  control: Control<ItemFormValues>;
  eventItems: readonly Item[];
}

/** Warns before gear from another event is registered again and gets a second label. */
export function EarlierGearWarning({ control, eventItems }: EarlierGearWarningProps): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  return (
    <DuplicateNameWarning
      control={control}
      otherRecords={excludeEventItems(inventory, eventItems)}
      getMessage={(name) => t('item.editor.earlierGear', { name })}
    />
  );
}
