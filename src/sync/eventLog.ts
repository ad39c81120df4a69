import { type EventRecords, mergeChanges } from '@/domain/projection/eventRecords';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { Attendee, Changes, Event, Item, LoanEntry } from '@/types/models';
import { indexById } from '@/utils/collections';

import { CACHE_FORMAT_VERSION, StorageTable } from './storageTable';

/** Keeps a page under 1 MB even if every text field is full. Android cannot read 2 MB. */
const RECORDS_PER_PAGE = 100;

type EventRecord = Attendee | Item | LoanEntry;

export interface CachedEvent {
  records: EventRecords;
  /** The revision up to which every change has been pulled. */
  cursor: number;
}

export interface LogHeader {
  event: Event;
  cursor: number;
  /** The log consists of the pages from `firstPage` up to, and excluding, `endPage`. */
  firstPage: number;
  endPage: number;
  usedAtMs: number;
}

/** Entries come last, so that a crash never stores an entry without its item's new holder. */
function flattenChanges({ attendees, items, loans }: Changes): EventRecord[] {
  return [...attendees, ...items, ...loans];
}

function flattenRecords({ attendeesById, itemsById, entriesById }: EventRecords): EventRecord[] {
  return [...attendeesById.values(), ...itemsById.values(), ...entriesById.values()];
}

function partitionRecords(event: Event, records: EventRecord[]): Changes {
  return {
    event,
    attendees: records.filter((record) => 'contact' in record),
    items: records.filter((record) => 'labelCode' in record),
    loans: records.filter((record) => 'action' in record),
  };
}

function listPageIds({ firstPage, endPage }: LogHeader): string[] {
  return Array.from({ length: endPage - firstPage }, (_, index) => String(firstPage + index));
}

/** Whether superseded records take up more than half of the log. */
export function needsCompaction(header: LogHeader, records: EventRecords): boolean {
  const recordCount =
    records.attendeesById.size + records.itemsById.size + records.entriesById.size;
  return header.endPage - header.firstPage > 2 * Math.ceil(recordCount / RECORDS_PER_PAGE);
}

/**
 * Stores each event as a paged log of record versions, so that a change rewrites only the last
 * page. The header is written after the pages: a crash leaves the previous cursor valid.
 */
export class EventLog {
  readonly headers: StorageTable<LogHeader>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    this.headers = new StorageTable(storage, `${keyPrefix}headers/`, CACHE_FORMAT_VERSION);
  }

  async read(eventId: string): Promise<CachedEvent | undefined> {
    const header = await this.headers.get(eventId);
    if (!header) return undefined;
    const pageIds = listPageIds(header);
    const pages = await this.getPageTable(eventId).getMany(pageIds);
    if (pages.length < pageIds.length) {
      await this.remove(eventId);
      return undefined;
    }
    const records = mergeChanges(undefined, partitionRecords(header.event, pages.flat()));
    return { records, cursor: header.cursor };
  }

  async append(header: LogHeader, changes: Changes, cursor: number): Promise<void> {
    const { event } = changes;
    const lastPage = Math.max(header.firstPage, header.endPage - 1);
    const lastRecords = await this.getPageTable(event.id).getMany(listPageIds(header).slice(-1));
    const records = indexById([...lastRecords.flat(), ...flattenChanges(changes)]);
    const endPage = await this.writePages(event.id, lastPage, [...records.values()]);
    await this.headers.set(event.id, { ...header, event, cursor, endPage, usedAtMs: Date.now() });
  }

  /** Writes a new log after the pages of `previous`, which stays readable until the switch. */
  async rewrite(previous: LogHeader | undefined, { records, cursor }: CachedEvent): Promise<void> {
    const { event } = records;
    const firstPage = previous?.endPage ?? 0;
    const endPage = await this.writePages(event.id, firstPage, flattenRecords(records));
    const header = { event, cursor, firstPage, endPage, usedAtMs: Date.now() };
    await this.headers.set(event.id, header);

    const pageTable = this.getPageTable(event.id);
    const currentIds = new Set(listPageIds(header));
    await pageTable.remove((await pageTable.listIds()).filter((id) => !currentIds.has(id)));
  }

  async remove(eventId: string): Promise<void> {
    await this.headers.remove([eventId]);
    await this.getPageTable(eventId).clear();
  }

  /** Returns the index after the last page written. */
  private async writePages(
    eventId: string,
    firstPage: number,
    records: EventRecord[],
  ): Promise<number> {
    const pageTable = this.getPageTable(eventId);
    let pageIndex = firstPage;
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_PAGE) {
      await pageTable.set(String(pageIndex), records.slice(offset, offset + RECORDS_PER_PAGE));
      pageIndex += 1;
    }
    return pageIndex;
  }

  private getPageTable(eventId: string): StorageTable<EventRecord[]> {
    return new StorageTable(
      this.storage,
      `${this.keyPrefix}pages/${eventId}/`,
      CACHE_FORMAT_VERSION,
    );
  }
}
