import { getChanges } from '@/services/eventService';
import { seedEvent } from '@tests/support/seed';

import { chooseFile } from '../support/fileChooser';
import { expect, test } from '../support/fixtures';

async function createPngFile(page, size) {
  const dataUrl = await page.evaluate(
    (canvasSize) => Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'lens.png', mimeType: 'image/png', buffer };
}

test('shows a resized photo as the thumbnail of its item', async ({ page, account }) => {
  const { event, items } = await seedEvent(account.client, { items: ['Wide'] });
  await page.goto(`/events/${event.id}/item-editor/${items.Wide.id}`);

  await chooseFile(page, 'Add photo', await createPngFile(page, { width: 3000, height: 2000 }));
  await page.getByRole('img', { name: 'Photo of this item' }).waitFor();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await getChanges(account.client, event.id, 0)).items[0].photoId)
    .not.toBeNull();
  await page.goto(`/events/${event.id}/gear`);
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1024);
});
