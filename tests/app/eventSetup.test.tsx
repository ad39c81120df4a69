import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getChanges, listEvents } from '@/services/eventService';
import {
  chooseMenuAction,
  enterText,
  pressButton,
  pressControl,
} from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent } from '@tests/support/seed';
import { getServerRecords, waitForServerChange } from '@tests/support/serverRecords';

/** A long press on the focused field, and Paste in the system's menu. */
const PASTE_TAP_COUNT = 2;
const REMOTE = { name: 'Remote', labelCode: '7KQ2M9XD', reusesLabel: true };

function buildNames(prefix, count) {
  return Array.from({ length: count }, (_value, index) => `${prefix} ${index + 1}`);
}

function getLabelCodes(items) {
  return items.map((item) => item.labelCode).sort();
}

/** Seeds `pastEvents` in order, and opens a new event without gear. */
async function launchAfterEvents(...pastEvents) {
  const phone = await createPhone();
  const seededEvents = [];
  for (const fields of pastEvents) {
    seededEvents.push(await seedEvent(phone.client, { status: 'closed', ...fields }));
  }
  const { event } = await seedEvent(phone.client, { name: 'Highlands Tour' });
  await phone.launchApp();
  await pressButton(/Highlands Tour/);
  await screen.findByRole('button', { name: 'Add from my gear' });
  return { phone, event, pastEvent: seededEvents[0].event };
}

async function pasteNames(text, eventOptions) {
  const workshop = await launchInEvent(eventOptions);
  await pressControl('tab', 'People');
  await pressButton('Paste names');
  await enterText('Names', text);
  return workshop;
}

async function enterTextWithoutTap(label, text) {
  expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
  await enterText(label, text);
}

describe('setting up a second event', () => {
  it('takes 40 known items and 12 pasted names in at most 10 taps, with no label reprinted', async () => {
    const phone = await createPhone();
    const past = await seedEvent(phone.client, { status: 'closed', items: buildNames('Lens', 40) });
    await phone.launchApp();
    const pressSpy = jest.spyOn(fireEvent, 'press');

    await pressButton('New event');
    await enterTextWithoutTap('Name', 'Highlands Tour');
    await pressButton('Save');
    await pressButton(/Highlands Tour/);
    await pressButton('Add from my gear');
    await pressButton('Add 40 items');
    await pressControl('tab', 'People');
    await pressButton('Paste names');
    await enterTextWithoutTap('Names', buildNames('Guest', 12).join('\n'));
    await pressButton('Add 12 people');

    const event = await waitFor(async () => {
      const newEvent = (await listEvents(phone.client)).find(({ id }) => id !== past.event.id);
      expect(newEvent).toMatchObject({ itemCount: 40, attendeeCount: 12 });
      return newEvent;
    });
    const { items } = await getServerRecords({ phone, event });
    expect(getLabelCodes(items)).toEqual(getLabelCodes(Object.values(past.items)));
    expect(pressSpy.mock.calls.length + PASTE_TAP_COUNT).toBe(10);
  });
});

describe('Add from my gear', () => {
  it('returns to the Gear tab when it was opened from another tab', async () => {
    await launchAfterEvents({ items: ['Tripod'] });
    await pressControl('tab', 'People');
    await chooseMenuAction('Add from my gear');

    await pressButton('Add 1 item');

    expect(await screen.findByRole('tab', { name: 'Gear', selected: true })).toBeOnTheScreen();
  });

  it('leaves the past event unchanged', async () => {
    const items = [{ name: 'Body A', holder: 'Lee' }, { name: 'Flash', isRetired: true }, 'Macro'];
    const workshop = await launchAfterEvents({ items, attendees: ['Lee'] });
    const { phone, pastEvent } = workshop;
    const expectedRecords = await getChanges(phone.client, pastEvent.id, 0);

    await pressButton('Add from my gear');
    await pressButton('Select all');
    await pressButton('Add 3 items');

    await waitForServerChange(workshop);
    expect(await getChanges(phone.client, pastEvent.id, 0)).toEqual(expectedRecords);
  });

  it('adds only the items that stay ticked', async () => {
    const workshop = await launchAfterEvents({ items: ['Body A', 'Macro'] });
    await pressButton('Add from my gear');

    await pressControl('checkbox', /Body A/);
    await pressButton('Add 1 item');

    expect((await waitForServerChange(workshop)).items).toMatchObject([{ name: 'Macro' }]);
  });

  it('leaves a retired item unticked, with a warning', async () => {
    await launchAfterEvents({ name: 'City Lights', items: [{ name: 'Flash', isRetired: true }] });

    await pressButton('Add from my gear');

    expect(
      await screen.findByRole('checkbox', { name: /Retired in City Lights/ }),
    ).not.toBeChecked();
  });

  it('warns offline of an item that is outstanding in an older event', async () => {
    const { phone } = await launchAfterEvents(
      { name: 'Winter Birds', attendees: ['Lee'], items: [{ ...REMOTE, holder: 'Lee' }] },
      { name: 'City Lights', items: [REMOTE] },
    );
    await phone.setOnline(false);

    await pressButton('Add from my gear');

    expect(
      await screen.findByRole('checkbox', { name: /on loan to Lee in Winter Birds/ }),
    ).not.toBeChecked();
  });

  it('takes one event’s kit, including what a later event used as well', async () => {
    const workshop = await launchAfterEvents(
      { name: 'Winter Birds', items: [REMOTE, 'Telephoto'] },
      { name: 'City Lights', items: [REMOTE, 'Flash'] },
    );
    await pressButton('Add from my gear');

    await pressButton(/All my events/);
    await pressControl('radio', /Winter Birds/);
    await pressButton('Add 2 items');

    const { items } = await waitForServerChange(workshop);
    expect(items.map((item) => item.name).sort()).toEqual(['Remote', 'Telephoto']);
  });

  it('works after an offline restart', async () => {
    const { phone } = await launchAfterEvents({ items: ['Body A'] });
    await phone.setOnline(false);
    await phone.restartApp();
    await pressButton(/Highlands Tour/);

    await pressButton('Add from my gear');
    await pressButton('Add 1 item');

    expect(await screen.findByRole('button', { name: /Body A/ })).toHaveTextContent(/Pending sync/);
  });

  it('explains itself in a first event', async () => {
    await launchInEvent();

    await chooseMenuAction('Add from my gear');

    expect(await screen.findByText('No earlier gear yet')).toBeOnTheScreen();
  });
});

describe('Paste names', () => {
  it('adds names with their addresses while offline', async () => {
    const workshop = await pasteNames('1. Dana Reyes <dana@example.com>');
    await workshop.phone.setOnline(false);

    await pressButton('Add 1 person');
    await screen.findByRole('button', { name: /Dana Reyes/ });
    await workshop.phone.setOnline(true);

    const { attendees } = await waitForServerChange(workshop);
    expect(attendees).toMatchObject([{ name: 'Dana Reyes', contact: 'dana@example.com' }]);
  });

  it('leaves a name that the event already has unticked', async () => {
    await pasteNames('Dana\nLee', { attendees: ['Dana'] });

    expect(
      await screen.findByRole('checkbox', { name: /Already in this event/ }),
    ).not.toBeChecked();
  });

  it('adds a duplicate name that is ticked', async () => {
    const workshop = await pasteNames('Sam\nSam');

    await pressControl('checkbox', /Listed twice/);
    await pressButton('Add 2 people');

    expect((await waitForServerChange(workshop)).attendees).toHaveLength(2);
  });

  it('keeps an over-long name in the field after adding the others', async () => {
    const longName = 'a'.repeat(81);
    await pasteNames(`Dana\n${longName}`);

    await pressButton('Add 1 person');

    await screen.findByText('1 person added');
    expect(screen.getByLabelText('Names')).toHaveDisplayValue(longName);
    expect(screen.getByText('Name over 80 characters')).toBeOnTheScreen();
  });
});
