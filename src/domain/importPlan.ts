import type { ImportPreview } from '@/types/imports';
import type { AttendeeImportPreview, Item, ItemImportPreview } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { normalizeForSearch } from '@/utils/text';

import type { EventView } from './eventView';
import { excludeEventItems } from './inventory';
import { buildCopies, buildCopyNames } from './itemCopies';
import { matchItemsByIdentity, matchItemsByName } from './itemMatching';
import type { NewAttendee } from './rules/attendeeRules';
import type { NewItem } from './rules/itemRules';

/** A row of an imported file. `additions` is empty when the event already has what it describes. */
export type PlannedRow = { rowNumber: number } & (
  | { kind: 'attendee'; attendee: NewAttendee; additions: NewAttendee[]; hasDuplicateName: boolean }
  | {
      kind: 'item';
      item: NewItem;
      additions: NewItem[];
      isRetired: boolean;
      /** Gets a new label, although gear of the same name has one from another event. */
      resemblesEarlierGear: boolean;
    }
);

function splitContact(contact: string): string[] {
  return normalizeForSearch(contact).replaceAll(' ', '').split(',');
}

/** Contact notes agree if one is empty, or if they share an email address or phone number. */
function isSameContact(left: string, right: string): boolean {
  const leftParts = splitContact(left);
  return !left || !right || splitContact(right).some((part) => leftParts.includes(part));
}

function planAttendees({ rows, rowNumbers }: AttendeeImportPreview, view: EventView): PlannedRow[] {
  const attendeesByName = groupBy(view.attendees, ({ name }) => normalizeForSearch(name));
  return rows.map((attendee, index) => {
    const duplicates = attendeesByName.get(normalizeForSearch(attendee.name)) ?? [];
    const isPresent = duplicates.some(({ contact }) => isSameContact(contact, attendee.contact));
    return {
      kind: 'attendee',
      rowNumber: rowNumbers[index]!,
      attendee,
      additions: isPresent ? [] : [attendee],
      hasDuplicateName: !isPresent && duplicates.length > 0,
    };
  });
}

function keepExistingLabel(item: NewItem, knownItem: Item | undefined): NewItem {
  const labelCode = knownItem?.labelCode ?? item.labelCode;
  if (!labelCode) return item;
  const notes = item.notes || knownItem?.notes;
  return { ...item, notes, labelCode, photoId: knownItem?.photoId, reusesLabel: true };
}

function planItems(preview: ItemImportPreview, view: EventView, inventory: Item[]): PlannedRow[] {
  const rows = preview.rows.map((fields, index) => {
    const { notes, quantity, labelCode, isRetired } = preview.details[index]!;
    const item = { ...fields, notes, labelCode: labelCode ?? undefined };
    return { item, isRetired, copies: buildCopies(item, buildCopyNames(item.name, quantity, [])) };
  });
  const candidates = rows.flatMap(({ copies }) => copies);
  const identityMatches = matchItemsByIdentity(candidates, view.items);
  const presentItems = matchItemsByName(candidates, view.items, identityMatches);
  const otherGear = excludeEventItems(inventory, view.items);
  const knownItems = matchItemsByIdentity(candidates, otherGear);
  const newCandidates = candidates.filter((candidate) => !presentItems.has(candidate));
  const similarItems = matchItemsByName(newCandidates, otherGear, knownItems);
  return rows.map(({ item, isRetired, copies }, index) => ({
    kind: 'item',
    rowNumber: preview.rowNumbers[index]!,
    item,
    isRetired,
    resemblesEarlierGear: copies.some((copy) => similarItems.has(copy) && !knownItems.has(copy)),
    additions: copies
      .filter((copy) => !presentItems.has(copy))
      .map((copy) => keepExistingLabel(copy, knownItems.get(copy))),
  }));
}

/** Compares a file's rows with the event, so that importing a file twice adds nothing twice. */
export function planImport(
  preview: ImportPreview,
  view: EventView,
  inventory: Item[],
): PlannedRow[] {
  return preview.kind === 'items'
    ? planItems(preview, view, inventory)
    : planAttendees(preview, view);
}

export function countAdditions(rows: readonly PlannedRow[]): number {
  return rows.reduce((count, row) => count + row.additions.length, 0);
}
