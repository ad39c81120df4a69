import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, nameSchema } from './textSchemas';

export const attendeeSchema = z.object({
  name: nameSchema,
  contact: createTextSchema(TEXT_LIMITS.contact),
});

export type AttendeeFields = z.infer<typeof attendeeSchema>;
