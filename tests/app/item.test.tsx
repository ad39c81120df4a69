import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { launchAtPath } from '@tests/support/deepLinks';
import { confirmCheckout, enterText, pressButton } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent, seedHandover } from '@tests/support/seed';
import { waitForServerChange } from '@tests/support/serverRecords';

async function openItem(itemFields = {}, { status } = {}) {
  const items = [{ name: 'Body A', ...itemFields }];
  const workshop = await launchInEvent({ items, attendees: ['Dana', 'Lee'], status });
  await pressButton(/Body A/);
  await screen.findByText('History');
  return workshop;
}

describe('lending from the Item screen', () => {
  it('checks an available item out', async () => {
    await openItem();

    await pressButton('Check out');
    await confirmCheckout('Dana');

    expect(await screen.findByText('On loan – Dana')).toBeOnTheScreen();
  });

  it('swaps a loaned item with one tap on a person', async () => {
    await openItem({ holder: 'Dana' });

    await pressButton('Swap');
    await pressButton(/Lee/);

    expect(await screen.findByText('On loan – Lee')).toBeOnTheScreen();
  });

  it('shows a check-in note in the history', async () => {
    await openItem({ holder: 'Dana' });
    await pressButton('Check in with a note');
    await enterText('Note', 'Cracked screen');

    await pressButton('Check in');

    expect(await screen.findByRole('button', { name: /Cracked screen/ })).toHaveTextContent(/Dana/);
  });

  it('counts a swapped loan once, with its whole time out', async () => {
    const phone = await createPhone();
    const { event, items, attendees } = await seedEvent(phone.client, {
      items: ['Body A'],
      attendees: ['Dana', 'Lee'],
    });
    const item = items['Body A'];
    await seedHandover(phone.client, item, { to: attendees.Dana, hoursAgo: 5 });
    await seedHandover(phone.client, item, {
      from: attendees.Dana,
      to: attendees.Lee,
      hoursAgo: 4,
    });
    await seedHandover(phone.client, item, { from: attendees.Lee, hoursAgo: 2 });

    await launchAtPath(phone, `events/${event.id}/items/${item.id}`);

    expect(await screen.findByText('1 · 3 h out')).toBeOnTheScreen();
  });
});

describe('retiring an item', () => {
  it('offers no checkout once the item is retired', async () => {
    await openItem();

    await pressButton('Retire item');
    await pressButton('Retire');

    expect(await screen.findByText('Retired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
  });

  it('makes a restored item available', async () => {
    await openItem({ isRetired: true });

    await pressButton('Restore item');

    expect(await screen.findByText('Available')).toBeOnTheScreen();
  });

  it('is blocked while the item is on loan', async () => {
    await openItem({ holder: 'Dana' });

    await pressButton('Retire item');

    expect(await screen.findByText(/Dana still has it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retire' })).toBeNull();
  });
});

describe('deleting an item', () => {
  it('returns to a gear list without the item', async () => {
    await openItem();

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await screen.findByText('Add your gear')).toBeOnTheScreen();
  });

  it('is blocked while the item is on loan', async () => {
    await openItem({ holder: 'Dana' });

    await pressButton('Delete item');

    expect(await screen.findByText(/Dana still has it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('only checks the item in when that is accepted', async () => {
    const workshop = await openItem({ holder: 'Dana' });
    await pressButton('Delete item');

    await pressButton('Check it in');

    const { items } = await waitForServerChange(workshop);
    expect(items).toMatchObject([{ state: 'available', deletedAt: null }]);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('read-only states', () => {
  it('has no edit controls in a closed event', async () => {
    await openItem({ holder: 'Dana' }, { status: 'closed' });

    expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Edit|Check|Swap|Retire|Delete/ })).toEqual([]);
  });

  it.each(['item-editor', 'attendee-editor', 'paste-names', 'my-gear'])(
    'offers only Reopen at a link to the %s of a closed event',
    async (path) => {
      const phone = await createPhone();
      const { event } = await seedEvent(phone.client, { status: 'closed' });

      await launchAtPath(phone, `events/${event.id}/${path}`);

      await screen.findByText('This event is closed');
      expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
      expect(screen.queryAllByRole('button', { name: /Save|Add/ })).toEqual([]);
    },
  );

  it('shows Not found at a link to an unknown item', async () => {
    const phone = await createPhone();
    const { event } = await seedEvent(phone.client);

    await launchAtPath(phone, `events/${event.id}/items/${randomUUID()}`);

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
