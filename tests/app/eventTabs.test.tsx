import { act, screen, waitFor, within } from '@testing-library/react-native';

import { deleteEvent, listEvents } from '@/services/eventService';
import { confirmCheckout, enterText, pressButton, pressControl } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent, seedHandover } from '@tests/support/seed';
import { getServerRecords } from '@tests/support/serverRecords';

const WORKSHOP = {
  attendees: ['Dana', 'Lee'],
  items: [{ name: 'Lens', holder: 'Dana' }, 'Tripod', { name: 'Flash', isRetired: true }],
};

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

function getListedItemNames() {
  return getTexts(/^(Lens|Tripod|Flash)$/);
}

async function findRow(name) {
  return within(await screen.findByRole('button', { name }));
}

async function checkOutToDana() {
  await pressButton('Check out');
  await confirmCheckout('Dana');
  await pressButton('Back');
}

async function checkOutTripodOffline() {
  const workshop = await launchInEvent(WORKSHOP);
  await workshop.phone.setOnline(false);
  await pressButton(/Tripod/);
  await checkOutToDana();
  return workshop;
}

async function setUpEventOffline() {
  const phone = await createPhone();
  await phone.launchApp();
  await screen.findByText('Create your first event');
  await phone.setOnline(false);
  await pressButton('New event');
  await saveWithName('Island Tour');
  await pressButton(/Island Tour/);
  await pressControl('tab', 'People');
  await pressButton('Add attendee');
  await saveWithName('Dana');
  await pressControl('tab', 'Gear');
  await pressButton('Add item');
  await saveWithName('Tripod');
  await checkOutToDana();
  return phone;
}

async function saveWithName(name) {
  await enterText('Name', name);
  await pressButton('Save');
}

describe('Gear tab', () => {
  it('shows the status of each item', async () => {
    await launchInEvent(WORKSHOP);

    expect((await findRow(/Lens/)).getByText('On loan – Dana')).toBeOnTheScreen();
    expect((await findRow(/Tripod/)).getByText('Available')).toBeOnTheScreen();
    expect((await findRow(/Flash/)).getByText('Retired')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await launchInEvent(WORKSHOP);

    await pressControl('radio', 'Available');

    expect(getListedItemNames()).toEqual(['Tripod']);
  });

  it('finds an item by its holder', async () => {
    await launchInEvent(WORKSHOP);

    await enterText(/^Search/, 'dana');

    expect(getListedItemNames()).toEqual(['Lens']);
  });

  it('offers to show all gear when nothing matches', async () => {
    await launchInEvent(WORKSHOP);
    await pressControl('radio', 'Retired');
    await enterText(/^Search/, 'drone');

    await pressButton('Show all gear');

    expect(getListedItemNames()).toHaveLength(3);
  });

  it('does not offer Add from my gear when no other event has items', async () => {
    await launchInEvent();

    expect(screen.queryByRole('button', { name: 'Add from my gear' })).toBeNull();
  });

  it('offers Add from my gear once another event has items', async () => {
    const { phone } = await launchInEvent();

    await act(() => seedEvent(phone.client, { name: 'Winter Birds', items: ['Lens'] }));

    expect(await screen.findByRole('button', { name: 'Add from my gear' })).toBeOnTheScreen();
  });

  it('shows Not found when another device deletes the event', async () => {
    const { phone, event } = await launchInEvent(WORKSHOP);

    await act(() => deleteEvent(phone.client, event.id));

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('People tab', () => {
  it('shows what each person holds', async () => {
    await launchInEvent(WORKSHOP);

    await pressControl('tab', 'People');

    expect(await screen.findByRole('button', { name: /Dana/ })).toHaveTextContent(/Lens.*1 item/);
    expect((await findRow(/Lee/)).getByText('Nothing on loan')).toBeOnTheScreen();
  });

  it('finds a person by an item that they hold', async () => {
    await launchInEvent(WORKSHOP);
    await pressControl('tab', 'People');

    await enterText('Search people', 'lens');

    expect(getTexts(/^(Dana|Lee)$/)).toEqual(['Dana']);
  });

  it('shows a checkout that happened while it was hidden', async () => {
    const { phone, items, attendees } = await launchInEvent(WORKSHOP);
    await pressControl('tab', 'People');
    await pressControl('tab', 'Gear');
    await act(() => seedHandover(phone.client, items.Tripod, { to: attendees.Lee }));
    await screen.findByText('On loan – Lee');

    await pressControl('tab', 'People');

    expect((await findRow(/Lee/)).getByText('Tripod')).toBeOnTheScreen();
  });
});

describe('Activity tab', () => {
  it('lists entries newest first under their day', async () => {
    const { phone, items, attendees } = await launchInEvent({ ...WORKSHOP, items: ['Lens'] });
    const { Dana, Lee } = attendees;
    await act(() => seedHandover(phone.client, items.Lens, { to: Dana, hoursAgo: 24 }));
    await act(() => seedHandover(phone.client, items.Lens, { from: Dana, to: Lee, hoursAgo: 0 }));
    await screen.findByText('On loan – Lee');

    await pressControl('tab', 'Activity');

    expect(getTexts(/^(Today|Yesterday|Out to|Swap:)/)).toEqual([
      'Today',
      'Swap: Dana → Lee',
      'Yesterday',
      'Out to Dana',
    ]);
  });

  it('shows the note of a check-in', async () => {
    const { phone, items, attendees } = await launchInEvent(WORKSHOP);
    const checkIn = { from: attendees.Dana, hoursAgo: 0, note: 'Hood cracked' };
    await act(() => seedHandover(phone.client, items.Lens, checkIn));

    await pressControl('tab', 'Activity');

    expect(await screen.findByText('“Hood cracked”')).toBeOnTheScreen();
  });

  it('logs an undo as an entry of its own', async () => {
    await launchInEvent(WORKSHOP);
    await pressControl('tab', 'Activity');

    await pressButton('Undo: Lens, Out to Dana');

    expect(await screen.findByText('Checkout to Dana undone')).toBeOnTheScreen();
    expect((await findRow(/Out to Dana/)).getByText('Undone')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows a checkout at once, marked Pending sync', async () => {
    await checkOutTripodOffline();

    const tripodRow = await findRow(/Tripod/);
    expect(tripodRow.getByText('On loan – Dana')).toBeOnTheScreen();
    expect(tripodRow.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('marks only the unsent entry in Activity', async () => {
    await checkOutTripodOffline();

    await pressControl('tab', 'Activity');

    expect((await findRow(/Pending sync/)).getByText('Tripod')).toBeOnTheScreen();
  });

  it('clears Pending sync once the checkout reaches the server after reconnecting', async () => {
    const { phone, event, attendees } = await checkOutTripodOffline();

    await phone.setOnline(true);

    await waitFor(() => expect(screen.queryByText('Pending sync')).toBeNull());
    expect((await getServerRecords({ phone, event })).items).toContainEqual(
      expect.objectContaining({ name: 'Tripod', holderId: attendees.Dana.id }),
    );
  });

  it('keeps a new event, attendee, item and loan across a restart', async () => {
    const phone = await setUpEventOffline();

    await phone.restartApp();
    await pressButton(/Island Tour/);

    expect((await findRow(/Tripod/)).getByText('On loan – Dana')).toBeOnTheScreen();
  });

  it('sends a new event, attendee, item and loan on reconnecting after a restart', async () => {
    const phone = await setUpEventOffline();
    await phone.restartApp();

    await phone.setOnline(true);

    await screen.findByText('All changes saved');
    expect(await listEvents(phone.client)).toMatchObject([
      { name: 'Island Tour', attendeeCount: 1, itemCount: 1, onLoanCount: 1 },
    ]);
  });
});
