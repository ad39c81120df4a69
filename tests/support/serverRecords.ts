import { waitFor } from '@testing-library/react-native';

import { getChanges } from '@/services/eventService';

/** Waits until the server has a later revision than the seeded `event`, and returns its records. */
export function waitForServerChange({ phone, event }) {
  return waitFor(async () => {
    const records = await getChanges(phone.client, event.id, 0);
    expect(records.event.revision).toBeGreaterThan(event.revision);
    return records;
  });
}
