import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { getEntitlementKey } from '@/contexts/entitlementStore';
import { formatLabelPayload } from '@/domain/labelCodes';
import { findCamera, showLabels } from '@tests/support/camera';
import { pressButton, pressControl } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';

const WORKSHOP = {
  attendees: ['Dana'],
  items: [{ name: '50mm', holder: 'Dana' }, { name: 'Tripod' }],
};

async function checkInOnItemScreen() {
  await launchInEvent(WORKSHOP);
  await pressButton(/50mm/);
  await pressButton('Check in');
  await screen.findByText('50mm checked in');
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  const isAccessible = typeof parent.type === 'string' && parent.props.accessible === true;
  return isAccessible || hasAccessibleAncestor(parent);
}

it('starts although the cached entitlement is unreadable', async () => {
  const phone = await createPhone();
  await phone.storage.setItem(getEntitlementKey(phone.session.user.id), '{"active":');

  await phone.launchApp();

  expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
});

it('lets VoiceOver reach the Undo button of a toast', async () => {
  await checkInOnItemScreen();

  expect(hasAccessibleAncestor(screen.getByRole('button', { name: 'Undo' }))).toBe(false);
});

it('updates the previous screen when a swipe back starts', async () => {
  await checkInOnItemScreen();
  const { onHandlerStateChange } = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props;

  act(() => onHandlerStateChange({ nativeEvent: { state: State.ACTIVE } }));

  expect(screen.queryAllByText('On loan – Dana', { includeHiddenElements: true }).length).toBe(0);
});

it('leaves the event on the back button, whichever tab is open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchInEvent(WORKSHOP);
  await pressControl('tab', 'People');
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen();
});

it('reads the raw payload when the decoder’s display text differs', async () => {
  const { items } = await launchInEvent(WORKSHOP);
  await pressButton('Scan');
  const raw = formatLabelPayload(items.Tripod.labelCode);
  const { onBarcodeScanned } = (await findCamera()).props;

  await act(async () => onBarcodeScanned({ raw, data: raw.toLowerCase() }));

  expect(await screen.findByRole('radio', { name: /Dana/ })).toBeOnTheScreen();
});

describe('the scanner on a tablet with the desktop layout', () => {
  const phoneWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('has a torch', async () => {
    await launchInEvent(WORKSHOP);

    await pressButton('Scan');

    expect(await screen.findByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
  });

  it('does not open the keyboard over the attendee picker', async () => {
    const { items } = await launchInEvent(WORKSHOP);
    await pressButton('Scan');

    await showLabels(items.Tripod);

    expect(await screen.findByRole('searchbox')).toHaveProp('autoFocus', false);
  });
});
