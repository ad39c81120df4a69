import type { ReactElement, ReactNode } from 'react';

export interface SheetProps<Row> {
  /** The heading and accessible name. */
  title: string;
  /** Replaces the visible heading. It stays in view while the body scrolls. */
  header?: ReactNode;
  /** Stays in view under the heading; for a search field. */
  toolbar?: ReactNode;
  /** Scrolling content, spaced vertically. */
  children?: ReactNode;
  /** Virtualised rows that follow `children`. */
  list?: {
    rows: readonly Row[];
    getKey: (row: Row) => string;
    renderRow: (row: Row, index: number) => ReactElement;
    /** No row is a control, so the list itself takes the focus and a keyboard can scroll it. */
    isReadOnly?: boolean;
  };
  /** The main actions. They stay in view, above the keyboard. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. The parent closes it by unmounting it. */
  onClose: () => void;
}
