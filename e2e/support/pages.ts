import { seedEvent } from '@tests/support/seed';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Seeds an event (see `seedEvent`) and opens its Gear tab. */
export async function openEventPage(page, account, eventOptions) {
  const seeded = await seedEvent(account.client, eventOptions);
  await page.goto(`/events/${seeded.event.id}/gear`);
  return seeded;
}
