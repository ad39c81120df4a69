import { normalizeForSearch } from '@/utils/text';

import type { NewItem } from './rules/itemRules';

export const MAX_COPY_COUNT = 99;

const NUMBER_SUFFIX = /\s#?(\d{1,3})$/;

type NamedRecords = readonly { name: string }[];

/** Returns null unless `text` is an integer from 1 to `MAX_COPY_COUNT`. */
export function parseCopyCount(text: string): number | null {
  const copyCount = Number(text);
  const isInRange = Number.isInteger(copyCount) && copyCount >= 1 && copyCount <= MAX_COPY_COUNT;
  return isInRange ? copyCount : null;
}

function splitNumberSuffix(name: string): { baseName: string; number: number } | null {
  const match = NUMBER_SUFFIX.exec(name);
  return match && { baseName: name.slice(0, match.index).trim(), number: Number(match[1]) };
}

/** An existing item that is named exactly `baseName` counts as number 1. */
function getNextNumber(baseName: string, existingItems: NamedRecords): number {
  const normalizedBaseName = normalizeForSearch(baseName);
  const usedNumbers = existingItems.map((item) => {
    const name = normalizeForSearch(item.name);
    if (name === normalizedBaseName) return 1;
    const parts = splitNumberSuffix(name);
    return parts?.baseName === normalizedBaseName ? parts.number : 0;
  });
  return Math.max(0, ...usedNumbers) + 1;
}

/** A typed number belongs to the name ("Hero 12") unless it starts or continues the sequence. */
function getBaseName(name: string, existingItems: NamedRecords): string {
  const parts = splitNumberSuffix(name);
  if (!parts) return name;
  const isSequenceNumber = [1, getNextNumber(parts.baseName, existingItems)].includes(parts.number);
  return isSequenceNumber ? parts.baseName : name;
}

/** Returns `copyCount` names that continue the sequence in `existingItems`. One is not numbered. */
export function buildCopyNames(
  name: string,
  copyCount: number,
  existingItems: NamedRecords,
): string[] {
  if (copyCount === 1) return [name];
  const baseName = getBaseName(name, existingItems);
  const firstNumber = getNextNumber(baseName, existingItems);
  const prefix = /\d$/.test(baseName) ? `${baseName} #` : `${baseName} `;
  return Array.from({ length: copyCount }, (_value, index) => `${prefix}${firstNumber + index}`);
}

/** A serial number or label code identifies one physical item, so only the first copy keeps them. */
export function buildCopies(newItem: NewItem, names: readonly string[]): NewItem[] {
  return names.map((name, index) =>
    index === 0 ? { ...newItem, name } : { ...newItem, name, serial: '', labelCode: undefined },
  );
}
