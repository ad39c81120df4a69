import { useMemo, useState } from 'react';

import { type AttendeeChoice, listAttendeeChoices } from '@/domain/attendeeChoices';
import type { EventView } from '@/domain/eventView';

/** Keeps the initial order, so that another device's handover moves no row just before a tap. */
export function useAttendeeChoices(view: EventView, excludedId?: string | null): AttendeeChoice[] {
  const [entries] = useState(view.entries);
  return useMemo(
    () => listAttendeeChoices({ ...view, entries }, excludedId),
    [view, entries, excludedId],
  );
}
