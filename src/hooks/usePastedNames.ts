import { useMemo, useState } from 'react';

import { EVENT_LIMITS } from '@/domain/limits';
import { buildPreviewRows, isRowSelected, type PreviewRow } from '@/domain/pastedNames/preview';
import { i18n } from '@/i18n/i18n';
import type { Attendee } from '@/types/models';

import { useSelection } from './useSelection';

export interface PastedNames {
  text: string;
  setText: (text: string) => void;
  textError: string | undefined;
  rows: PreviewRow[];
  selectedRows: PreviewRow[];
  toggleRow: (key: string) => void;
}

function describeErrors(rows: PreviewRow[] | null): string | undefined {
  if (!rows || rows.length > EVENT_LIMITS.attendees) {
    return i18n.t('people.paste.tooMany', { limit: EVENT_LIMITS.attendees });
  }
  const count = rows.filter((row) => row.error).length;
  return count > 0 ? i18n.t('people.paste.errorCount', { count }) : undefined;
}

export function usePastedNames(attendees: readonly Attendee[]): PastedNames {
  const [text, setText] = useState('');
  const { selectedIds: toggledKeys, toggleId } = useSelection();
  const rows = useMemo(() => buildPreviewRows(text, attendees), [text, attendees]);
  return {
    text,
    setText,
    textError: describeErrors(rows),
    rows: rows ?? [],
    selectedRows: rows?.filter((row) => isRowSelected(row, toggledKeys)) ?? [],
    toggleRow: toggleId,
  };
}
