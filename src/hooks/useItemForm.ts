import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSyncClient } from '@/contexts/SyncContext';
import type { EventView } from '@/domain/eventView';
import { pickChangedFields } from '@/domain/fields';
import { buildCopies, buildCopyNames } from '@/domain/itemCopies';
import { type ItemFormValues, itemSchema, toItemFormValues } from '@/domain/schemas/itemSchema';
import { nameSchema } from '@/domain/schemas/textSchemas';
import { i18n } from '@/i18n/i18n';
import { playHaptic, showToast } from '@/platform/feedback';
import type { Item } from '@/types/models';
import type { ScreenProps } from '@/types/navigation';

import { useAsyncAction } from './useAsyncAction';
import { useCommands } from './useCommands';

export interface ItemFormOptions {
  view: EventView;
  /** Undefined for a new item. */
  item?: Item;
  /** A scanned code for the new item, in place of a generated one. */
  labelCode?: string;
}

interface ItemForm {
  form: UseFormReturn<ItemFormValues>;
  errorMessage: string | null;
  /** How often the form has been saved and emptied for another item. */
  savedCount: number;
  saveItem: () => void;
  saveAndAddAnother: () => void;
}

function announceAddedItems(names: string[], printLabels: () => void): void {
  const [firstName] = names;
  const count = names.length;
  showToast({
    tone: 'success',
    title: i18n.t('item.editor.added', { count, firstName, lastName: names.at(-1) }),
    action: { label: i18n.t('item.editor.printLabels', { count }), onPress: printLabels },
  });
}

export function useItemForm({ view, item, labelCode }: ItemFormOptions): ItemForm {
  const navigation = useNavigation<ScreenProps<'ItemEditor'>['navigation']>();
  const commands = useCommands();
  const { views } = useSyncClient();
  const eventId = view.event.id;
  const [initialValues] = useState(() => toItemFormValues(item));
  const [savedCount, setSavedCount] = useState(0);
  const form = useForm({ resolver: zodResolver(itemSchema), defaultValues: initialValues });

  async function updateItem(itemId: string, values: ItemFormValues): Promise<void> {
    // A comparison with the current item would revert what another device has changed meanwhile.
    const changedFields = pickChangedFields(values, initialValues);
    if (changedFields) await commands.updateItem(eventId, itemId, changedFields);
    form.reset(values);
    navigation.goBack();
  }

  async function addItems(values: ItemFormValues, shouldAddAnother: boolean): Promise<void> {
    const { copyCount, ...fields } = values;
    const names = buildCopyNames(fields.name, Number(copyCount), view.items);
    if (!nameSchema.safeParse(names.at(-1)).success) {
      const message = i18n.t('item.editor.copies.nameTooLong');
      form.setError('name', { message }, { shouldFocus: true });
      return;
    }
    const itemIds = await commands.addItems(eventId, buildCopies({ ...fields, labelCode }, names));
    form.reset(shouldAddAnother ? { ...initialValues, category: fields.category } : values, {
      keepFieldsRef: true,
    });

    const [itemId] = itemIds;
    if (itemId && itemIds.length === 1 && !shouldAddAnother) {
      playHaptic('success');
      navigation.replace('Item', { eventId, itemId });
      return;
    }
    const itemsById = views.getEventView(eventId)?.itemsById;
    const labelCodes = itemIds.flatMap((id) => itemsById?.get(id)?.labelCode ?? []);
    announceAddedItems(names, () => navigation.navigate('LabelSheet', { eventId, labelCodes }));
    if (shouldAddAnother) {
      navigation.setParams({ labelCode: undefined });
      setSavedCount(savedCount + 1);
      form.setFocus('name');
    } else {
      navigation.goBack();
    }
  }

  const { runAction, errorMessage } = useAsyncAction((shouldAddAnother: boolean) =>
    form.handleSubmit((values) =>
      item ? updateItem(item.id, values) : addItems(values, shouldAddAnother),
    )(),
  );
  return {
    form,
    errorMessage,
    savedCount,
    saveItem: () => runAction(false),
    saveAndAddAnother: () => runAction(true),
  };
}
