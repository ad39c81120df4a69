import { screen } from '@testing-library/react-native';

import { createApiClient } from '@/services/apiClient';
import { logIn } from '@/services/authService';

import { enterText, pressButton } from './interactions';
import { createPhone, CREDENTIALS } from './phone';

export async function launchPhone(phoneOptions) {
  const phone = await createPhone(phoneOptions);
  await phone.launchApp();
  return phone;
}

/** Returns a client with a session of its own, which outlives the phone's. */
export async function logInOtherDevice(phone) {
  const clientOptions = { baseUrl: phone.apiUrl, adapter: phone.api.adapter };
  const { token } = await logIn(createApiClient(clientOptions), CREDENTIALS);
  return createApiClient({ ...clientOptions, token });
}

export async function submitCredentials(buttonName, fields = {}) {
  const { email, password } = { ...CREDENTIALS, ...fields };
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

export function findEventsScreen() {
  return screen.findByRole('heading', { name: 'Events' });
}

export function findSignInScreen() {
  return screen.findByRole('button', { name: 'Forgot password?' });
}

export function findPaywall() {
  return screen.findByRole('heading', { name: 'Lend with confidence' });
}

/** Leaves one write in the queue, and the phone offline on the Events screen. */
export async function createEventOffline(phone, name) {
  await screen.findByText('Create your first event');
  await phone.setOnline(false);
  await pressButton('New event');
  await enterText('Name', name);
  await pressButton('Save');
  await findEventsScreen();
}
