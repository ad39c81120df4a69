export type DomainErrorCode =
  | 'event_closed'
  | 'item_retired'
  | 'item_on_loan'
  | 'attendee_holds_items'
  | 'label_code_taken'
  | 'limit_exceeded'
  | 'not_found'
  | 'holder_changed'
  | 'holder_conflict'
  | 'not_last_entry'
  | 'storage_full';

/** A command was rejected on the device. `message` is technical; screens translate `code`. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: DomainErrorCode;

  constructor(code: DomainErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
