import 'react-native-gesture-handler/jestSetup';
// Before the testing library, whose own `afterEach` unmounts the app.
import './strayTextCheck';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { NativeModules, Platform, ReactNativeVersion } from 'react-native';
import { SWRConfig } from 'swr';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardEvents: jest.requireActual('./keyboard').keyboardEventsMock,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-camera', () => jest.requireActual('./camera').expoCameraMock);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
// Importing Sentry starts an interval that `close` does not clear, and Jest would wait for it.
jest.mock('@sentry/react-native', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const sentry = jest.requireActual('@sentry/react-native');
  setIntervalSpy.mockRestore();
  return sentry;
});

// On Android, datetimepicker requires these modules at import, and ships no mock for them.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// Jest's preset reports version 1000, for which the stack uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// SWR does not clear these two timers on unmount, and Jest would wait for them before it exits.
Object.assign(SWRConfig.defaultValue, { dedupingInterval: 0, loadingTimeout: 0 });

configure({ asyncUtilTimeout: 15_000 });

const consoleErrors = [];
console.error = (...values) => consoleErrors.push(format(...values));

beforeEach(() => {
  jest.clearAllMocks();
  // The app runs on real timers, so transitions and sync update it between a test's steps too.
  // The testing library still sets this flag for the duration of each `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
});
