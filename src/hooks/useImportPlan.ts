import { useMemo, useState } from 'react';

import type { EventView } from '@/domain/eventView';
import { countAdditions, planImport, type PlannedRow } from '@/domain/importPlan';
import { EVENT_LIMITS } from '@/domain/limits';
import type { ImportPreview } from '@/types/imports';

import { useAsyncAction } from './useAsyncAction';
import { useCommands } from './useCommands';
import { useInventory } from './useInventory';
import { type Selection, useSelection } from './useSelection';

export interface ImportPlan {
  newRows: PlannedRow[];
  presentRows: PlannedRow[];
  /** The numbers of the new rows that the user deselected. */
  exclusions: Selection;
  additionCount: number;
  /** How many more records the event can hold. */
  remainingCount: number;
  confirmImport: () => Promise<void>;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useImportPlan(
  view: EventView,
  preview: ImportPreview,
  onImported: (additionCount: number) => void,
): ImportPlan {
  const commands = useCommands();
  const inventory = useInventory();
  const exclusions = useSelection();
  // Without this, every row would turn into "already here" while the screen closes.
  const [confirmedView, setConfirmedView] = useState<EventView | null>(null);
  const shownView = confirmedView ?? view;
  const { newRows, presentRows } = useMemo(() => {
    const rows = planImport(preview, shownView, inventory);
    return {
      newRows: rows.filter((row) => row.additions.length > 0),
      presentRows: rows.filter((row) => row.additions.length === 0),
    };
  }, [preview, shownView, inventory]);
  const selectedRows = newRows.filter((row) => !exclusions.selectedIds.has(String(row.rowNumber)));
  const additionCount = countAdditions(selectedRows);

  async function addAttendees(): Promise<void> {
    const attendees = selectedRows.flatMap((row) => (row.kind === 'attendee' ? row.additions : []));
    await commands.addAttendees(view.event.id, attendees);
  }

  async function addItems(): Promise<void> {
    const items = selectedRows
      .filter((row) => row.kind === 'item')
      .flatMap(({ additions, isRetired }) => additions.map((item) => ({ ...item, isRetired })));
    const itemIds = await commands.addItems(view.event.id, items);
    for (const itemId of itemIds.filter((_, index) => items[index]?.isRetired)) {
      await commands.updateItem(view.event.id, itemId, { isRetired: true });
    }
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    setConfirmedView(view);
    try {
      await (preview.kind === 'items' ? addItems() : addAttendees());
    } catch (error) {
      setConfirmedView(null);
      throw error;
    }
    onImported(additionCount);
  });

  return {
    newRows,
    presentRows,
    exclusions,
    additionCount,
    remainingCount: EVENT_LIMITS[preview.kind] - shownView[preview.kind].length,
    confirmImport: runAction,
    isSaving: isRunning || confirmedView !== null,
    errorMessage,
  };
}
