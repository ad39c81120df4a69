import { useContext, useMemo, useState } from 'react';

import { SheetHiddenContext } from '@/contexts/SheetHiddenContext';
import { type AttendeeChoice, listAttendeeChoices } from '@/domain/attendeeChoices';
import type { EventView } from '@/domain/eventView';

/** An open sheet keeps its order, so that another device's handover moves no row before a tap. */
export function useAttendeeChoices(view: EventView, excludedId?: string | null): AttendeeChoice[] {
  const isHidden = useContext(SheetHiddenContext);
  const [entries, setEntries] = useState(view.entries);
  if (isHidden && entries !== view.entries) setEntries(view.entries);

  const choices = useMemo(() => listAttendeeChoices({ ...view, entries }), [view, entries]);
  return useMemo(() => choices.filter(({ id }) => id !== excludedId), [choices, excludedId]);
}
