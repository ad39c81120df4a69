import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteEvent, updateEvent } from '@/services/eventService';
import { pressButton } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';
import { seedHandover } from '@tests/support/seed';
import { getServerRecords } from '@tests/support/serverRecords';

const LENS_NAME = '50mm f/1.8';
const WORKSHOP = { attendees: ['Dana', 'Lee'], items: [{ name: LENS_NAME, holder: 'Dana' }] };

async function checkInOffline() {
  const workshop = await launchInEvent(WORKSHOP);
  await workshop.phone.setOnline(false);
  await pressButton(/50mm/);
  await pressButton('Check in');
  await screen.findByText(`${LENS_NAME} checked in`);
  await pressButton('Back');
  return workshop;
}

async function checkInAfterRemoteClose() {
  const workshop = await checkInOffline();
  await updateEvent(workshop.phone.client, workshop.event.id, { status: 'closed' });
  await workshop.phone.setOnline(true);
  await screen.findByText(/1 change wasn’t saved/);
  return workshop;
}

/** Dana returns the lens now; an older swap to Lee reaches the server after that. */
async function createHolderConflict(eventOptions = WORKSHOP) {
  const workshop = await launchInEvent(eventOptions);
  const { phone, items, attendees } = workshop;
  await phone.setOnline(false);
  await seedHandover(phone.client, items[LENS_NAME], { from: attendees.Dana, hoursAgo: 0.1 });
  await seedHandover(phone.client, items[LENS_NAME], {
    from: attendees.Dana,
    to: attendees.Lee,
    hoursAgo: 0.5,
  });
  await phone.setOnline(true);
  return workshop;
}

async function getServerItem({ phone, event }) {
  const { items } = await getServerRecords({ phone, event });
  return items[0];
}

describe('pending writes', () => {
  it('lists a write made offline under its event', async () => {
    await checkInOffline();

    await pressButton('Details');

    expect(await screen.findByText('Waiting to sync · Spring Coast Workshop')).toBeOnTheScreen();
  });

  it('shows the time of the last sync', async () => {
    await checkInOffline();

    await pressButton('Details');

    expect(await screen.findByText(/^Last synced \d/)).toBeOnTheScreen();
  });

  it('restores the holder when a pending check-in is discarded', async () => {
    await checkInOffline();
    await pressButton('Details');

    await pressButton(`Discard: ${LENS_NAME} checked in`);
    await pressButton('Discard');
    await pressButton('Back');

    expect(await screen.findByText('On loan – Dana')).toBeOnTheScreen();
  });

  it('closes the discard confirmation when its write is sent', async () => {
    const { phone } = await checkInOffline();
    await pressButton('Details');
    await pressButton(`Discard: ${LENS_NAME} checked in`);
    await screen.findByText('Discard this change?');

    await phone.setOnline(true);

    await waitFor(() => expect(screen.queryByText('Discard this change?')).not.toBeOnTheScreen());
  });

  it('reports a handover that a full device cannot store', async () => {
    const { phone } = await launchInEvent(WORKSHOP);
    await pressButton(/50mm/);
    phone.storage.setCapacity(0);

    await pressButton('Check in');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('refused writes', () => {
  it('marks the row of the refused write', async () => {
    await checkInAfterRemoteClose();

    expect(screen.getByRole('button', { name: /50mm/ })).toHaveTextContent(/Not saved/);
  });

  it('shows the reason after a restart', async () => {
    const { phone } = await checkInAfterRemoteClose();

    await phone.restartApp();

    expect(await screen.findByText(/The event is closed/)).toBeOnTheScreen();
  });

  it('stores the write after Reopen and resend', async () => {
    const workshop = await checkInAfterRemoteClose();

    await pressButton('Review');
    await pressButton('Reopen and resend');

    await waitFor(async () => expect((await getServerItem(workshop)).state).toBe('available'));
  });

  it('stops saying that the event is closed after Reopen', async () => {
    await checkInAfterRemoteClose();

    await pressButton('Reopen');

    expect(await screen.findByText(/open again/)).toBeOnTheScreen();
  });

  it('stores the write after a separate Reopen, then Resend', async () => {
    const workshop = await checkInAfterRemoteClose();
    await pressButton('Reopen');

    await pressButton('Review');
    await pressButton('Resend');

    await waitFor(async () => expect((await getServerItem(workshop)).state).toBe('available'));
  });

  it('clears the refusal when its write is discarded', async () => {
    await checkInAfterRemoteClose();
    await pressButton('Review');

    await pressButton(`Discard: ${LENS_NAME} checked in`);
    await pressButton('Discard');

    expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
  });
});

describe('writes to an event that another device deleted', () => {
  async function refuseTwoWrites() {
    const { phone, event } = await checkInOffline();
    await pressButton('Undo');
    await deleteEvent(phone.client, event.id);
    await phone.setOnline(true);
    await pressButton('Go to Events');
    await pressButton('Review');
    await screen.findByRole('button', { name: 'Discard all (2)' });
  }

  it('cannot be resent', async () => {
    await refuseTwoWrites();

    expect(screen.queryByRole('button', { name: /resend/i })).toBeNull();
  });

  it('are discarded together', async () => {
    await refuseTwoWrites();

    await pressButton('Discard all (2)');
    await pressButton('Discard');

    expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
  });
});

describe('a conflict between two devices', () => {
  it('marks the item on Gear', async () => {
    await createHolderConflict();

    expect(await screen.findByText('Check holder')).toBeOnTheScreen();
  });

  it('recommends the later handover', async () => {
    await createHolderConflict();

    await pressButton('Resolve');

    expect(await screen.findByRole('button', { name: /Recommended/ })).toHaveTextContent(/Nobody/);
  });

  it('says which of two people with the same name it means', async () => {
    const attendees = [
      'Dana',
      { name: 'Lee', contact: 'Room 1' },
      { name: 'lee', contact: 'Room 2' },
    ];
    await createHolderConflict({ ...WORKSHOP, attendees });

    await pressButton('Resolve');

    expect(await screen.findByRole('button', { name: /^Lee \(Room 1\)/ })).toBeOnTheScreen();
  });

  it('stores the chosen holder on the server', async () => {
    const workshop = await createHolderConflict();
    await pressButton('Resolve');

    await pressButton(/Nobody/);

    await waitFor(async () => expect((await getServerItem(workshop)).holderId).toBeNull());
  });

  it('does not reopen a prompt that another device resolved', async () => {
    const { phone, items, attendees } = await createHolderConflict();
    const lens = items[LENS_NAME];
    await pressButton('Resolve');
    await act(() => seedHandover(phone.client, lens, { from: attendees.Lee, hoursAgo: 0 }));
    await waitFor(() => expect(screen.queryByText(/^Recommended/)).not.toBeOnTheScreen());

    await act(() => seedHandover(phone.client, lens, { to: attendees.Dana, hoursAgo: 0.3 }));

    await screen.findByText('Check holder', { includeHiddenElements: true });
    expect(screen.queryByText(/^Recommended/)).not.toBeOnTheScreen();
  });

  it('ends when the current holder is confirmed', async () => {
    await createHolderConflict();
    await pressButton('Resolve');

    await pressButton(/^Lee/);

    await waitFor(() => expect(screen.queryByText('Check holder')).toBeNull());
  });
});
