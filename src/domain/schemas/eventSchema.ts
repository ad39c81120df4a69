import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, nameSchema } from './textSchemas';

export const eventSchema = z
  .object({
    name: nameSchema,
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    notes: createTextSchema(TEXT_LIMITS.notes),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: i18n.t('events.editor.endsBeforeStart'),
  });

export type EventFields = z.infer<typeof eventSchema>;
