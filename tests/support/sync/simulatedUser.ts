import { millisecondsInHour } from 'date-fns/constants';

import { DomainError } from '@/domain/domainError';
import type { QueuedWrite } from '@/domain/writes';
import type { SyncClient } from '@/sync/syncClient';
import type { ApiFault } from '@dev/faultInjector';

import type { Device } from './device';
import { type ActionInput, ACTIONS } from './historyActions';
import { expectHandoversStored } from './historyInvariants';

type StepInput = Pick<ActionInput, 'pick' | 'uniqueText'>;

const API_FAULTS: ApiFault[] = ['lost_response', 'server_error', 'captive_portal', 'unauthorized'];

const DEVICE_STEPS: Record<string, (device: Device, pick: ActionInput['pick']) => unknown> = {
  syncNow: (device, pick) => pick(device.tabs).controls.syncNow(),
  waitUntilIdle: (device) => device.waitUntilIdle(),
  goOffline: (device) => device.goOffline(),
  goOnline: (device) => void device.goOnline(),
  loseNextResponse: (device) => device.network.failNextRequest('lost_response'),
  failNextRequest: (device, pick) => device.network.failNextRequest(pick(API_FAULTS)),
  fillStorage: ({ storage }, pick) =>
    storage.setCapacity(storage.getSize() + pick([-2000, 0, 500, 1500])),
  freeStorage: ({ storage }) => storage.setCapacity(Infinity),
  crashNow: (device) => device.process.exit(),
  crashDuringWrites: (device, pick) =>
    (device.process.remainingWriteCount = pick([...Array(16).keys()])),
  shiftClock: (_, pick) =>
    jest.setSystemTime(Date.now() + pick([-millisecondsInHour, 1000, millisecondsInHour])),
};

/** Performs the steps of a history on one device, and records what the app confirmed. */
export class SimulatedUser {
  readonly confirmedWrites: QueuedWrite[] = [];
  readonly resentWriteIds = new Set<string>();

  constructor(
    readonly device: Device,
    readonly tabCount: number,
  ) {}

  /** Starts the app after a crash, and signs in again after a 401. */
  async ensureRunning() {
    const { device } = this;
    if (device.client && !device.process.hasExited && !device.isSessionExpired) return;
    device.stop();
    if (this.confirmedWrites.length > 0) await expectHandoversStored(device, this.confirmedWrites);
    while (device.tabs.length < this.tabCount) device.openTab();
    await device.waitUntilIdle();
  }

  async runStep(name: string, input: StepInput) {
    await this.ensureRunning();
    const step =
      name in DEVICE_STEPS
        ? DEVICE_STEPS[name](this.device, input.pick)
        : this.runAction(name, input);
    await Promise.race([step, this.device.process.exited]).catch((error) => {
      if (!(error instanceof DomainError)) throw error;
    });
  }

  async removeFaults() {
    const { device } = this;
    device.process.remainingWriteCount = Infinity;
    device.storage.setCapacity(Infinity);
    device.resetNetwork();
    await device.goOnline();
    await this.ensureRunning();
  }

  private async runAction(name: string, { pick, uniqueText }: StepInput) {
    const client = pick(this.device.tabs);
    const { commands } = client;
    if (name === 'resendRefused') return this.resendRefused(client, pick);
    const event = pick(client.views.getEvents() ?? []);
    if (name === 'createEvent' || !event) {
      return this.recordConfirmation(client, commands.createEvent({ name: uniqueText }));
    }
    await Promise.allSettled([client.loader.loadEvent(event.id)]);
    const view = client.views.getEventView(event.id);
    const command = view && ACTIONS[name]({ commands, view, pick, uniqueText });
    if (command) await this.recordConfirmation(client, command);
  }

  private async resendRefused(client: SyncClient, pick: ActionInput['pick']) {
    const write = pick(client.getQueuedWrites().refused);
    if (!write) return;
    // More of the event's writes can be refused before the resend gets the storage lock.
    this.confirmedWrites.forEach(
      ({ id, eventId }) => eventId === write.eventId && this.resentWriteIds.add(id),
    );
    await client.controls.resendRefused(write.eventId, {
      reopen: write.refusal.code === 'event_closed',
    });
  }

  private async recordConfirmation(client: SyncClient, command: Promise<unknown>) {
    await command;
    const write = client.getQueuedWrites().pending.at(-1);
    const isNew = write && !this.confirmedWrites.some(({ id }) => id === write.id);
    if (isNew) this.confirmedWrites.push(write);
  }
}
