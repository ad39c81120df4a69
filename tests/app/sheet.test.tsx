import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';

import { FormSheet } from '@/components/ui/FormSheet';
import { SheetHost } from '@/components/ui/Sheet/SheetPortal';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { Stack } from '@/navigation/Stack';
import { pressButton } from '@tests/support/interactions';
import { showKeyboard, startHidingKeyboard } from '@tests/support/keyboard';

function openSheet({ hasUnsavedEdits = false } = {}) {
  const onClose = jest.fn();
  render(
    <DependenciesContext value={{}}>
      <NavigationContainer>
        <SheetHost>
          <Text>Screen content</Text>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Events">
              {() => (
                <FormSheet title="Add person" hasUnsavedEdits={hasUnsavedEdits} onClose={onClose} />
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </DependenciesContext>,
  );
  return onClose;
}

function getBottomSheet() {
  return screen.UNSAFE_getByType(BottomSheet);
}

function getBottomPadding() {
  return screen.UNSAFE_getByType(BottomSheetView).props.style.paddingBottom;
}

it('asks about unsaved edits in a new sheet once the form has been dragged closed', () => {
  openSheet({ hasUnsavedEdits: true });
  const closedSheet = getBottomSheet().instance;

  act(() => closedSheet.props.onClose());

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(getBottomSheet().instance === closedSheet).toBe(false);
});

it('closes on a tap on the backdrop', async () => {
  const onClose = openSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('ignores the second tap of a double tap, however late it is handled', () => {
  const onClose = openSheet();
  const backdrop = screen.getByRole('button', { name: 'Close' });
  const position = { pageX: 100, pageY: 100 };

  fireEvent.press(backdrop, { timeStamp: 0, nativeEvent: { ...position, timestamp: 0 } });
  fireEvent.press(backdrop, { timeStamp: 900, nativeEvent: { ...position, timestamp: 150 } });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on the back button, and keeps the screen', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = openSheet();
  // Mounted together, the sheet subscribes before the navigation container.
  const [, handleBackPress] = addListener.mock.calls[0];

  const isHandled = handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

it('hides the screen from screen readers', () => {
  openSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('moves the screen reader to its heading once it has opened', () => {
  openSheet();

  getBottomSheet().props.onChange(0);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});

it('keeps its content above the keyboard', async () => {
  openSheet();

  await showKeyboard(300);

  expect(getBottomPadding()).toBe(300);
});

it('lowers its content as soon as the keyboard starts to close', async () => {
  openSheet();
  await showKeyboard(300);

  await startHidingKeyboard();

  expect(getBottomPadding()).toBe(0);
});
