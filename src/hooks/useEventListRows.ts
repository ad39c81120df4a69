import { useMemo } from 'react';

import { buildEventListRows, type EventListRow } from '@/domain/eventList';
import type { Resource } from '@/types/resource';
import { formatCalendarDate } from '@/utils/calendarDates';

import { useEvents } from './useEvents';

/** The user's events in display order, with their section headings. */
export function useEventListRows(): Resource<EventListRow[]> {
  const resource = useEvents();
  const events = resource.data;
  const today = formatCalendarDate(new Date());
  const rows = useMemo(() => buildEventListRows(events ?? [], today), [events, today]);
  return resource.status === 'ready' ? { status: 'ready', data: rows } : resource;
}
