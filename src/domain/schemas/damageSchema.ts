import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema } from './textSchemas';

export const damageSchema = z.object({
  note: createTextSchema(TEXT_LIMITS.loanNote),
  shouldRetire: z.boolean(),
});

export type DamageReport = z.infer<typeof damageSchema>;
