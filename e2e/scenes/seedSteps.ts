import { createApiClient } from '@/services/apiClient';
import { logIn } from '@/services/authService';
import { listEvents, updateEvent } from '@/services/eventService';
import { seedEvent, seedHandover } from '@tests/support/seed';

import type { Step } from './types';
import { createAccount, storeSession } from '../support/accounts';
import { API_URL } from '../support/environment';

const DEMO_CREDENTIALS = { email: 'demo@kitroll.example', password: 'kitroll-demo' };

export const SMALL_WORKSHOP = {
  attendees: ['Dana Reyes', 'Lee Park', 'Mina Okafor', 'Sam Ito'],
  items: [
    { name: '50mm f/1.8', makeModel: 'Canon RF', labelCode: '7KQ2M9XD' },
    { name: '70–200mm f/2.8', labelCode: 'P4WN8CZT', holder: 'Lee Park' },
    { name: 'Body A', category: 'body', makeModel: 'Canon EOS R6 II', labelCode: 'H6RB3VJE' },
    { name: 'Carbon tripod', category: 'tripod', labelCode: 'X2LF7GUA', holder: 'Dana Reyes' },
  ],
};

/** Groups run in parallel and share the demo account, so their scenes must not write to it. */
export function signInToDemoAccount(eventName = 'Spring Coast Workshop'): Step {
  return async (context) => {
    const session = await logIn(createApiClient({ baseUrl: API_URL }), DEMO_CREDENTIALS);
    await storeSession(context.page.context(), session);
    const events = await listEvents(createApiClient({ baseUrl: API_URL, token: session.token }));
    context.event = events.find(({ name }) => name === eventName);
  };
}

export function signInToNewAccount(options = {}): Step {
  return async (context) => {
    const { session, client } = await createAccount(options);
    await storeSession(context.page.context(), session);
    context.client = client;
  };
}

export function addEvent(fields): Step {
  return async (context) => Object.assign(context, await seedEvent(context.client, fields));
}

/** Stores a handover that is older than the item's last one, which is a holder conflict. */
export function addLateHandover(itemName, attendeeName): Step {
  return ({ client, items, attendees }) =>
    seedHandover(client, items[itemName], { to: attendees[attendeeName], hoursAgo: 3 });
}

export const closeEventOnServer: Step = ({ client, event }) =>
  updateEvent(client, event.id, { status: 'closed' });
