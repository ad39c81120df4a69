import { type ReactElement, useId } from 'react';
import { View, type ViewProps } from 'react-native';

import { getIds } from '@/utils/collections';

function getRowIndex(cell: Element): number {
  return Number(cell.getAttribute('data-row-index'));
}

function listCellContainers(): Element[] {
  const firstCells = document.querySelectorAll('[data-row-index]:first-child');
  return [...firstCells].flatMap((cell) => cell.parentElement ?? []);
}

function listCellsInRowOrder(container: Element): Element[] {
  return [...container.children].sort((left, right) => getRowIndex(left) - getRowIndex(right));
}

function updateReadingOrder(): void {
  for (const emptyContainer of document.querySelectorAll('[aria-owns]:empty')) {
    emptyContainer.removeAttribute('aria-owns');
  }
  for (const container of listCellContainers()) {
    container.setAttribute('aria-owns', getIds(listCellsInRowOrder(container)).join(' '));
  }
}

function sortCells(container: Element): void {
  const cells = listCellsInRowOrder(container);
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
  if (event.key === 'Tab') listCellContainers().forEach(sortCells);
}

document.addEventListener('keydown', sortListsOnTab, { capture: true });

function IndexedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  return <View id={useId()} {...viewProps} {...{ dataSet: { rowIndex: index } }} />;
}

/**
 * Tab and screen readers follow the DOM order, which stops matching the rows' order once FlashList
 * recycles them. Moving a cell would cancel a click on it, so cells move only just before the focus
 * does, and screen readers get the order from `aria-owns`.
 */
export const LIST_FOCUS_PROPS = {
  CellRendererComponent: IndexedCell,
  onCommitLayoutEffect: updateReadingOrder,
};
