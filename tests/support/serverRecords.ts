import { waitFor } from '@testing-library/react-native';

import { getChanges } from '@/services/eventService';

export function getServerRecords({ phone, event }) {
  return getChanges(phone.client, event.id, 0);
}

/** Waits until the server has a later revision than the seeded `event`, and returns its records. */
export function waitForServerChange({ phone, event }) {
  return waitFor(async () => {
    const records = await getServerRecords({ phone, event });
    expect(records.event.revision).toBeGreaterThan(event.revision);
    return records;
  });
}
