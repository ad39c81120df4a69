import type { AttendeeImportPreview, ImportField, ItemImportPreview } from './models';

export type ImportPreview =
  ({ kind: 'attendees' } & AttendeeImportPreview) | ({ kind: 'items' } & ItemImportPreview);

export type ImportKind = ImportPreview['kind'];

/** The user's corrections. The server guesses whatever is absent. */
export interface ImportOptions {
  mapping?: Partial<Record<ImportField, number[]>>;
  worksheet?: string;
  hasHeader?: boolean;
}
