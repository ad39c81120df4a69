import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { logOut } from '@/services/authService';
import { listEvents } from '@/services/eventService';
import {
  createEventOffline,
  findEventsScreen,
  findPaywall,
  findSignInScreen,
  launchPhone,
  logInOtherDevice,
  submitCredentials,
} from '@tests/support/accountFlows';
import { enterText, pressButton } from '@tests/support/interactions';
import { CREDENTIALS } from '@tests/support/phone';

const SIGNED_OUT = { isSignedIn: false };

async function pressAppleButton() {
  const button = await screen.findByTestId('apple-button');
  await act(async () => fireEvent.press(button, { nativeEvent: {} }));
}

async function submitResetCode(code) {
  await enterText('Code', code);
  await enterText('New password', 'a new password');
  await pressButton('Save and sign in');
}

describe('signing in', () => {
  it('opens Events for a subscriber, whatever the spacing and case of the email', async () => {
    await launchPhone(SIGNED_OUT);

    await submitCredentials('Sign in', { email: ' Alex@Example.com ' });

    expect(await findEventsScreen()).toBeOnTheScreen();
  });

  it('opens the Paywall when the subscription has expired', async () => {
    await launchPhone({ ...SIGNED_OUT, billingState: 'expired' });

    await submitCredentials('Sign in');

    expect(await findPaywall()).toBeOnTheScreen();
  });

  it.each([
    ['a wrong password', { password: 'wrong' }],
    ['an unknown email', { email: 'nobody@example.com' }],
  ])('shows the generic message for %s', async (_description, fields) => {
    await launchPhone(SIGNED_OUT);

    await submitCredentials('Sign in', fields);

    expect(await screen.findByText('Email or password incorrect')).toBeOnTheScreen();
  });

  it('asks for a password reset after five failures', async () => {
    await launchPhone(SIGNED_OUT);

    for (let attempt = 1; attempt <= 5; attempt += 1) {
      await submitCredentials('Sign in', { password: 'wrong' });
    }

    expect(await screen.findByText(/Reset your password to sign in/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reset password' })).toBeOnTheScreen();
  });

  it('says so when the API is unreachable', async () => {
    const phone = await launchPhone(SIGNED_OUT);
    await phone.setOnline(false);

    await submitCredentials('Sign in');

    expect(await screen.findByText(/Can’t reach Kitroll/)).toBeOnTheScreen();
  });

  it('stays signed in after an offline restart', async () => {
    const phone = await launchPhone(SIGNED_OUT);
    await submitCredentials('Sign in');
    await findEventsScreen();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(await findEventsScreen()).toBeOnTheScreen();
  });

  it('signs in with Apple', async () => {
    await launchPhone(SIGNED_OUT);

    await pressAppleButton();
    await pressButton('Settings');

    expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
  });

  it("shows no error when Apple's dialog is cancelled", async () => {
    const phone = await launchPhone(SIGNED_OUT);
    const requestCredential = jest
      .spyOn(phone.appleAuthentication, 'requestCredential')
      .mockResolvedValue(null);

    await pressAppleButton();

    expect(requestCredential).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Try again/)).not.toBeOnTheScreen();
  });
});

describe('signing up', () => {
  it('opens the Paywall for a new account', async () => {
    await launchPhone({ ...SIGNED_OUT, billingState: 'never_subscribed' });
    await pressButton('Create an account');

    await submitCredentials('Create account', { email: 'sam@example.com' });

    expect(await findPaywall()).toBeOnTheScreen();
  });

  it.each([
    ['An account with this email already exists', {}],
    ['Enter your email', { email: ' ' }],
    ['Enter an email like alex@example.com', { email: 'sam@example' }],
    ['Use at least 8 characters', { password: 'seven77' }],
  ])('shows "%s" inline', async (expectedMessage, fields) => {
    await launchPhone(SIGNED_OUT);
    await pressButton('Create an account');

    await submitCredentials('Create account', fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('resetting the password', () => {
  async function launchAndRequestCode() {
    const phone = await launchPhone(SIGNED_OUT);
    await enterText('Email', CREDENTIALS.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return phone.api.getResetCode(CREDENTIALS.email);
  }

  it('signs in with the mailed code, pasted with its full stop', async () => {
    const code = await launchAndRequestCode();

    await submitResetCode(` ${code}.`);

    expect(await findEventsScreen()).toBeOnTheScreen();
  });

  it('refuses a wrong code inline', async () => {
    await launchAndRequestCode();

    await submitResetCode('999999');

    expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  });
});

describe('a 401 response', () => {
  async function revokeSessionWithQueuedWrite() {
    const phone = await launchPhone();
    await createEventOffline(phone, 'Night Walk');
    await logOut(phone.client);
    await phone.setOnline(true);
    await findSignInScreen();
    return phone;
  }

  it('returns to Sign-in with the reason and the email', async () => {
    await revokeSessionWithQueuedWrite();

    expect(screen.getByText(/Any unsent changes are safe/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
  });

  it('keeps the queue across a restart, and sends it after the next sign-in', async () => {
    const phone = await revokeSessionWithQueuedWrite();
    const otherDevice = await logInOtherDevice(phone);
    await phone.restartApp();

    await submitCredentials('Sign in');

    await waitFor(async () =>
      expect(await listEvents(otherDevice)).toMatchObject([{ name: 'Night Walk' }]),
    );
  });

  it('does not show the queued write to another account', async () => {
    await revokeSessionWithQueuedWrite();

    await pressAppleButton();

    expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
  });

  it("removes the user's data from the device on request", async () => {
    const phone = await revokeSessionWithQueuedWrite();

    await pressButton('Remove my data from this device');
    await pressButton('Remove');

    expect(await phone.storage.listKeys('user/')).toEqual([]);
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });
});
