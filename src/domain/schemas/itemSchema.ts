import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import type { Item, ItemCategory } from '@/types/models';

import { MAX_COPY_COUNT, parseCopyCount } from '../itemCopies';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema, nameSchema } from './textSchemas';

export const ITEM_CATEGORIES = [
  'body',
  'lens',
  'flash',
  'tripod',
  'other',
] as const satisfies ItemCategory[];

export const itemSchema = z.object({
  name: nameSchema,
  category: z.enum(ITEM_CATEGORIES),
  makeModel: createTextSchema(TEXT_LIMITS.makeModel),
  serial: createTextSchema(TEXT_LIMITS.serial),
  notes: createTextSchema(TEXT_LIMITS.notes),
  photoId: z.string().nullable(),
  copyCount: z
    .string()
    .refine(
      (text) => parseCopyCount(text) !== null,
      i18n.t('item.editor.copies.outOfRange', { limit: MAX_COPY_COUNT }),
    ),
});

export type ItemFormValues = z.infer<typeof itemSchema>;

/** Returns the values of a blank form if `item` is undefined. */
export function toItemFormValues(item?: Item): ItemFormValues {
  return {
    name: item?.name ?? '',
    category: item?.category ?? 'other',
    makeModel: item?.makeModel ?? '',
    serial: item?.serial ?? '',
    notes: item?.notes ?? '',
    photoId: item?.photoId ?? null,
    copyCount: '1',
  };
}
