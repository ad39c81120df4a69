/** Maximum lengths in code points, after trimming. The server enforces the same values. */
export const TEXT_LIMITS = {
  name: 80,
  notes: 1000,
  makeModel: 120,
  serial: 80,
  contact: 120,
  loanNote: 500,
} as const;

/** Maximum record counts of one event. */
export const EVENT_LIMITS = { items: 2000, attendees: 2000, entries: 20_000 } as const;

export const MAX_RECORDS_PER_REQUEST = 500;
