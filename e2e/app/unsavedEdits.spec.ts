import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, openEventPage } from '../support/pages';

test.use({ viewport: DESKTOP_VIEWPORT });

async function typeCheckInNote(page, account) {
  await openEventPage(page, account, {
    attendees: ['Dana'],
    items: [{ name: 'Tripod', holder: 'Dana' }],
  });
  await getButton(page, /^Tripod/).click();
  await getButton(page, 'Check in with a note').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.insertText('Bent leg');
}

test('a form asks before Back discards its edits', async ({ page, account }) => {
  await openEventPage(page, account);
  await getButton(page, 'Add item').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Flash');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Flash');
  await expect(page).toHaveURL(/item-editor/);
});

test('a dialog asks before Back discards its edits', async ({ page, account }) => {
  await typeCheckInNote(page, account);

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Bent leg');
});

test('the browser asks before it unloads a page with edits', async ({ page, account }) => {
  await typeCheckInNote(page, account);
  const dialogPromise = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialogPromise).type()).toBe('beforeunload');
});

test('a dialog keeps its edits when the window crosses a breakpoint', async ({ page, account }) => {
  await typeCheckInNote(page, account);

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByRole('navigation')).toBeHidden();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Bent leg');
});
