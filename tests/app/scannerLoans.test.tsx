import { act, fireEvent, screen } from '@testing-library/react-native';

import { findPaywall } from '@tests/support/accountFlows';
import { showLabels } from '@tests/support/camera';
import { confirmCheckout, enterText, pressButton, pressControl } from '@tests/support/interactions';
import {
  dismissSheet,
  expectSentHandovers,
  findToastAboveSheet,
  freezeMonotonicClock,
  launchInScanner,
  WORKSHOP,
} from '@tests/support/scanning';
import { seedHandover } from '@tests/support/seed';
import { getServerRecords } from '@tests/support/serverRecords';

afterEach(() => jest.restoreAllMocks());

async function checkOutItem(item, attendeeName) {
  await showLabels(item);
  await confirmCheckout(attendeeName);
}

describe('checkout', () => {
  it('lends a scanned item in two taps, and shows it in Gear and Activity', async () => {
    const { items } = await launchInScanner({ items: ['50mm'], attendees: ['Dana'] });

    await checkOutItem(items['50mm'], 'Dana');
    await pressButton('Close');

    expect(await screen.findByText('On loan – Dana')).toBeOnTheScreen();
    await pressControl('tab', 'Activity');
    expect(await screen.findByText('Out to Dana')).toBeOnTheScreen();
  });

  it('adds a person inline and lends to them', async () => {
    const workshop = await launchInScanner();
    await showLabels(workshop.items['50mm']);

    await enterText('Find or add a person', 'Mina');
    await pressButton('Add “Mina”');
    await enterText('Contact', 'Room 4');
    await pressButton('Add and check out');

    await expectSentHandovers(workshop, ['out 50mm Mina']);
    const { attendees } = await getServerRecords(workshop);
    expect(attendees).toContainEqual(expect.objectContaining({ name: 'Mina', contact: 'Room 4' }));
  });

  it('asks for a name at once when the event has no people', async () => {
    const { items } = await launchInScanner({ items: ['50mm'] });

    await showLabels(items['50mm']);
    await pressButton('Add and check out');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('warns when a new person has the name of an existing one', async () => {
    const { items } = await launchInScanner();
    await showLabels(items['50mm']);

    await pressButton('Add a person');
    await enterText('Name', ' dana');

    expect(await screen.findByText(/Someone called “Dana” is already here/)).toBeOnTheScreen();
  });

  it('finds a person in a large group by search', async () => {
    const guests = Array.from({ length: 60 }, (_, index) => `Guest ${index}`);
    const { items } = await launchInScanner({ items: ['50mm'], attendees: [...guests, 'Zoë'] });
    await showLabels(items['50mm']);
    expect(screen.queryByRole('radio', { name: /Zoë/ })).toBeNull();

    await enterText('Find or add a person', 'zoe');

    expect(await screen.findByRole('radio', { name: /Zoë/ })).toBeOnTheScreen();
  });

  it('keeps the sheet open for a retry when storage is full', async () => {
    const workshop = await launchInScanner();
    workshop.phone.storage.setCapacity(0);
    await checkOutItem(workshop.items['50mm'], 'Lee');
    await findToastAboveSheet('Not saved');

    workshop.phone.storage.setCapacity(Infinity);
    await pressButton('Check out to Lee');

    await expectSentHandovers(workshop, ['out 50mm Lee']);
  });

  it('opens the Paywall instead when the subscription has lapsed', async () => {
    const workshop = await launchInScanner(WORKSHOP, { billingState: 'expired' });

    await showLabels(workshop.items['50mm']);

    expect(await findPaywall()).toBeOnTheScreen();
    await expectSentHandovers(workshop, []);
  });
});

describe('an item on loan', () => {
  it('is checked in with one tap, which lowers its holder’s count', async () => {
    const { items } = await launchInScanner({
      items: ['50mm', 'Tripod'].map((name) => ({ name, holder: 'Dana' })),
      attendees: ['Dana'],
    });

    await showLabels(items.Tripod);
    await pressButton('Check in');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Tripod/ })).toHaveTextContent(/Available/);
    await pressControl('tab', 'People');
    expect(await screen.findByRole('button', { name: /Dana/ })).toHaveTextContent(/1 item/);
  });

  it('is swapped with one tap', async () => {
    const workshop = await launchInScanner();

    await showLabels(workshop.items.Tripod);
    await pressButton('Lee');

    await expectSentHandovers(workshop, ['swap Tripod Lee']);
  });

  it('is swapped through the picker, and Activity records both names', async () => {
    const { items } = await launchInScanner();

    await showLabels(items.Tripod);
    await pressButton('Swap to…');
    await pressButton(/Lee/);
    await pressButton('Close');

    expect(await screen.findByText('On loan – Lee')).toBeOnTheScreen();
    await pressControl('tab', 'Activity');
    expect(await screen.findByText(/Swap: Dana → Lee/)).toBeOnTheScreen();
  });

  it('is checked in with a damage note and retired in the same step', async () => {
    const workshop = await launchInScanner();
    await showLabels(workshop.items.Tripod);

    await pressButton('Add a note');
    await enterText('Note', 'Bent leg');
    await pressControl('checkbox', /Retire this item/);
    await pressButton('Check in and retire');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Tripod/ })).toHaveTextContent(/Retired/);
    await pressControl('tab', 'Activity');
    expect(await screen.findByText('“Bent leg”')).toBeOnTheScreen();
  });

  it('keeps a typed note when its sheet is dismissed by accident', async () => {
    const { items } = await launchInScanner();
    await showLabels(items.Tripod);
    await pressButton('Add a note');
    await enterText('Note', 'Bent leg');

    await dismissSheet('Retire this item');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Bent leg')).toBeOnTheScreen();
  });

  it('is offered for checkout once another device checks it in', async () => {
    const { phone, items, attendees } = await launchInScanner();
    await showLabels(items.Tripod);

    await act(() => seedHandover(phone.client, items.Tripod, { from: attendees.Dana }));

    expect(await screen.findByRole('button', { name: 'Choose a person' })).toBeOnTheScreen();
  });
});

it('reverts a handover with Undo on its toast', async () => {
  const workshop = await launchInScanner();
  await checkOutItem(workshop.items['50mm'], 'Lee');

  await pressButton('Undo');

  await expectSentHandovers(workshop, ['out 50mm Lee', 'in 50mm']);
});

it('lends, swaps and returns offline, and sends the entries after reconnecting', async () => {
  const workshop = await launchInScanner();
  const { phone, items } = workshop;
  const advanceClock = freezeMonotonicClock();
  await phone.setOnline(false);

  await checkOutItem(items['50mm'], 'Dana');
  await showLabels(items.Tripod);
  await pressButton('Lee');
  advanceClock(2000);
  await showLabels(items.Tripod);
  await pressButton('Check in');
  expect(await screen.findByText(/3 changes are saved/)).toBeOnTheScreen();
  await phone.setOnline(true);

  await expectSentHandovers(workshop, ['out 50mm Dana', 'swap Tripod Lee', 'in Tripod']);
});

describe('a double tap', () => {
  async function pressButtonAt(name, pageY) {
    const button = await screen.findByRole('button', { name });
    await act(async () =>
      fireEvent.press(button, { timeStamp: 0, nativeEvent: { pageX: 200, pageY } }),
    );
  }

  it('writes one entry when both taps land on the same button', async () => {
    const workshop = await launchInScanner();
    await showLabels(workshop.items.Tripod);
    const button = await screen.findByRole('button', { name: 'Check in' });

    await act(async () => {
      fireEvent.press(button, { nativeEvent: {} });
      fireEvent.press(button, { nativeEvent: {} });
    });

    await expectSentHandovers(workshop, ['in Tripod']);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('does not undo when its second tap lands on the toast', async () => {
    const workshop = await launchInScanner();
    await showLabels(workshop.items.Tripod);

    await pressButtonAt('Check in', 700);
    await pressButtonAt('Undo', 700);

    expect(screen.getByText('0 on loan · 2 available')).toBeOnTheScreen();
    await expectSentHandovers(workshop, ['in Tripod']);
  });

  it('does not swap when its second tap lands on a person in the picker', async () => {
    const workshop = await launchInScanner();
    await showLabels(workshop.items.Tripod);

    await pressButtonAt('Swap to…', 500);
    await pressButtonAt(/Lee/, 500);

    expect(screen.getByText('On loan – Dana')).toBeOnTheScreen();
    await expectSentHandovers(workshop, []);
  });
});
