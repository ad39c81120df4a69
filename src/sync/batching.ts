import { MAX_RECORDS_PER_REQUEST } from '@/domain/limits';
import {
  isListOperation,
  type ListOperation,
  type Operation,
  type QueuedWrite,
} from '@/domain/writes';

/** A UTF-16 unit takes at most 3 bytes in UTF-8, so this stays well under the 2 MB body limit. */
const MAX_JSON_LENGTH = 400_000;

type ListRecord = ListOperation['records'][number];

/** Writes that go as one request. */
export interface Batch {
  eventId: string;
  operation: Operation;
  writes: [QueuedWrite, ...QueuedWrite[]];
}

/** Returns a function that adds records to a request, and says whether it still fits the limits. */
function createRequestBudget(): (records: readonly ListRecord[]) => boolean {
  let recordCount = 0;
  let jsonLength = 0;
  return (records) => {
    recordCount += records.length;
    jsonLength += JSON.stringify(records).length;
    return recordCount <= MAX_RECORDS_PER_REQUEST && jsonLength <= MAX_JSON_LENGTH;
  };
}

function replaceRecords({ kind }: ListOperation, records: ListRecord[]): ListOperation {
  return { kind, records } as ListOperation;
}

/** Splits a list operation into operations that each fit one request. An empty list gives none. */
export function splitOperation(operation: Operation): Operation[] {
  if (!isListOperation(operation)) return [operation];
  const { records } = operation;
  if (records.length === 0) return [];
  const addToRequest = createRequestBudget();
  const splitIndex = records.findIndex((record, index) => !addToRequest([record]) && index > 0);
  if (splitIndex === -1) return [operation];
  return [
    replaceRecords(operation, records.slice(0, splitIndex)),
    ...splitOperation(replaceRecords(operation, records.slice(splitIndex))),
  ];
}

/** Merges `first` with as many of the `following` writes to the same list route as fit. */
export function buildBatch(first: QueuedWrite, following: readonly QueuedWrite[]): Batch {
  const { eventId, operation } = first;
  const writes: Batch['writes'] = [first];
  if (!isListOperation(operation)) return { eventId, operation, writes };

  const records: ListRecord[] = [...operation.records];
  const addToRequest = createRequestBudget();
  addToRequest(records);
  for (const write of following) {
    if (write.eventId !== eventId || write.operation.kind !== operation.kind) break;
    if (!addToRequest(write.operation.records)) break;
    writes.push(write);
    records.push(...write.operation.records);
  }
  return { eventId, operation: replaceRecords(operation, records), writes };
}
