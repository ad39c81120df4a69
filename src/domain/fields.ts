/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}

/**
 * Omits undefined fields, and gives text the form that the server stores. The server would refuse
 * an unstorable character, and with it every queued write that depends on the record.
 */
export function normalizeFields<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'string' ? removeUnstorableCharacters(value).trim() : value,
    ]);
  return Object.fromEntries(entries);
}

/** Returns the fields that differ from `current`, or null if none does. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  current: Fields,
): Partial<Fields> | null {
  const entries = Object.entries(normalizeFields(fields)).filter(
    ([name, value]) => value !== current[name as keyof Fields],
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Fields>) : null;
}
