import type { report } from '@/i18n/locales/en/report';

export interface TableColumn {
  name: keyof typeof report.document.columns;
  widthPercent: number;
  format?: 'monospace' | 'numeric';
}

export interface TableCell {
  text: string;
  /** A secondary line under `text`. */
  detail?: string;
  emphasis?: 'strong' | 'danger';
}

export type TableRow = TableCell[];

/** Rows under an optional full-width heading, which is repeated after a page break. */
export interface RowGroup {
  heading?: { text: string; summary: string };
  rows: TableRow[];
  isContinuation?: boolean;
}

export interface Table {
  title: string;
  tone?: 'danger' | 'warning' | 'success';
  columns: TableColumn[];
  groups: RowGroup[];
  /** Shown instead of the columns when `groups` is empty. */
  emptyMessage?: string;
  isContinuation?: boolean;
}

export function createUngroupedRows(rows: TableRow[]): RowGroup[] {
  return rows.length > 0 ? [{ rows }] : [];
}
