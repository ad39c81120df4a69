import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { getEntitlementKey } from '@/contexts/entitlementStore';
import { createBilling as createWebBilling } from '@/platform/billing/billing.web';
import { getAccount, updateEntitlement } from '@/services/accountService';
import { getChanges } from '@/services/eventService';
import { formatCalendarDate } from '@/utils/calendarDates';
import {
  findEventsScreen,
  findPaywall,
  launchPhone,
  submitCredentials,
} from '@tests/support/accountFlows';
import {
  chooseMenuAction,
  openEvent,
  pressButton,
  pressControl,
} from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';

const EVENT = {
  items: ['50mm f/1.8', { name: 'Tripod', holder: 'Dana' }],
  attendees: ['Dana', 'Lee'],
};

function buildEntitlement(remainingDays) {
  return {
    active: true,
    plan: 'annual',
    expiresAt: addDays(Date.now(), remainingDays).toISOString(),
  };
}

async function signInToPaywall() {
  await submitCredentials('Sign in');
  await findPaywall();
}

async function launchOnPaywall(billingState = 'never_subscribed') {
  const phone = await launchPhone({ isSignedIn: false, billingState });
  await signInToPaywall();
  return phone;
}

async function checkInTripod() {
  await pressButton(/Tripod/);
  await pressButton('Check in');
}

describe('the Paywall', () => {
  it("shows both plans with the store's prices", async () => {
    await launchOnPaywall();

    expect(await screen.findByRole('radio', { name: /Annual/ })).toHaveTextContent(
      /Save 33%.*\$39\.99/,
    );
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$4\.99/);
  });

  it.each(['Subscribe for $39.99 a year', 'Close'])(
    'goes to Events after "%s"',
    async (buttonName) => {
      await launchOnPaywall();

      await pressButton(buttonName);

      expect(await findEventsScreen()).toBeOnTheScreen();
    },
  );

  it('copies the purchased plan to the account', async () => {
    const phone = await launchOnPaywall();

    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe for $4.99 a month');

    await waitFor(async () =>
      expect((await getAccount(phone.client)).entitlement).toMatchObject({
        active: true,
        plan: 'monthly',
      }),
    );
  });

  it.each([
    ['cancelled', /Subscribe for/, /Purchase cancelled/],
    ['purchase_failure', /Subscribe for/, /The purchase didn’t go through/],
    ['expired', 'Restore', /No active subscription was found/],
  ])(
    'stays open with an inline message in the billing state %s',
    async (billingState, buttonName, expectedMessage) => {
      await launchOnPaywall(billingState);

      await pressButton(buttonName);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(await findPaywall()).toBeOnTheScreen();
    },
  );

  it('goes to Events after a restore', async () => {
    const phone = await launchOnPaywall();
    phone.billing.setState('active');

    await pressButton('Restore');

    expect(await findEventsScreen()).toBeOnTheScreen();
  });

  it('closes by itself when a later check finds a subscription', async () => {
    const phone = await launchOnPaywall('unreachable');
    phone.billing.setState('active');

    await act(async () => phone.connectivity.enterForeground());

    expect(await findEventsScreen()).toBeOnTheScreen();
  });

  it('loads the plans on Retry once the store is reachable', async () => {
    const phone = await launchOnPaywall('unreachable');
    await screen.findByText(/Can’t reach the store/);
    phone.billing.setState('never_subscribed');

    await pressButton('Retry');

    expect(await screen.findByText('$39.99')).toBeOnTheScreen();
  });

  it("accepts, with the web app's billing, a subscription made on the phone", async () => {
    const phone = await launchPhone({ isSignedIn: false });
    Object.assign(phone.billing, createWebBilling(phone.client));
    await signInToPaywall();
    await screen.findByText('Subscribe on your phone');
    await updateEntitlement(phone.client, buildEntitlement(365));

    await pressButton('I’ve subscribed');

    expect(await findEventsScreen()).toBeOnTheScreen();
  });
});

describe('a lapsed subscription', () => {
  it.each([
    ['Check out', /50mm/],
    ['Check in', /Tripod/],
    ['Swap', /Tripod/],
  ])('opens the Paywall on "%s", and records nothing', async (buttonName, itemName) => {
    const { phone, event } = await launchInEvent(EVENT, { billingState: 'expired' });
    await pressButton(itemName);

    await pressButton(buttonName);

    expect(await findPaywall()).toBeOnTheScreen();
    expect((await getChanges(phone.client, event.id, event.revision)).loans).toEqual([]);
  });

  it('still exports the report', async () => {
    const { phone } = await launchInEvent(EVENT, { billingState: 'expired' });
    await chooseMenuAction('Report');

    await pressButton('Export PDF');

    await waitFor(() => expect(phone.printer.sharePdf).toHaveBeenCalledTimes(1));
  });

  it('leads to Events once it is renewed from a loan action', async () => {
    await launchInEvent(EVENT, { billingState: 'expired' });
    await checkInTripod();

    await pressButton(/Subscribe for/);

    expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });

  it('is detected when the app returns to the foreground', async () => {
    const { phone } = await launchInEvent(EVENT);
    phone.billing.setState('expired');

    await act(async () => phone.connectivity.enterForeground());
    await checkInTripod();

    expect(await findPaywall()).toBeOnTheScreen();
  });
});

describe('an unreachable store', () => {
  async function launchWithCachedEntitlement(remainingDays) {
    const { phone, event } = await launchInEvent(EVENT, { billingState: 'unreachable' });
    await phone.storage.setItem(
      getEntitlementKey(phone.session.user.id),
      JSON.stringify(buildEntitlement(remainingDays)),
    );
    await phone.restartApp();
    await openEvent(event);
  }

  it('allows loans 2 days after the cached expiry', async () => {
    await launchWithCachedEntitlement(-2);

    await checkInTripod();

    expect(await screen.findByText('Tripod checked in')).toBeOnTheScreen();
  });

  it('warns during the grace period', async () => {
    await launchWithCachedEntitlement(-2);

    expect(await screen.findByText(/Your renewal isn’t confirmed yet/)).toBeOnTheScreen();
  });

  it('opens the Paywall 4 days after the cached expiry', async () => {
    await launchWithCachedEntitlement(-4);

    await checkInTripod();

    expect(await findPaywall()).toBeOnTheScreen();
  });

  it('does not delay a loan while a check is unanswered', async () => {
    const { phone } = await launchInEvent(EVENT);
    jest.spyOn(phone.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
    await act(async () => phone.connectivity.enterForeground());

    await checkInTripod();

    expect(await screen.findByText('Tripod checked in')).toBeOnTheScreen();
  });
});

describe('the renewal warning', () => {
  const dates = {
    startDate: formatCalendarDate(new Date()),
    endDate: formatCalendarDate(addDays(Date.now(), 7)),
  };

  it('appears when the entitlement expires during the event', async () => {
    await launchInEvent(dates, { billingState: 'expiring' });

    expect(screen.getByText(/during this event/)).toBeOnTheScreen();
  });

  it('is absent when the entitlement expires after the event', async () => {
    await launchInEvent(dates);

    expect(screen.queryByText(/during this event/)).not.toBeOnTheScreen();
  });
});
