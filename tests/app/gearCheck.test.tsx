import { act, screen } from '@testing-library/react-native';

import { getUserKeyPrefix } from '@/sync/storageKeys';
import { queryCamera, showLabels } from '@tests/support/camera';
import {
  chooseMenuAction,
  openEvent,
  pressButton,
  pressControl,
} from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';
import { expectSentHandovers, WORKSHOP } from '@tests/support/scanning';
import { seedHandover } from '@tests/support/seed';

async function openGearCheck() {
  await chooseMenuAction(/Gear check/);
}

async function launchInGearCheck() {
  const workshop = await launchInEvent({ ...WORKSHOP, items: [...WORKSHOP.items, 'Flash'] });
  await openGearCheck();
  return workshop;
}

function findRow(name) {
  return screen.findByRole('checkbox', { name });
}

it('starts with available items not seen, and loaned items with their holders', async () => {
  await launchInGearCheck();

  expect(await screen.findByText('Not seen · 2')).toBeOnTheScreen();
  expect(screen.getByText('With Dana')).toBeOnTheScreen();
});

it('counts a scanned item as here', async () => {
  const { items } = await launchInGearCheck();

  await showLabels(items.Flash);

  expect(await findRow(/Flash/)).toBeChecked();
  expect(screen.getByText('2 of 3 accounted for')).toBeOnTheScreen();
});

it('removes a tick on a second press', async () => {
  await launchInGearCheck();
  await pressControl('checkbox', /Flash/);

  await pressControl('checkbox', /Flash/);

  expect(await findRow(/Flash/)).not.toBeChecked();
});

it('checks in a loaned item that is scanned, also offline', async () => {
  const workshop = await launchInGearCheck();
  await workshop.phone.setOnline(false);

  await showLabels(workshop.items.Tripod);

  expect(await findRow(/Tripod/)).toBeChecked();
  await workshop.phone.setOnline(true);
  await expectSentHandovers(workshop, ['in Tripod']);
});

it('checks in a loaned item from its row', async () => {
  await launchInGearCheck();

  await pressButton('Check in Tripod');

  expect(await findRow(/Tripod/)).toBeChecked();
});

it('shows an item lent after its tick as not seen, with its last holder', async () => {
  const { phone, items, attendees } = await launchInGearCheck();
  await pressControl('checkbox', /Flash/);

  await act(() => seedHandover(phone.client, items.Flash, { to: attendees.Lee, hoursAgo: 0.2 }));
  await act(() => seedHandover(phone.client, items.Flash, { from: attendees.Lee, hoursAgo: 0.1 }));

  expect(await findRow(/Last with Lee/)).not.toBeChecked();
});

it('keeps its progress across a restart', async () => {
  const { phone, event } = await launchInGearCheck();
  await pressControl('checkbox', /Flash/);

  await phone.restartApp();
  await openEvent(event);
  await openGearCheck();

  expect(await findRow(/Flash/)).toBeChecked();
});

it('stores its progress where sign-out clears it', async () => {
  const { phone } = await launchInGearCheck();

  await pressControl('checkbox', /Flash/);

  const userKeys = await phone.storage.listKeys(getUserKeyPrefix(phone.session.user.id));
  expect(userKeys).toContainEqual(expect.stringContaining('gearCheck'));
});

it('says when a tick cannot be stored', async () => {
  const { phone } = await launchInGearCheck();
  phone.storage.setCapacity(0);

  await pressControl('checkbox', /Flash/);

  expect(await screen.findByText('Your ticks weren’t saved')).toBeOnTheScreen();
});

it('clears every tick when started again', async () => {
  await launchInGearCheck();
  await pressControl('checkbox', /Flash/);

  await pressButton('Start again');
  await screen.findByText('Start the gear check again?');
  await pressButton('Start again');

  expect(await screen.findByText('Not seen · 2')).toBeOnTheScreen();
});

it('is complete once every item is here or with someone', async () => {
  const { items } = await launchInGearCheck();

  await showLabels(items.Flash, items['50mm']);

  expect(await screen.findByText('All accounted for')).toBeOnTheScreen();
  expect(screen.getByText('2 here and 1 with people.')).toBeOnTheScreen();
});

it('starts empty at the next location after it is finished', async () => {
  const { items } = await launchInGearCheck();
  await showLabels(items.Flash, items['50mm']);

  await pressButton('Finish check');
  await openGearCheck();

  expect(await screen.findByText('Not seen · 2')).toBeOnTheScreen();
});

it('stops the camera while it is hidden', async () => {
  await launchInGearCheck();

  await pressButton('Hide camera');

  expect(queryCamera()).toBeNull();
  expect(screen.getByRole('button', { name: 'Scan labels' })).toBeOnTheScreen();
});
