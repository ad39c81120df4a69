import { getChanges } from '@/services/eventService';
import { seedEvent } from '@tests/support/seed';

import { chooseFile } from '../support/fileChooser';
import { expect, test } from '../support/fixtures';

test('imports people with a column that the user changed', async ({ page, account }) => {
  const { event } = await seedEvent(account.client);
  const text = 'Name;E-Mail;Room\r\nInês Araújo;ines@example.com;012\r\n';
  const file = { name: 'guests.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  await page.goto(`/events/${event.id}/import/attendees`);

  await chooseFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: /Contact/ }).click();
  await page.getByRole('checkbox', { name: /Room/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('ines@example.com, 012').waitFor();
  await page.getByRole('button', { name: 'Add 1 person' }).click();

  await expect
    .poll(async () => (await getChanges(account.client, event.id, 0)).attendees)
    .toMatchObject([{ name: 'Inês Araújo', contact: 'ines@example.com, 012' }]);
});

test('imports a gear export into another event unchanged', async ({ page, account }) => {
  const items = [
    { name: '=1+1', category: 'other', serial: '00981', labelCode: '23456E78', notes: '- a\n"b"' },
    { name: '広角, 20mm', category: 'lens', serial: '637702123456', labelCode: '7KQ2M9XD' },
  ];
  const { event: sourceEvent } = await seedEvent(account.client, { items });
  const { event: targetEvent } = await seedEvent(account.client, { name: 'Night Sky' });
  await page.goto(`/events/${sourceEvent.id}/gear`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Event menu' }).click();
  await page.getByRole('button', { name: 'Export gear as CSV' }).click();
  const exportPath = await (await download).path();
  await page.goto(`/events/${targetEvent.id}/import/items`);
  await chooseFile(page, 'Choose a file', exportPath);
  await page.getByRole('button', { name: 'Add 2 items' }).click();

  await expect
    .poll(async () => (await getChanges(account.client, targetEvent.id, 0)).items)
    .toEqual(expect.arrayContaining(items.map((item) => expect.objectContaining(item))));
});
