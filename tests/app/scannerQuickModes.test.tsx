import { screen } from '@testing-library/react-native';

import { showLabels } from '@tests/support/camera';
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
    const launched = await launchInScanner({ ...WORKSHOP, items: [...WORKSHOP.items, 'Flash'] });
    await pressControl('radio', 'Quick lend');
    await pressButton(new RegExp(name));
    return launched;
  }

  it('checks each scanned item out to the borrower with no tap', async () => {
    const launched = await startLendingTo('Lee');

    await showLabels(launched.items['50mm'], launched.items.Flash);

    expect(screen.getByRole('heading', { name: 'Lee' })).toBeOnTheScreen();
    await expectSentHandovers(launched, ['out 50mm Lee', 'out Flash Lee']);
  });

  it('lends to another borrower after Next person', async () => {
    const launched = await startLendingTo('Lee');

    await pressButton('Next person');
    await showLabels(launched.items.Flash);
    await pressButton(/Dana/);
    await showLabels(launched.items.Flash);

    await expectSentHandovers(launched, ['out Flash Dana']);
  });

  it('asks before taking an item that someone else holds', async () => {
    const launched = await startLendingTo('Lee');

    await showLabels(launched.items.Tripod);
    await screen.findByText('Dana has this');
    await expectSentHandovers(launched, []);
    await pressButton('Swap to Lee');

    await expectSentHandovers(launched, ['swap Tripod Lee']);
  });

  it('opens the Paywall when the subscription has lapsed', async () => {
    await launchInScanner(WORKSHOP, { billingState: 'expired' });

    await pressControl('radio', 'Quick lend');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });
});

describe('Quick check-in', () => {
  async function startCheckingIn() {
    const launched = await launchInScanner({
      ...WORKSHOP,
      items: [...WORKSHOP.items, { name: 'Flash', holder: 'Lee' }],
    });
    await pressControl('radio', 'Quick check-in');
    return launched;
  }

  it('returns a scanned item with no tap, and counts down what is still out', async () => {
    const launched = await startCheckingIn();

    await showLabels(launched.items.Tripod);

    expect(await screen.findByText('1 still out')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 back')).toBeOnTheScreen();
    expect(screen.getByText('Flash')).toBeOnTheScreen();
    await expectSentHandovers(launched, ['in Tripod']);
  });

  it('says when everything is back, also offline', async () => {
    const { phone, items } = await startCheckingIn();
    await phone.setOnline(false);

    await showLabels(items.Tripod, items.Flash);

    expect(await screen.findByText('Everything is back')).toBeOnTheScreen();
  });

  it('does not repeat an undone check-in while the label stays in view', async () => {
    const launched = await startCheckingIn();
    freezeMonotonicClock();
    await showLabels(launched.items.Tripod);

    await pressButton('Undo');
    await showLabels(launched.items.Tripod);

    expect(screen.getByText('2 still out')).toBeOnTheScreen();
    await expectSentHandovers(launched, ['in Tripod', 'out Tripod Dana']);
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
