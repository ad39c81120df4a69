import type { Event } from '@/types/models';

import type { EventSummary } from './eventView';

/** A status is the heading of the events that follow it. */
export type EventListRow = Event['status'] | EventSummary;

function getStartMs(event: Event): number {
  return Date.parse(event.startDate ?? event.endDate ?? event.createdAt);
}

function hasEnded(event: Event, today: string): boolean {
  return (event.endDate ?? event.startDate ?? today) < today;
}

function buildSection(status: Event['status'], events: EventSummary[]): EventListRow[] {
  return events.length > 0 ? [status, ...events] : [];
}

/**
 * Lists running and upcoming events, soonest first; then active events that ended before `today`
 * (`YYYY-MM-DD`) and closed events, each latest first.
 */
export function buildEventListRows(events: readonly EventSummary[], today: string): EventListRow[] {
  const latestFirst = [...events].sort((left, right) => getStartMs(right) - getStartMs(left));
  const activeEvents = latestFirst.filter((event) => event.status === 'active');
  const closedEvents = latestFirst.filter((event) => event.status === 'closed');
  const currentEvents = activeEvents.filter((event) => !hasEnded(event, today)).reverse();
  const endedEvents = activeEvents.filter((event) => hasEnded(event, today));
  return [
    ...buildSection('active', [...currentEvents, ...endedEvents]),
    ...buildSection('closed', closedEvents),
  ];
}

export function getEventListRowKey(row: EventListRow): string {
  return typeof row === 'string' ? row : row.id;
}
