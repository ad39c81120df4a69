import { normalizeForSearch } from '@/utils/text';

/** Returns the first record with `name`, ignoring letter case, accents and spacing. */
export function findNamesake<Value extends { name: string }>(
  records: readonly Value[],
  name: string,
): Value | undefined {
  const normalizedName = normalizeForSearch(name);
  if (!normalizedName) return undefined;
  return records.find((record) => normalizeForSearch(record.name) === normalizedName);
}
