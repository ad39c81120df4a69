import { createAttendees, deleteAttendee, updateAttendee } from '@/services/attendeeService';
import {
  createEvent,
  deleteEvent,
  getChanges,
  listEvents,
  updateEvent,
} from '@/services/eventService';
import { createLoanEntries } from '@/services/loanService';
import { buildId } from '@tests/support/factories';

import { BACKENDS, expectRefusal, setUpBackend } from './backends';
import { createEmptyEvent, createPopulatedEvent } from './requests';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const createOwnerApi = setUpBackend(startBackend);
  let api;

  beforeAll(async () => {
    api = await createOwnerApi();
  });

  describe('events', () => {
    it('creates an active event at revision 1, with a trimmed name', async () => {
      const { event } = await createEvent(api, { id: buildId(), name: ' Night Walk ' });

      expect(event).toMatchObject({
        name: 'Night Walk',
        status: 'active',
        revision: 1,
        startDate: null,
        notes: '',
      });
    });

    it('lists an event with its counts', async () => {
      const { eventId, checkout } = await createPopulatedEvent(api);
      await createLoanEntries(api, eventId, [checkout]);

      const events = await listEvents(api);

      expect(events.find(({ id }) => id === eventId)).toMatchObject({
        onLoanCount: 1,
        itemCount: 1,
        attendeeCount: 2,
        revision: 4,
      });
    });

    it('ignores a resent create', async () => {
      const request = { id: buildId(), name: 'Night Walk' };
      await createEvent(api, request);
      await updateEvent(api, request.id, { name: 'Dawn Walk' });

      const { event } = await createEvent(api, request);

      expect(event).toMatchObject({ name: 'Dawn Walk', revision: 2 });
    });

    it('keeps the revision when an update changes nothing', async () => {
      const eventId = await createEmptyEvent(api);

      const { event } = await updateEvent(api, eventId, { status: 'active' });

      expect(event.revision).toBe(1);
    });

    it.each([
      ['a blank name', { name: '  ' }],
      ['a name of 81 characters', { name: 'x'.repeat(81) }],
      ['an end before the start', { startDate: '2026-03-12', endDate: '2026-03-11' }],
    ])('refuses %s', async (_description, fields) => {
      await expectRefusal(
        createEvent(api, { id: buildId(), name: 'Tour', ...fields }),
        'validation_error',
      );
    });

    it('refuses to rename a closed event', async () => {
      const eventId = await createEmptyEvent(api);
      await updateEvent(api, eventId, { status: 'closed' });

      await expectRefusal(updateEvent(api, eventId, { name: 'Renamed' }), 'event_closed');
    });

    it('reopens a closed event', async () => {
      const eventId = await createEmptyEvent(api);
      await updateEvent(api, eventId, { status: 'closed' });

      const { event } = await updateEvent(api, eventId, { status: 'active' });

      expect(event).toMatchObject({ status: 'active', revision: 3 });
    });

    it('refuses a resent create of a deleted event', async () => {
      const eventId = await createEmptyEvent(api);
      await deleteEvent(api, eventId);

      await expectRefusal(createEvent(api, { id: eventId, name: 'Tour' }), 'not_found');
    });

    it("hides another owner's event", async () => {
      const eventId = await createEmptyEvent(api);
      const otherOwnerApi = await createOwnerApi();

      await expectRefusal(getChanges(otherOwnerApi, eventId, 0), 'not_found');
    });

    it('returns only the records newer than a revision', async () => {
      const { eventId, lee } = await createPopulatedEvent(api);
      await updateAttendee(api, eventId, lee.id, { contact: 'Van 2' });

      const changes = await getChanges(api, eventId, 3);

      expect(changes).toMatchObject({
        event: { revision: 4 },
        items: [],
        attendees: [{ name: 'Lee', contact: 'Van 2', revision: 4 }],
        loans: [],
      });
    });
  });

  describe('attendees', () => {
    it('refuses a list of more than 500 records', async () => {
      const eventId = await createEmptyEvent(api);
      const attendees = Array.from({ length: 501 }, () => ({ id: buildId(), name: 'Dana' }));

      await expectRefusal(createAttendees(api, eventId, attendees), 'limit_exceeded');
    });

    it('refuses an empty list', async () => {
      await expectRefusal(
        createAttendees(api, await createEmptyEvent(api), []),
        'validation_error',
      );
    });

    it("refuses the id of another event's attendee", async () => {
      const { dana } = await createPopulatedEvent(api);

      await expectRefusal(
        createAttendees(api, await createEmptyEvent(api), [dana]),
        'not_found',
        dana.id,
      );
    });

    it('keeps the name and erases the contact of a deleted attendee', async () => {
      const { eventId, dana } = await createPopulatedEvent(api);

      const { attendees } = await deleteAttendee(api, eventId, dana.id);

      expect(attendees).toMatchObject([
        { name: 'Dana', contact: '', deletedAt: expect.any(String) },
      ]);
    });

    it('leaves a deleted attendee out of the list after a resent create', async () => {
      const { eventId, dana } = await createPopulatedEvent(api);
      await deleteAttendee(api, eventId, dana.id);
      await createAttendees(api, eventId, [dana]);

      const { data } = await api.get(`/events/${eventId}/attendees`);

      expect(data).toMatchObject([{ name: 'Lee' }]);
    });

    it('refuses to delete an attendee who holds an item', async () => {
      const { eventId, dana, checkout } = await createPopulatedEvent(api);
      await createLoanEntries(api, eventId, [checkout]);

      await expectRefusal(deleteAttendee(api, eventId, dana.id), 'attendee_holds_items', dana.id);
    });
  });
});
