import fc from 'fast-check';
import { createHash } from 'node:crypto';

import { getChanges, listEvents } from '@/services/eventService';
import { getInventory } from '@/services/itemService';

import type { TestAccount } from '../accounts';
import { Device } from './device';
import {
  expectConvergence,
  expectEntriesInOrder,
  expectNoDuplicates,
  expectNoEditAppliedTwice,
  expectNoWriteLost,
  type ServerState,
} from './historyInvariants';
import { installFakeTimers } from './scenarios';
import { SimulatedUser } from './simulatedUser';

/** Two phones, and a browser with two tabs. */
const TAB_COUNTS = [1, 1, 2];

const STEP_WEIGHTS = {
  handOverItem: 50,
  handOverAllItems: 8,
  undoLastEntry: 8,
  resolveConflict: 6,
  createEvent: 3,
  renameEvent: 2,
  toggleEventStatus: 3,
  deleteEvent: 1,
  addItem: 6,
  addSharedLabel: 8,
  renameItem: 4,
  toggleRetired: 5,
  deleteItem: 6,
  addAttendee: 6,
  importAttendees: 1,
  renameAttendee: 3,
  deleteAttendee: 5,
  resendRefused: 6,
  syncNow: 14,
  waitUntilIdle: 20,
  goOffline: 10,
  goOnline: 12,
  loseNextResponse: 10,
  failNextRequest: 10,
  fillStorage: 6,
  freeStorage: 8,
  crashNow: 5,
  crashDuringWrites: 14,
  shiftClock: 10,
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(TAB_COUNTS.length - 1),
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  /** The source of the step's choices of tab, event, records and fault. */
  choice: fc.noBias(fc.nat()),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createPicker(choice: number) {
  let remainder = choice;
  return <Value>(values: readonly Value[]) => {
    const value = values[remainder % values.length];
    remainder = Math.floor(remainder / (values.length || 1));
    return value;
  };
}

function createSeededBytes(seed: string) {
  let callCount = 0;
  return (count: number) =>
    createHash('sha256').update(`${seed} ${callCount++}`).digest().subarray(0, count);
}

async function startUsers(account: TestAccount) {
  const getRandomBytes = createSeededBytes(account.user.id);
  const users = TAB_COUNTS.map(
    (tabCount) => new SimulatedUser(new Device(account, getRandomBytes), tabCount),
  );
  await users[0].ensureRunning();
  const { commands } = users[0].device;
  const eventId = await commands.createEvent({ name: 'Spring Coast Workshop' });
  await commands.addItems(eventId, [
    { name: 'Lens', category: 'lens' },
    { name: 'Flash', category: 'flash' },
  ]);
  await commands.addAttendees(eventId, [{ name: 'Dana' }, { name: 'Lee' }]);
  await users[0].device.syncNow();
  for (const user of users) await user.ensureRunning();
  return users;
}

async function readServerState({ api }: TestAccount): Promise<ServerState> {
  const events = await Promise.all((await listEvents(api)).map(({ id }) => getChanges(api, id, 0)));
  return { events, inventory: await getInventory(api) };
}

async function verifyOutcome(users: SimulatedUser[], server: ServerState) {
  const handledRoutes = new Set(
    users.flatMap(({ device }) => device.requests.map(({ route }) => route)),
  );
  expectNoDuplicates(server);
  expectNoEditAppliedTwice(users.map(({ device }) => device));
  for (const { device, confirmedWrites, resentWriteIds, tabCount } of users) {
    // Deleting an event deletes the records of its earlier writes too.
    const survivingWrites = confirmedWrites.filter(
      ({ eventId }) => !handledRoutes.has(`DELETE /events/${eventId}`),
    );
    expectNoWriteLost(device, survivingWrites, server);
    // Writes of two tabs are concurrent until each tab has heard of the other's.
    if (tabCount === 1)
      expectEntriesInOrder(
        confirmedWrites.filter(({ id }) => !resentWriteIds.has(id)),
        server,
      );
    await expectConvergence(device, server);
    expect(device.reportedErrors.filter((error) => error.code !== 'storage_full')).toEqual([]);
  }
}

async function runHistory(account: TestAccount, steps: Step[]) {
  installFakeTimers();
  const users = await startUsers(account);
  try {
    for (const [index, { deviceIndex, name, choice }] of steps.entries()) {
      await users[deviceIndex].runStep(name, {
        pick: createPicker(choice),
        uniqueText: `Step ${index}`,
      });
    }
    for (const user of users) await user.removeFaults();
    for (const { device } of users) await device.goOnline();
    await verifyOutcome(users, await readServerState(account));
  } finally {
    users.forEach(({ device }) => device.stop());
    jest.useRealTimers();
  }
}

/** Checks random histories. `SYNC_HISTORY_COUNT` and `SYNC_HISTORY_SEED` override the defaults. */
export function checkHistories(
  createInMemoryAccount: () => Promise<TestAccount>,
  defaultCount: number,
) {
  const historyArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (steps) =>
      runHistory(await createInMemoryAccount(), steps),
    ),
    {
      numRuns: Number(process.env.SYNC_HISTORY_COUNT ?? defaultCount),
      seed: Number(process.env.SYNC_HISTORY_SEED ?? 1),
      includeErrorInReport: true,
    },
  );
}

export const HISTORIES_TIMEOUT_MS = 120_000 + 10_000 * Number(process.env.SYNC_HISTORY_COUNT ?? 0);
