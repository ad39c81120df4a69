import { z } from 'zod';

import { getCellCount, LABEL_STOCKS } from './labels/labelStocks';
import { getDefaultPaper } from './paper';

export const MAX_OFFSET_MM = 5;

const offsetSchema = z.number().min(-MAX_OFFSET_MM).max(MAX_OFFSET_MM);

export const printPreferencesSchema = z
  .object({
    paper: z.enum(['a4', 'letter']),
    labelSize: z.enum(['small', 'large']),
    startCellIndex: z.int().min(0),
    offset: z.object({ x: offsetSchema, y: offsetSchema }),
  })
  .refine(
    ({ paper, labelSize, startCellIndex }) =>
      startCellIndex < getCellCount(LABEL_STOCKS[paper][labelSize]),
  );

export type PrintPreferences = z.infer<typeof printPreferencesSchema>;

export function getDefaultPrintPreferences(
  regionCode: string | null | undefined,
): PrintPreferences {
  return {
    paper: getDefaultPaper(regionCode),
    labelSize: 'small',
    startCellIndex: 0,
    offset: { x: 0, y: 0 },
  };
}

/** Resets `startCellIndex` when the stock changes, because it described a sheet of the old stock. */
export function mergePrintPreferences(
  current: PrintPreferences,
  changes: Partial<PrintPreferences>,
): PrintPreferences {
  const merged = { ...current, ...changes };
  const isSameStock = merged.paper === current.paper && merged.labelSize === current.labelSize;
  return isSameStock ? merged : { ...merged, startCellIndex: 0 };
}
