import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import { createApiClient } from '@/services/apiClient';
import { logIn, logOut } from '@/services/authService';
import { buildCredentials } from '@tests/support/accounts';

import { addEvent, signInToDemoAccount, signInToNewAccount } from './seedSteps';
import { closeSheet, fillField, openPath, pressButton, setBillingState } from './steps';
import type { SceneGroups, Step } from './types';
import { API_URL } from '../support/environment';

const [startDate, endDate] = [0, 6].map((dayOffset) =>
  formatISO(addDays(Date.now(), dayOffset), { representation: 'date' }),
);

/** Settings throws while it formats this `expiresAt`, which shows the error boundary. */
const corruptEntitlement: Step = ({ page }) =>
  page.route(`${API_URL}/account`, async (route) => {
    const response = await route.fetch();
    const entitlement = { active: false, plan: 'annual', expiresAt: 'invalid' };
    await route.fulfill({ response, json: { ...(await response.json()), entitlement } });
  });

const LOCKOUT_FAILURE_COUNT = 5;
const lockedCredentials = buildCredentials();

const lockAccount: Step = () => {
  const client = createApiClient({ baseUrl: API_URL });
  return Promise.allSettled(
    Array.from({ length: LOCKOUT_FAILURE_COUNT }, () => logIn(client, lockedCredentials)),
  );
};

export const ACCOUNT_SCENES: SceneGroups = {
  auth: [
    { name: 'sign-in', steps: [openPath('/')], text: 'Forgot password?' },
    {
      name: 'sign-in-refused',
      steps: [
        fillField('Email', buildCredentials().email),
        fillField('Password', 'wrong password'),
        pressButton('Sign in'),
      ],
      text: 'Email or password incorrect',
    },
    { name: 'reset', steps: [pressButton('Forgot password?')], text: 'Send code' },
    {
      name: 'reset-code-invalid',
      steps: [pressButton('I already have a code'), pressButton('Save and sign in')],
      text: 'digits from the email',
    },
    {
      name: 'sign-up',
      steps: [pressButton('Back'), pressButton('Create an account')],
      text: 'At least',
    },
    { name: 'terms', steps: [pressButton('Terms')], text: 'Terms of' },
  ],
  lockout: [
    {
      name: 'sign-in',
      steps: [
        lockAccount,
        openPath('/'),
        fillField('Email', lockedCredentials.email),
        fillField('Password', lockedCredentials.password),
        pressButton('Sign in'),
      ],
      text: 'Too many failed attempts',
    },
  ],
  paywall: [
    {
      name: 'plans',
      steps: [signInToNewAccount({ isSubscribed: false }), openPath('/subscribe')],
      text: 'Subscribe for',
    },
    {
      name: 'lapsed',
      steps: [setBillingState('expired'), pressButton('Restore')],
      text: 'No active subscription',
    },
    {
      name: 'unreachable',
      steps: [setBillingState('unreachable')],
      text: 'Plans aren’t available',
    },
    {
      name: 'web-app',
      steps: [setBillingState('web app')],
      text: 'Subscribe on your phone',
    },
    {
      name: 'renewal-warning',
      steps: [
        addEvent({ startDate, endDate }),
        setBillingState('expiring'),
        pressButton(/Spring Coast/),
      ],
      text: 'during this event',
    },
    {
      name: 'session-expired',
      steps: [({ client }) => logOut(client), openPath('/')],
      text: 'You were signed out',
    },
    { name: 'remove-data', steps: [pressButton(/Remove my data/)], text: 'Remove your data' },
  ],
  settings: [
    { name: 'overview', steps: [signInToDemoAccount(), openPath('/settings')], text: 'Paid until' },
    { name: 'sign-out', steps: [pressButton('Sign out')], text: 'Sign out?' },
    {
      name: 'delete-account',
      steps: [closeSheet, pressButton('Delete account')],
      text: 'Delete your account?',
    },
    { name: 'privacy', steps: [closeSheet, pressButton('Privacy policy')], text: 'Privacy policy' },
    { name: 'crash', steps: [corruptEntitlement, openPath('/settings')], text: 'Restart Kitroll' },
  ],
};
