import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { AccessibilityInfo, Linking } from 'react-native';

import * as entitlementRules from '@/domain/entitlement';
import { readStoredSession } from '@/platform/secrets/storedSession';
import { getAccount } from '@/services/accountService';
import {
  createEventOffline,
  findEventsScreen,
  findPaywall,
  findSignInScreen,
  launchPhone,
  logInOtherDevice,
} from '@tests/support/accountFlows';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';
import { CREDENTIALS, launchInEvent } from '@tests/support/phone';

async function launchInSettings(phoneOptions) {
  const phone = await launchPhone(phoneOptions);
  await pressButton('Settings');
  return phone;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await enterText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete account');
}

describe('Settings', () => {
  it("shows the account's email", async () => {
    await launchInSettings();

    expect(await screen.findByText(CREDENTIALS.email)).toBeOnTheScreen();
  });

  it('shows the status of the subscription', async () => {
    await launchInSettings();

    expect(await screen.findByText('Annual plan')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('leads to the Paywall when the subscription has expired', async () => {
    await launchInSettings({ billingState: 'expired' });

    await pressButton('Subscribe');

    expect(await findPaywall()).toBeOnTheScreen();
  });

  it("opens the store's page to manage the subscription", async () => {
    const phone = await launchInSettings();
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(phone.billing.managementUrl);
  });

  it('keeps the chosen theme after a restart', async () => {
    const phone = await launchInSettings();
    await pressControl('radio', 'Dark');

    await phone.restartApp();
    await pressButton('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it.each([
    ['Terms of use', 'When a subscription ends'],
    ['Privacy policy', 'Who else is involved'],
  ])('opens the %s', async (linkName, expectedHeading) => {
    await launchInSettings();

    await pressButton(linkName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['signing out', signOut],
    ['deleting the account', deleteAccount],
  ])('leaves nothing of the user on the device after %s', async (_description, runAction) => {
    const { phone } = await launchInEvent({ items: ['50mm f/1.8'], attendees: ['Dana'] });
    const importedFile = new File(Paths.cache, 'DocumentPicker', 'bookings.csv');
    importedFile.create({ intermediates: true });
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    await pressButton('Back');
    await pressButton('Settings');

    await runAction();

    await findSignInScreen();
    const keys = await phone.storage.listKeys('');
    expect(keys.filter((key) => !key.startsWith('device/'))).toEqual([]);
    expect(await readStoredSession(phone.secretStore)).toBeNull();
    expect(phone.printer.deleteExportedFiles).toHaveBeenCalled();
    expect(clearDiskCache).toHaveBeenCalled();
    expect(importedFile.exists).toBe(false);
  });
});

describe('signing out', () => {
  it('revokes the session', async () => {
    const phone = await launchInSettings();

    await signOut();

    await findSignInScreen();
    await expect(getAccount(phone.client)).rejects.toMatchObject({ status: 401 });
  });

  it('warns about unsent changes', async () => {
    await createEventOffline(await launchPhone(), 'Night Walk');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 change hasn’t synced/)).toBeOnTheScreen();
  });

  it('announces the count of unsent changes to a screen reader', async () => {
    await createEventOffline(await launchPhone(), 'Night Walk');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '1 change hasn’t synced. It will be lost if you sign out now.',
    );
  });

  it('warns that signing in again needs a connection', async () => {
    const phone = await launchInSettings();
    await phone.setOnline(false);

    await pressButton('Sign out');

    expect(await screen.findByText(/You can’t sign in again/)).toBeOnTheScreen();
  });

  it('works offline', async () => {
    const phone = await launchInSettings();
    await phone.setOnline(false);

    await signOut();

    expect(await findSignInScreen()).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('removes it from the server', async () => {
    const phone = await launchInSettings();

    await deleteAccount();

    await findSignInScreen();
    await expect(logInOtherDevice(phone)).rejects.toMatchObject({
      problem: { code: 'invalid_credentials' },
    });
  });

  it('is disabled until the confirmation is typed', async () => {
    await launchInSettings();

    await pressButton('Delete account');

    expect(screen.getAllByRole('button', { name: 'Delete account' }).at(-1)).toBeDisabled();
  });

  it('keeps the session and the stored data when the API is unreachable', async () => {
    const phone = await launchInSettings();
    await phone.setOnline(false);

    await deleteAccount();

    expect(await screen.findByText(/Can’t reach Kitroll/)).toBeOnTheScreen();
    expect(await readStoredSession(phone.secretStore)).toEqual(phone.session);
    expect(await phone.storage.listKeys('user/')).not.toEqual([]);
  });
});

describe('a rendering error', () => {
  const error = new Error('Injected rendering error');

  async function crashSettings() {
    const phone = await launchPhone();
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(entitlementRules, 'getEntitlementStatus').mockImplementation(() => {
        throw error;
      }),
    ];
    await pressButton('Settings');
    spies.forEach((spy) => spy.mockRestore());
    return phone;
  }

  it('is reported', async () => {
    const phone = await crashSettings();

    expect(phone.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('offers a way back to Events', async () => {
    await crashSettings();

    await pressButton('Restart Kitroll');

    expect(await findEventsScreen()).toBeOnTheScreen();
  });
});
