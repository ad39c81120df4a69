import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { showLabels } from '@tests/support/camera';
import { confirmCheckout, enterText, pressButton, pressControl } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';
import { dismissSheet, expectSentHandovers, launchInScanner } from '@tests/support/scanning';
import { seedHandover } from '@tests/support/seed';

/** "50mm" and "Body" come first by name, so the hidden sheets are rendered with them. */
const WORKSHOP = {
  items: ['50mm', { name: 'Body', holder: 'Dana' }, 'Flash', { name: 'Tripod', holder: 'Lee' }],
  attendees: ['Dana', 'Lee', 'Mina'],
};

afterEach(() => jest.restoreAllMocks());

describe('before a scan', () => {
  it.each(['Choose a person', 'Check in'])('renders “%s”, and hides it', async (text) => {
    await launchInScanner(WORKSHOP);

    expect(await screen.findByText(text, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('records nothing when a keyboard activates a hidden button', async () => {
    await launchInScanner(WORKSHOP);
    const button = await screen.findByLabelText('Check in', { includeHiddenElements: true });

    // Android sends a key press as a click, which ignores `pointerEvents`.
    await act(async () => button.props.onClick({ nativeEvent: {} }));

    expect(screen.getByText('2 on loan · 2 available')).toBeOnTheScreen();
  });

  it('makes the hidden search field read-only', async () => {
    await launchInScanner(WORKSHOP);

    const field = await screen.findByLabelText('Find or add a person', {
      includeHiddenElements: true,
    });

    expect(field).toHaveProp('editable', false);
  });

  it('registers no back handler', async () => {
    await launchInEvent(WORKSHOP);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await pressButton('Scan');
    await screen.findByText('Check in', { includeHiddenElements: true });

    expect(addListener).not.toHaveBeenCalled();
  });

  it('follows another device’s handover in its order of people', async () => {
    const { phone, items, attendees } = await launchInScanner(WORKSHOP);
    await screen.findByText('Choose a person', { includeHiddenElements: true });

    await act(() => seedHandover(phone.client, items.Flash, { to: attendees.Mina }));
    await screen.findByText('3 on loan · 1 available');
    await showLabels(items['50mm']);

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Mina/);
  });
});

describe('after a scan', () => {
  it('checks out the scanned item', async () => {
    const workshop = await launchInScanner(WORKSHOP);

    await showLabels(workshop.items.Flash);
    await confirmCheckout('Mina');

    await expectSentHandovers(workshop, ['out Flash Mina']);
  });

  it('checks in the scanned item', async () => {
    const workshop = await launchInScanner(WORKSHOP);

    await showLabels(workshop.items.Tripod);
    await pressButton('Check in');

    await expectSentHandovers(workshop, ['in Tripod']);
  });

  it('offers a swap to everyone but the scanned item’s holder', async () => {
    const { items } = await launchInScanner(WORKSHOP);

    await showLabels(items.Tripod);

    const hints = screen.getAllByHintText(/^Swap to/).map(({ props }) => props.accessibilityHint);
    expect(hints).toEqual(['Swap to Dana', 'Swap to Mina']);
  });

  it('moves the screen reader to the sheet', async () => {
    const { items } = await launchInScanner(WORKSHOP);
    await screen.findByText('Check in', { includeHiddenElements: true });
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await showLabels(items.Tripod);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
  });

  it('accepts the next scan once the sheet has been dragged closed', async () => {
    const { items } = await launchInScanner(WORKSHOP);
    await screen.findByText('Check in', { includeHiddenElements: true });
    const { onClose } = screen.UNSAFE_getAllByType(BottomSheet)[0].props;
    await showLabels(items.Flash);

    await act(async () => onClose());
    await showLabels(items.Tripod);

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('stays open when a keyboard activates the other sheet’s hidden backdrop', async () => {
    const { items } = await launchInScanner(WORKSHOP);
    await screen.findByText('Check in', { includeHiddenElements: true });
    await showLabels(items.Flash);
    const backdrop = screen.getAllByLabelText('Close', { includeHiddenElements: true }).at(-1);

    await act(async () => backdrop.props.onClick({ nativeEvent: {} }));

    expect(screen.getByText('Choose a person')).toBeOnTheScreen();
  });

  it('resets the search and selection of a dismissed sheet', async () => {
    const { items } = await launchInScanner(WORKSHOP);
    await showLabels(items.Flash);
    await enterText('Find or add a person', 'mi');
    await pressControl('radio', /Mina/);
    await dismissSheet('Check out to Mina');

    await showLabels(items['50mm']);

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
  });
});
