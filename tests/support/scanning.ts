import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { launchInEvent } from './phone';
import { getServerRecords } from './serverRecords';

/** "50mm" is available, and Dana holds "Tripod". */
export const WORKSHOP = {
  items: ['50mm', { name: 'Tripod', holder: 'Dana' }],
  attendees: ['Dana', 'Lee'],
};

export async function launchInScanner(eventOptions = WORKSHOP, phoneOptions) {
  const workshop = await launchInEvent(eventOptions, phoneOptions);
  await pressButton('Scan');
  return workshop;
}

/** Describes the entries that the phone has sent, such as "swap Tripod Lee". */
async function listSentHandovers({ phone, event }) {
  const { items, attendees, loans } = await getServerRecords({ phone, event });
  const namesById = new Map([...items, ...attendees].map(({ id, name }) => [id, name]));
  return loans
    .filter(({ deviceId }) => deviceId !== 'other-device')
    .map(({ action, itemId, attendeeId }) =>
      [action, namesById.get(itemId), namesById.get(attendeeId)].join(' ').trim(),
    );
}

export function expectSentHandovers(workshop, expectedHandovers) {
  return waitFor(async () => expect(await listSentHandovers(workshop)).toEqual(expectedHandovers));
}

/** Stops the monotonic clock until mocks are restored, and returns a function that advances it. */
export function freezeMonotonicClock() {
  let nowMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  return function advanceClock(durationMs) {
    nowMs += durationMs;
  };
}

/** An open sheet hides the toast above it from screen readers, which get an announcement. */
export function findToastAboveSheet(text) {
  return screen.findByText(text, { includeHiddenElements: true });
}

/** Dismisses the open sheet, which contains `text`, with the screen reader's escape gesture. */
export async function dismissSheet(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent(element, 'accessibilityEscape'));
}
