import { fireEvent, screen } from '@testing-library/react-native';

import { findPaywall } from '@tests/support/accountFlows';
import { findCamera, showLabels } from '@tests/support/camera';
import { pressButton, pressControl } from '@tests/support/interactions';
import {
  expectSentHandovers,
  freezeMonotonicClock,
  launchInScanner,
  WORKSHOP,
} from '@tests/support/scanning';

afterEach(() => jest.restoreAllMocks());

describe('Quick lend', () => {
  async function startLendingTo(name) {
    const workshop = await launchInScanner({ ...WORKSHOP, items: [...WORKSHOP.items, 'Flash'] });
    await pressControl('radio', 'Quick lend');
    await pressButton(new RegExp(name));
    return workshop;
  }

  it('checks each scanned item out to the borrower with no tap', async () => {
    const workshop = await startLendingTo('Lee');

    await showLabels(workshop.items['50mm'], workshop.items.Flash);

    expect(screen.getByRole('heading', { name: 'Lee' })).toBeOnTheScreen();
    await expectSentHandovers(workshop, ['out 50mm Lee', 'out Flash Lee']);
  });

  it('lends to another borrower after Next person', async () => {
    const workshop = await startLendingTo('Lee');

    await pressButton('Next person');
    await showLabels(workshop.items.Flash);
    await pressButton(/Dana/);
    await showLabels(workshop.items.Flash);

    await expectSentHandovers(workshop, ['out Flash Dana']);
  });

  it('asks before taking an item that someone else holds', async () => {
    const workshop = await startLendingTo('Lee');

    await showLabels(workshop.items.Tripod);
    await screen.findByText('Dana has this');
    await expectSentHandovers(workshop, []);
    await pressButton('Swap to Lee');

    await expectSentHandovers(workshop, ['swap Tripod Lee']);
  });

  it('opens the Paywall when the subscription has lapsed', async () => {
    await launchInScanner(WORKSHOP, { billingState: 'expired' });

    await pressControl('radio', 'Quick lend');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});

describe('Quick check-in', () => {
  async function startCheckingIn() {
    const workshop = await launchInScanner({
      ...WORKSHOP,
      items: [...WORKSHOP.items, { name: 'Flash', holder: 'Lee' }],
    });
    await pressControl('radio', 'Quick check-in');
    return workshop;
  }

  it('returns a scanned item with no tap', async () => {
    const workshop = await startCheckingIn();

    await showLabels(workshop.items.Tripod);

    await expectSentHandovers(workshop, ['in Tripod']);
  });

  it('counts down what is still out', async () => {
    const { items } = await startCheckingIn();

    await showLabels(items.Tripod);

    expect(await screen.findByText('1 still out')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 back')).toBeOnTheScreen();
    expect(screen.getByText('Flash')).toBeOnTheScreen();
  });

  it('keeps its progress when a camera failure changes the layout', async () => {
    const { items } = await startCheckingIn();
    await showLabels(items.Tripod);
    await screen.findByText('1 still out');

    fireEvent(await findCamera(), 'mountError', { message: 'No camera device' });

    await screen.findByText('No camera available');
    expect(screen.getByText('1 of 2 back')).toBeOnTheScreen();
  });

  it('says when everything is back, also offline', async () => {
    const { phone, items } = await startCheckingIn();
    await phone.setOnline(false);

    await showLabels(items.Tripod, items.Flash);

    expect(await screen.findByText('Everything is back')).toBeOnTheScreen();
  });

  it('does not repeat an undone check-in while the label stays in view', async () => {
    const workshop = await startCheckingIn();
    freezeMonotonicClock();
    await showLabels(workshop.items.Tripod);

    await pressButton('Undo');
    await showLabels(workshop.items.Tripod);

    expect(screen.getByText('2 still out')).toBeOnTheScreen();
    await expectSentHandovers(workshop, ['in Tripod', 'out Tripod Dana']);
  });

  it('reads a label again after 2 seconds out of view', async () => {
    const { items } = await startCheckingIn();
    const advanceClock = freezeMonotonicClock();
    await showLabels(items.Tripod);

    advanceClock(2000);
    await showLabels(items.Tripod);

    expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
  });
});
