import { screen, waitFor } from '@testing-library/react-native';

import { updateItem } from '@/services/itemService';
import { launchAtPath } from '@tests/support/deepLinks';
import { enterText, openEvent, pressButton, pressControl } from '@tests/support/interactions';
import { createPhone, launchInEvent } from '@tests/support/phone';
import { seedEvent } from '@tests/support/seed';
import { getServerRecords, waitForServerChange } from '@tests/support/serverRecords';

async function openEditorWithName(name, eventOptions = {}) {
  const workshop = await launchInEvent(eventOptions);
  await pressButton('Add item');
  await enterText('Name', name);
  return workshop;
}

async function launchEditorWithCode(labelCode) {
  const phone = await createPhone();
  const { event } = await seedEvent(phone.client);
  await launchAtPath(phone, `events/${event.id}/item-editor?labelCode=${labelCode}`);
}

describe('adding an item', () => {
  it('shows a lens saved without a serial number as Available, with its code and QR preview', async () => {
    const workshop = await openEditorWithName('50mm f/1.8');
    await pressControl('radio', 'Lens');

    await pressButton('Save');

    const [item] = (await waitForServerChange(workshop)).items;
    expect(item).toMatchObject({ name: '50mm f/1.8', category: 'lens', serial: '' });
    expect(item.labelCode).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
    expect(await screen.findByLabelText(`QR code for label ${item.labelCode}`)).toBeOnTheScreen();
    expect(screen.getByText(item.labelCode)).toBeOnTheScreen();
    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await openEditorWithName('  ');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('warns of a duplicate name', async () => {
    await openEditorWithName('body a ', { items: ['Body A'] });

    expect(await screen.findByText(/already have an item called “Body A”/)).toBeOnTheScreen();
  });

  it('warns of a name that already has a label from another event', async () => {
    const phone = await createPhone();
    await seedEvent(phone.client, { items: ['Body A'] });
    const { event } = await seedEvent(phone.client);
    await launchAtPath(phone, `events/${event.id}/item-editor`);

    await enterText('Name', 'body a');

    expect(await screen.findByText(/“Body A” has a label from another event/)).toBeOnTheScreen();
  });

  it('keeps only the category after Save and add another', async () => {
    await openEditorWithName('Speedlight');
    await pressControl('radio', 'Flash');
    await enterText('Serial number', '0042');

    await pressButton('Save and add another');

    await screen.findByText('Speedlight added');
    expect(screen.getByRole('radio', { name: 'Flash' })).toBeChecked();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('');
  });

  it('keeps an item added offline across a restart', async () => {
    const { phone, event } = await openEditorWithName('Body A');
    await phone.setOnline(false);
    await pressButton('Save');
    await screen.findByLabelText(/QR code for label/);

    await phone.restartApp();
    await openEvent(event);
    await pressButton(/Body A/);

    await screen.findByLabelText(/QR code for label/);
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('keeps the typed name when storage is full', async () => {
    const { phone } = await openEditorWithName('Body A');
    phone.storage.setCapacity(0);

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Body A');
  });

  it('asks before discarding what was typed', async () => {
    await openEditorWithName('Body A');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('numbered copies', () => {
  it('continues the sequence, with the serial number on the first copy only', async () => {
    const workshop = await openEditorWithName('Battery', { items: ['Battery 4'] });
    await enterText('Serial number', '0042');
    await pressButton('One more');

    await pressButton('Save');

    const { items } = await waitForServerChange(workshop);
    expect(Object.fromEntries(items.map((item) => [item.name, item.serial]))).toEqual({
      'Battery 4': '',
      'Battery 5': '0042',
      'Battery 6': '',
    });
  });

  it('offers to print a label for each copy', async () => {
    await openEditorWithName('Battery', { items: ['Body A'] });
    await enterText('How many', '6');
    await pressButton('Save');
    await screen.findByText('Battery 1 to Battery 6 added');

    await pressButton('Print labels');

    expect(await screen.findByRole('button', { name: 'Print 6 labels' })).toBeOnTheScreen();
  });

  it('refuses a name that leaves no room for the number', async () => {
    await openEditorWithName('a'.repeat(80));
    await pressButton('One more');

    await pressButton('Save');

    expect(await screen.findByText(/Shorten the name/)).toBeOnTheScreen();
  });
});

describe('registering a scanned code', () => {
  it('gives the new item that code', async () => {
    await launchEditorWithCode('7KQ2M9XD');
    await enterText('Name', 'Body A');

    await pressButton('Save');

    expect(await screen.findByLabelText('QR code for label 7KQ2M9XD')).toBeOnTheScreen();
  });

  it('generates a code for the item after it', async () => {
    await launchEditorWithCode('7KQ2M9XD');
    await enterText('Name', 'Body A');
    await pressButton('Save and add another');
    await screen.findByText('Body A added');
    await enterText('Name', 'Body B');

    await pressButton('Save');

    expect(await screen.findByLabelText(/QR code for label (?!7KQ2M9XD)/)).toBeOnTheScreen();
  });

  it('refuses a link with an invalid code', async () => {
    await launchEditorWithCode('hello');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('editing an item', () => {
  it('keeps a field that another device changed while the editor was open', async () => {
    const { phone, event, items } = await launchInEvent({ items: ['Body A'] });
    await pressButton(/Body A/);
    await pressButton('Edit item');
    await enterText('Name', 'Body B');
    await updateItem(phone.client, event.id, items['Body A'].id, { serial: '0042' });
    await phone.setOnline(true);

    await pressButton('Save');

    await waitFor(async () => {
      const stored = await getServerRecords({ phone, event });
      expect(stored.items).toMatchObject([{ name: 'Body B', serial: '0042' }]);
    });
  });
});
