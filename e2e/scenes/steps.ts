import { formatLabelPayload } from '@/domain/labelCodes';

import type { Step } from './types';
import { API_URL } from '../support/environment';
import { chooseFile } from '../support/fileChooser';
import { typeScan } from '../support/keyboardScanner';

export function pressControl(role, name): Step {
  // A dialog is last in the document, so its control wins over one of the same name below it.
  return ({ page }) => page.getByRole(role, { name, exact: true }).last().click();
}

export function pressButton(name): Step {
  return pressControl('button', name);
}

/** Scrolls the list that holds `text` by `distance` pixels, so that it renders its next rows. */
export function scrollList(text, distance): Step {
  return async ({ page }) => {
    await page.getByText(text).filter({ visible: true }).first().hover();
    await page.mouse.wheel(0, distance);
  };
}

export function chooseMenuOption(name): Step {
  return async (context) => {
    await pressButton('Event menu')(context);
    await pressButton(name)(context);
  };
}

export function fillField(label, text): Step {
  return ({ page }) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export const closeSheet: Step = ({ page }) => page.keyboard.press('Escape');

export function openPath(path): Step {
  return ({ page }) => page.goto(path);
}

export function openEventPath(subpath): Step {
  return ({ page, event }) => page.goto(`/events/${event.id}/${subpath}`);
}

export function waitForText(text): Step {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function setOffline(isOffline): Step {
  return ({ page }) => page.context().setOffline(isOffline);
}

/** Passes the API's event requests to a Playwright route handler instead of the server. */
export function interceptEventRequests(handleRoute): Step {
  return ({ page }) => page.route((url) => url.href.startsWith(`${API_URL}/events`), handleRoute);
}

export function showLabel(labelCode): Step {
  return ({ camera }) => camera.showLabel(labelCode);
}

export const hideLabel: Step = ({ camera }) => camera.clearFrame();

export function typeLabel(labelCode): Step {
  return ({ page }) => typeScan(page, formatLabelPayload(labelCode));
}

export function uploadCsv(name, lines): Step {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  return ({ page }) => chooseFile(page, /^Choose a(nother)? file/, file);
}

export function setBillingState(state): Step {
  return async ({ page }) => {
    await page.keyboard.press('Control+Alt+K');
    const options = page.getByRole('radiogroup', { name: 'Billing' });
    await options.getByRole('radio', { name: state, exact: true }).click();
    await options.getByRole('radio', { name: state, exact: true, checked: true }).waitFor();
    await page.getByRole('button', { name: 'Close dev menu' }).click();
  };
}
