import { expect } from '@playwright/test';

import { createApiClient } from '@/services/apiClient';
import { logIn } from '@/services/authService';

import { grantSubscription } from './accounts';
import { getButton } from './pages';

export function clickButton(page, name) {
  return getButton(page, name).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function submitCredentials(page, { email, password }, buttonName) {
  await page.getByRole('button', { name: buttonName, exact: true }).waitFor();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, buttonName);
}

export async function signIn(page, credentials) {
  await page.goto('/');
  await submitCredentials(page, credentials, 'Sign in');
}

/** The web app sells no subscription, so it is granted through the API, as the phone does. */
export async function signUpAndSubscribe(page, credentials, apiUrl) {
  await page.goto('/');
  await clickButton(page, 'Create an account');
  await submitCredentials(page, credentials, 'Create account');
  await expect(page).toHaveURL(/subscribe/);

  const { token } = await logIn(createApiClient({ baseUrl: apiUrl }), credentials);
  await grantSubscription(createApiClient({ baseUrl: apiUrl, token }));
  await page.reload();
}

export async function createAndOpenEvent(page, name) {
  await clickButton(page, 'New event');
  await fillField(page, 'Name', name);
  await clickButton(page, 'Save');
  await clickButton(page, new RegExp(name));
}

/** Adds an item from the event's page, returns there, and resolves to the SVG of its QR code. */
export async function addItemAndCaptureQrCode(page, name) {
  await clickButton(page, 'Add item');
  await fillField(page, 'Name', name);
  await clickButton(page, 'Save');
  const svg = await page
    .getByRole('img', { name: /QR code for label/ })
    .locator('svg')
    .evaluate((element) => new XMLSerializer().serializeToString(element));
  await clickButton(page, 'Back');
  return svg;
}

/** Opens the scanner, runs `answerSheet` on the sheet of the label in view, and closes it again. */
async function scanLabelInView(page, camera, answerSheet) {
  await clickButton(page, 'Scan');
  await page.getByRole('dialog').waitFor();
  // A label that stayed in view would be scanned again if decoding stalled for 2 seconds.
  await camera.runWithBlankFrame(async () => {
    await answerSheet();
    await expect(page.getByRole('dialog')).toBeHidden();
    await clickButton(page, 'Close');
  });
}

/** Expects an event without people, where the sheet asks for a name at once. */
export function checkOutToFirstPerson(page, camera, name) {
  return scanLabelInView(page, camera, async () => {
    await fillField(page, 'Name', name);
    await clickButton(page, 'Add and check out');
  });
}

export function swapToNewPerson(page, camera, name) {
  return scanLabelInView(page, camera, async () => {
    await clickButton(page, 'Swap to…');
    await fillField(page, 'Name', name);
    await clickButton(page, 'Add and swap');
  });
}

export function checkInScannedItem(page, camera) {
  return scanLabelInView(page, camera, () => clickButton(page, 'Check in'));
}
