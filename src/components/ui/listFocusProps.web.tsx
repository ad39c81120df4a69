import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

function getRowIndex(cell: Element): number {
  return Number(cell.getAttribute('data-row-index'));
}

function sortCells(container: Element): void {
  const cells = [...container.children].sort(
    (left, right) => getRowIndex(left) - getRowIndex(right),
  );
  if (cells.every((cell, index) => cell === container.children[index])) return;
  // An element that is moved loses the focus, so the other cells move around the focused one.
  const anchorIndex = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

function sortListsOnTab(event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  document.querySelectorAll(':has(> [data-row-index])').forEach(sortCells);
}

document.addEventListener('keydown', sortListsOnTab, { capture: true });

function IndexedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  return <View {...viewProps} {...{ dataSet: { rowIndex: index } }} />;
}

/**
 * Tab follows the DOM order, which stops matching the rows' order once FlashList recycles or sorts
 * them. Each cell carries its index, so that the cells can be sorted just before the focus moves.
 */
export const LIST_FOCUS_PROPS = { CellRendererComponent: IndexedCell };
