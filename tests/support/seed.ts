import { millisecondsInHour } from 'date-fns/constants';
import { randomBytes, randomUUID } from 'node:crypto';

import { deriveItemId } from '@/domain/ids';
import { generateLabelCode } from '@/domain/labelCodes';
import { createAttendees } from '@/services/attendeeService';
import { createEvent, getChanges, updateEvent } from '@/services/eventService';
import { createItems, updateItem } from '@/services/itemService';
import { createLoanEntries } from '@/services/loanService';

function toFields(nameOrFields) {
  return typeof nameOrFields === 'string' ? { name: nameOrFields } : nameOrFields;
}

function indexByName(records) {
  return Object.fromEntries(records.map((record) => [record.name, record]));
}

/** Stores a handover as another device would. `from` and `to` are attendees, or absent. */
export async function seedHandover(client, item, { from, to, hoursAgo = 1, note }) {
  const lendingAction = from ? 'swap' : 'out';
  await createLoanEntries(client, item.eventId, [
    {
      id: randomUUID(),
      itemId: item.id,
      action: to ? lendingAction : 'in',
      attendeeId: to?.id ?? null,
      fromAttendeeId: from?.id ?? null,
      at: new Date(Date.now() - hoursAgo * millisecondsInHour).toISOString(),
      deviceId: 'other-device',
      note,
    },
  ]);
}

/**
 * Stores an event through the API, and returns it with its items and attendees by name. An item
 * or attendee is a name or its fields; an item may also have `holder` (a name) or `isRetired`.
 */
export async function seedEvent(client, { items = [], attendees = [], status, ...fields } = {}) {
  const eventId = randomUUID();
  const newAttendees = attendees.map((attendee) => ({ id: randomUUID(), ...toFields(attendee) }));
  const seededItems = items.map(toFields).map(({ holder, isRetired, ...itemFields }) => {
    const labelCode = itemFields.labelCode ?? generateLabelCode(randomBytes);
    const id = deriveItemId(eventId, labelCode);
    return { holder, isRetired, newItem: { id, labelCode, category: 'lens', ...itemFields } };
  });

  await createEvent(client, { id: eventId, name: 'Spring Coast Workshop', ...fields });
  if (attendees.length > 0) await createAttendees(client, eventId, newAttendees);
  if (items.length > 0) {
    await createItems(
      client,
      eventId,
      seededItems.map(({ newItem }) => newItem),
    );
  }
  for (const { newItem, holder, isRetired } of seededItems) {
    const to = indexByName(newAttendees)[holder];
    if (to) await seedHandover(client, { ...newItem, eventId }, { to });
    if (isRetired) await updateItem(client, eventId, newItem.id, { isRetired });
  }
  if (status) await updateEvent(client, eventId, { status });

  const stored = await getChanges(client, eventId, 0);
  return {
    event: stored.event,
    items: indexByName(stored.items),
    attendees: indexByName(stored.attendees),
  };
}
