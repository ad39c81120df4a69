import { buildCredentials } from '@tests/support/accounts';

import { createApiBlocker } from '../support/apiBlocker';
import { test } from '../support/cameraFixtures';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import {
  addItemAndCaptureQrCode,
  checkInScannedItem,
  checkOutToFirstPerson,
  clickButton,
  createAndOpenEvent,
  signIn,
  signUpAndSubscribe,
  swapToNewPerson,
} from '../support/lendingSteps';

test('shows a checkout, an offline swap and a check-in on a second device', async ({
  browser,
  context,
  page,
  camera,
}) => {
  test.slow();
  const credentials = buildCredentials();
  const { blockApi, unblockApi } = await createApiBlocker(context, API_URL);
  const itemRow = page.getByRole('button', { name: /50mm/ });
  await signUpAndSubscribe(page, credentials, API_URL);
  await createAndOpenEvent(page, 'Spring Coast Workshop');
  camera.showQrCode(await addItemAndCaptureQrCode(page, '50mm f/1.8'));

  await checkOutToFirstPerson(page, camera, 'Dana');
  await expect(itemRow).toContainText('On loan – Dana');

  await blockApi();
  await swapToNewPerson(page, camera, 'Lee');
  await page.reload();
  await expect(itemRow).toContainText('On loan – Lee');
  await expect(itemRow).toContainText('Pending sync');

  unblockApi();
  await expect(itemRow).not.toContainText('Pending sync');
  await checkInScannedItem(page, camera);
  await expect(itemRow).toContainText('Available');

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await signIn(secondPage, credentials);
  await clickButton(secondPage, /Spring Coast Workshop/);
  await secondPage.getByRole('tab', { name: 'Activity' }).click();
  await expect(secondPage.getByText(/^(Out to|Swap:|In from) /)).toHaveText([
    /In from Lee/,
    /Swap: Dana → Lee/,
    /Out to Dana/,
  ]);
  await secondContext.close();
});
