import { act, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listEvents, updateEvent } from '@/services/eventService';
import { chooseMenuAction, enterText, pressButton } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent, seedHandover } from '@tests/support/seed';

const EVENT_NAME = 'Spring Coast Workshop';
const WORKSHOP = {
  attendees: ['Dana', 'Lee'],
  items: [{ name: 'Lens', holder: 'Dana' }, 'Tripod', { name: 'Flash', isRetired: true }],
};

async function launchWithEvents(...events) {
  const phone = await createPhone();
  for (const event of events) await seedEvent(phone.client, event);
  await phone.launchApp();
  return phone;
}

async function findEventCard(name) {
  return within(await screen.findByRole('button', { name: new RegExp(name) }));
}

function expectServerEvents(phone, expectedEvents) {
  return waitFor(async () => expect(await listEvents(phone.client)).toMatchObject(expectedEvents));
}

describe('event list', () => {
  it('prompts a new account to create its first event', async () => {
    await launchWithEvents();

    expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
  });

  it('counts only the items in the on-loan state as on loan', async () => {
    await launchWithEvents(WORKSHOP);

    expect(await screen.findByText('1 item on loan · 3 items · 2 people')).toBeOnTheScreen();
  });

  it('lists a closed event under Past', async () => {
    await launchWithEvents({ status: 'closed' });

    expect((await findEventCard(EVENT_NAME)).getByText('Closed')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
  });

  it('loads the list on Retry after the first load failed', async () => {
    const phone = await createPhone();
    await seedEvent(phone.client);
    phone.api.setFault('server_error');
    await phone.launchApp();
    await screen.findByRole('button', { name: 'Retry' });
    phone.api.setFault(null);

    await pressButton('Retry');

    expect(await screen.findByText(EVENT_NAME)).toBeOnTheScreen();
  });

  it('shows an event from another device after a pull to refresh', async () => {
    const phone = await launchWithEvents({});
    await screen.findByText(EVENT_NAME);
    await seedEvent(phone.client, { name: 'Highlands Tour' });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.getByText('Highlands Tour')).toBeOnTheScreen();
  });
});

describe('event editor', () => {
  it('returns to the list, which shows the new event with 0 items on loan', async () => {
    await launchWithEvents();
    await pressButton('New event');
    await enterText('Name', EVENT_NAME);

    await pressButton('Save');

    expect((await findEventCard(EVENT_NAME)).getByText(/^0 items on loan/)).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await launchWithEvents();
    await pressButton('New event');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await launchWithEvents();
    await pressButton('New event');
    await enterText('Name', EVENT_NAME);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the typed name when the device cannot store the event', async () => {
    const phone = await launchWithEvents();
    await pressButton('New event');
    await enterText('Name', EVENT_NAME);
    phone.storage.setCapacity(0);

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EVENT_NAME)).toBeOnTheScreen();
  });

  it('returns to the list, which shows the new name, after an edit', async () => {
    await launchInEvent();
    await chooseMenuAction('Edit event');
    await enterText('Name', 'Summer Coast Workshop');

    await pressButton('Save');

    expect((await findEventCard('Summer Coast Workshop')).getByText('Active')).toBeOnTheScreen();
  });

  it('keeps notes that another device changed during the edit', async () => {
    const { phone, event } = await launchInEvent();
    await chooseMenuAction('Edit event');
    await enterText('Name', 'Summer Coast Workshop');
    await act(() => updateEvent(phone.client, event.id, { notes: 'Meet at the pier' }));
    await screen.findByDisplayValue('Meet at the pier');

    await pressButton('Save');

    await expectServerEvents(phone, [{ name: 'Summer Coast Workshop', notes: 'Meet at the pier' }]);
  });
});

describe('closing an event', () => {
  it('closes without a warning when everything is back', async () => {
    const { phone } = await launchInEvent({ items: ['Lens'] });
    await chooseMenuAction('Close event');
    await screen.findByText(/^Everything is back/);

    await pressButton('Close event');

    await expectServerEvents(phone, [{ status: 'closed' }]);
  });

  it('warns about each item that is still on loan', async () => {
    await launchInEvent(WORKSHOP);

    await chooseMenuAction('Close event');

    expect(await screen.findByText(/^1 item is still on loan/)).toBeOnTheScreen();
    expect(screen.getByText('On loan – Dana')).toBeOnTheScreen();
    expect(screen.queryByText('Tripod')).toBeNull();
  });

  it('warns about an item whose holder two devices disagree on', async () => {
    const { phone, items, attendees } = await launchInEvent(WORKSHOP);
    await act(() => seedHandover(phone.client, items.Lens, { from: attendees.Lee, hoursAgo: 2 }));

    await chooseMenuAction('Close event');

    expect(await screen.findByText('Two devices disagree about who has 1 item.')).toBeOnTheScreen();
    expect(screen.getByText('Lens')).toBeOnTheScreen();
  });

  it('leaves items on loan when the event is closed anyway', async () => {
    const { phone } = await launchInEvent(WORKSHOP);
    await chooseMenuAction('Close event');

    await pressButton('Close anyway');

    await expectServerEvents(phone, [{ status: 'closed', onLoanCount: 1 }]);
  });
});

describe('a closed event', () => {
  it('offers its report instead of scanning and adding', async () => {
    await launchInEvent({ ...WORKSHOP, status: 'closed' });

    expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Scan|Add item/ })).toBeNull();
  });

  it('has no edit actions in its menu', async () => {
    await launchInEvent({ ...WORKSHOP, status: 'closed' });

    await pressButton('Event menu');

    expect(await screen.findByRole('button', { name: 'Reopen event' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Import|Add from|Gear check/ })).toBeNull();
  });

  it('can be scanned again after it is reopened', async () => {
    await launchInEvent({ ...WORKSHOP, status: 'closed' });

    await chooseMenuAction('Reopen event');

    expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  });

  it('is active on the server after it is reopened', async () => {
    const { phone } = await launchInEvent({ ...WORKSHOP, status: 'closed' });

    await chooseMenuAction('Reopen event');

    await expectServerEvents(phone, [{ status: 'active' }]);
  });
});

describe('deleting an event', () => {
  it('is disabled until the whole name is typed', async () => {
    await launchInEvent(WORKSHOP);
    await chooseMenuAction('Delete event');

    await enterText(/Type the event’s name/, 'Spring Coast');

    expect(screen.getByRole('button', { name: 'Delete event' })).toBeDisabled();
  });

  it('removes the event once its name is typed, in any letter case', async () => {
    const { phone } = await launchInEvent(WORKSHOP);
    await chooseMenuAction('Delete event');
    await enterText(/Type the event’s name/, 'spring coast workshop ');

    await pressButton('Delete event');

    expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
    await expectServerEvents(phone, []);
  });
});
