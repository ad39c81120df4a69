import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the topmost one when a sheet is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1), { nativeEvent: {} }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}

/** Expects the Events screen. */
export function openEvent({ name }) {
  return pressButton(new RegExp(name));
}

export async function chooseMenuAction(name) {
  await pressButton('Event menu');
  await pressButton(name);
}

/** Answers the checkout sheet. */
export async function confirmCheckout(attendeeName) {
  await pressControl('radio', new RegExp(attendeeName));
  await pressButton(`Check out to ${attendeeName}`);
}
