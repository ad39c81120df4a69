import { screen } from '@testing-library/react-native';

import { findPaywall } from '@tests/support/accountFlows';
import { launchAtPath } from '@tests/support/deepLinks';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent } from '@tests/support/seed';
import { waitForServerChange } from '@tests/support/serverRecords';

const WORKSHOP = {
  attendees: [{ name: 'Dana', contact: 'Room 12' }, 'Lee'],
  items: [
    { name: 'Body A', holder: 'Dana' },
    { name: 'Carbon tripod', holder: 'Dana' },
    { name: 'Speedlight', isRetired: true },
    'Macro',
    'Polariser',
  ],
};

async function openPeopleTab(eventOptions) {
  const workshop = await launchInEvent(eventOptions);
  await pressControl('tab', 'People');
  return workshop;
}

async function openHolder(eventFields = {}) {
  const workshop = await openPeopleTab({ ...WORKSHOP, ...eventFields });
  await pressButton(/Dana/);
  await screen.findByText('Holding 2 items');
  return workshop;
}

describe('held items', () => {
  it('moves a checked-in item to the earlier loans', async () => {
    await openHolder();

    await pressButton('Check in Body A');

    expect(await screen.findByText('Holding 1 item')).toBeOnTheScreen();
    expect(screen.getByText('Earlier')).toBeOnTheScreen();
  });

  it('swaps an item with one tap on a person', async () => {
    await openHolder();

    await pressButton('Swap Body A');
    await pressButton(/Lee/);

    expect(await screen.findByText(/passed to Lee/)).toBeOnTheScreen();
  });

  it('swaps all items to one person', async () => {
    const workshop = await openHolder();

    await pressButton('Swap all');
    await pressButton(/Lee/);

    const { items } = await waitForServerChange(workshop);
    expect(items.filter((item) => item.holderId === workshop.attendees.Lee.id)).toHaveLength(2);
  });

  it('checks all items in while offline', async () => {
    const { phone } = await openHolder();
    await phone.setOnline(false);

    await pressButton('Check in all');

    expect(await screen.findByText('Nothing on loan')).toBeOnTheScreen();
  });

  it('has no edit controls in a closed event', async () => {
    await openHolder({ status: 'closed' });

    expect(screen.queryAllByRole('button', { name: /Edit|Check|Swap|Assign|Delete/ })).toEqual([]);
  });

  it.each(['Swap all', 'Assign items'])(
    'opens the Paywall from %s when the subscription has lapsed',
    async (label) => {
      const phone = await createPhone({ billingState: 'expired' });
      const { event, attendees } = await seedEvent(phone.client, WORKSHOP);
      await launchAtPath(phone, `events/${event.id}/attendees/${attendees.Dana.id}`);

      await pressButton(label);

      expect(await findPaywall()).toBeOnTheScreen();
    },
  );
});

describe('assigning items', () => {
  it('lists only available items', async () => {
    await openHolder();

    await pressButton('Assign items');

    expect(await screen.findAllByRole('checkbox', { name: /Macro|Polariser/ })).toHaveLength(2);
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('checks the selected items out to the person', async () => {
    await openHolder();
    await pressButton('Assign items');
    await pressControl('checkbox', /Macro/);
    await pressControl('checkbox', /Polariser/);

    await pressButton('Check out 2 items');

    expect(await screen.findByText('Holding 4 items')).toBeOnTheScreen();
  });
});

describe('deleting an attendee', () => {
  it('is blocked for a holder of 2 items, and offers Check in all', async () => {
    await openHolder();

    await pressButton('Delete attendee');

    expect(await screen.findByText('Dana still holds 2 items')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Check in all' })).toBeOnTheScreen();
  });

  it('succeeds after Check in all', async () => {
    await openHolder();
    await pressButton('Delete attendee');
    await pressButton('Check in all');
    await screen.findByText('2 items checked in');

    await pressButton('Delete attendee');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: /Lee/ })).toBeOnTheScreen();
    expect(screen.queryByText('Dana')).toBeNull();
  });
});

describe('the attendee editor', () => {
  it('stores a name and contact', async () => {
    const workshop = await openPeopleTab();
    await pressButton('Add attendee');
    await enterText('Name', ' Dana Reyes ');
    await enterText('Contact', 'Room 12');

    await pressButton('Save');

    const { attendees } = await waitForServerChange(workshop);
    expect(attendees).toMatchObject([{ name: 'Dana Reyes', contact: 'Room 12' }]);
  });

  it('clears the form after Save and add another', async () => {
    await openPeopleTab();
    await pressButton('Add attendee');
    await enterText('Name', 'Dana');

    await pressButton('Save and add another');

    await screen.findByText('Dana added');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('warns of a duplicate name', async () => {
    await openPeopleTab({ attendees: ['Zoë Hart'] });
    await pressButton('Add attendee');

    await enterText('Name', 'zoe hart');

    expect(await screen.findByText(/Someone called “Zoë Hart”/)).toBeOnTheScreen();
  });

  it('shows an edited contact on the Person screen', async () => {
    await openHolder();
    await pressButton('Edit attendee');
    await enterText('Contact', 'Room 14');

    await pressButton('Save');

    expect(await screen.findByText('Room 14')).toBeOnTheScreen();
  });
});

it('says which of two people of the same name is about to be deleted', async () => {
  await openPeopleTab({ attendees: ['Lee Park', 'Lee Park'] });
  await pressButton(/Lee Park \(2\)/);

  await pressButton('Delete attendee');

  expect(await screen.findByText('Delete Lee Park (2)?')).toBeOnTheScreen();
});
