import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';

import { updateEvent } from '@/services/eventService';
import {
  findCamera,
  queryCamera,
  setCameraPermission,
  showLabels,
  showPayloads,
} from '@tests/support/camera';
import {
  confirmCheckout,
  enterText,
  openEvent,
  pressButton,
  pressControl,
} from '@tests/support/interactions';
import { createPhone } from '@tests/support/phone';
import {
  dismissSheet,
  expectSentHandovers,
  findToastAboveSheet,
  freezeMonotonicClock,
  launchInScanner,
} from '@tests/support/scanning';
import { seedEvent } from '@tests/support/seed';
import { getServerRecords } from '@tests/support/serverRecords';

beforeEach(() => setCameraPermission('granted'));
afterEach(() => jest.restoreAllMocks());

describe('a scan', () => {
  it('gives a haptic, a toast and an announcement', async () => {
    const { items } = await launchInScanner();

    await showLabels(items.Tripod);

    expect(await findToastAboveSheet('Scanned Tripod')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('success');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Scanned Tripod. With Dana',
    );
  });

  it('of another QR code says "Not a gear label" and changes no record', async () => {
    const { phone, event } = await launchInScanner();

    await showPayloads('hello');

    expect(await screen.findByText('Not a gear label')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('error');
    expect((await getServerRecords({ phone, event })).event.revision).toBe(event.revision);
  });

  it('of a retired item offers no checkout', async () => {
    const { items } = await launchInScanner({
      items: [{ name: 'Flash', isRetired: true }],
      attendees: ['Dana'],
    });

    await showLabels(items.Flash);

    expect(await screen.findByText('This item is retired')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Dana/ })).toBeNull();
  });

  it('of an unknown code offers to register an item with that code', async () => {
    await launchInScanner();

    await showPayloads('GEAR:ZZZZ2345');
    await screen.findByText('Register new item with this code?');
    await pressButton('Register item');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
    expect(screen.getByText(/ZZZZ2345/)).toBeOnTheScreen();
  });
});

describe('a label held in view', () => {
  it('does not fire again after its sheet closes', async () => {
    const { items } = await launchInScanner();
    const advanceClock = freezeMonotonicClock();
    await showLabels(items.Tripod);

    advanceClock(10_000);
    await pressButton('Check in');
    await showLabels(items.Tripod);

    expect(screen.queryByText('Choose a person')).toBeNull();
  });

  it('waits for the sheet of another label in the same frame', async () => {
    const { items } = await launchInScanner();
    freezeMonotonicClock();
    const showBothLabels = () => showLabels(items.Tripod, items['50mm']);

    await showBothLabels();
    await dismissSheet('Swap to…');
    await showBothLabels();
    await dismissSheet('Choose a person');
    await showBothLabels();

    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });
});

describe('another event’s label', () => {
  async function scanOtherEventItem(itemFields) {
    const phone = await createPhone();
    const { items } = await seedEvent(phone.client, {
      name: 'City Lights',
      items: [{ name: 'Fisheye', ...itemFields }],
      attendees: ['Kim'],
    });
    const { event } = await seedEvent(phone.client, { items: ['50mm'], attendees: ['Dana'] });
    await phone.launchApp();
    await openEvent(event);
    await pressButton('Scan');
    await showLabels(items.Fisheye);
    return { phone, event };
  }

  it('offers to open that event', async () => {
    await scanOtherEventItem();

    await pressButton('Open that event');

    expect(await screen.findByRole('heading', { name: 'City Lights' })).toBeOnTheScreen();
  });

  it('goes straight on to checkout once added, also offline', async () => {
    const workshop = await scanOtherEventItem();
    await workshop.phone.setOnline(false);

    await pressButton('Add to this event');
    await confirmCheckout('Dana');
    await workshop.phone.setOnline(true);

    await expectSentHandovers(workshop, ['out Fisheye Dana']);
  });

  it.each([
    ['Still on loan to Kim in City Lights', { holder: 'Kim' }],
    ['Retired in City Lights', { isRetired: true }],
  ])('warns "%s"', async (expectedWarning, itemFields) => {
    await scanOtherEventItem(itemFields);

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  async function submitCode(text) {
    await enterText('Label code', text);
    await pressButton('Find item');
  }

  it('accepts a code in any letter case, with spaces, while the camera is denied', async () => {
    setCameraPermission('denied');
    await launchInScanner({
      items: [{ name: '50mm', labelCode: '7KQ2M9XD' }],
      attendees: ['Dana'],
    });

    await submitCode(' 7kq2 M9xd');

    expect(await screen.findByRole('heading', { name: '50mm' })).toBeOnTheScreen();
  });

  it('explains a malformed code and keeps the text', async () => {
    await launchInScanner();
    await pressButton('Type a code');

    await submitCode('7KQ2M9X0');

    expect(await screen.findByText(/never 0, O, 1 or I/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('7KQ2M9X0')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('when denied is replaced by an explanation, Open Settings and manual entry', async () => {
    setCameraPermission('denied');
    await launchInScanner();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByText(/uses the camera to read the QR labels/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label code')).toBeOnTheScreen();
    expect(queryCamera()).toBeNull();
  });

  it('starts when the user returns from allowing it in Settings', async () => {
    setCameraPermission('denied');
    const { phone } = await launchInScanner();
    await screen.findByText('Camera access is off');

    setCameraPermission('granted');
    await act(async () => phone.connectivity.enterForeground());

    expect(await findCamera()).toBeOnTheScreen();
  });

  it('is requested on first use without a tap', async () => {
    setCameraPermission('undetermined', 'granted');

    await launchInScanner();

    expect(await findCamera()).toBeOnTheScreen();
  });

  it('falls back to manual entry when it cannot start', async () => {
    await launchInScanner();

    fireEvent(await findCamera(), 'mountError', { message: 'No camera device' });

    expect(await screen.findByText('No camera available')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label code')).toBeOnTheScreen();
  });

  it('keeps its torch on while a sheet is open', async () => {
    const { items } = await launchInScanner();

    await pressControl('switch', 'Torch');
    await showLabels(items.Tripod);

    expect(await findCamera()).toHaveProp('enableTorch', true);
    expect(await findCamera()).toHaveProp('onBarcodeScanned', expect.any(Function));
  });

  it('zooms in', async () => {
    await launchInScanner();

    await pressControl('switch', /Zoom/);

    expect((await findCamera()).props.zoom).toBeGreaterThan(0);
  });

  it('stops while another screen covers the scanner', async () => {
    await launchInScanner();
    await showPayloads('GEAR:ZZZZ2345');

    await pressButton('Register item');

    expect(queryCamera()).toBeNull();
  });

  it('stops when the event is closed', async () => {
    const { phone, event } = await launchInScanner();

    await act(() => updateEvent(phone.client, event.id, { status: 'closed' }));

    await screen.findByText('Reopen it to scan gear out and in again.');
    expect(queryCamera()).toBeNull();
  });

  it('restarts when the event is reopened', async () => {
    const { phone, event } = await launchInScanner();
    await act(() => updateEvent(phone.client, event.id, { status: 'closed' }));

    await pressButton('Reopen');

    expect(await findCamera()).toBeOnTheScreen();
  });
});
