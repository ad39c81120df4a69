import { toast } from '@tamagui/toast';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { showToast } from '@/platform/feedback';
import { logOut } from '@/services/authService';
import { findSignInScreen } from '@tests/support/accountFlows';
import { pressButton } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';

async function checkInOffline() {
  const { phone } = await launchInEvent({
    attendees: ['Dana'],
    items: [{ name: 'Tripod', holder: 'Dana' }],
  });
  await phone.setOnline(false);
  await pressButton(/Tripod/);
  await pressButton('Check in');
  await screen.findByText('Tripod checked in');
  return phone;
}

describe('the toast of a handover', () => {
  it('still undoes it after its screen is left', async () => {
    await checkInOffline();
    await pressButton('Back');

    await pressButton('Undo');

    expect(await screen.findByText('On loan – Dana')).toBeOnTheScreen();
  });

  it('is removed by the next toast', async () => {
    await checkInOffline();

    act(() => showToast({ tone: 'success', title: 'Flash scanned' }));

    await waitForElementToBeRemoved(() => screen.getByText('Tripod checked in'));
    expect(screen.getByText('Flash scanned')).toBeOnTheScreen();
  });

  it('is dismissed when the session is revoked', async () => {
    const phone = await checkInOffline();
    const dismissSpy = jest.spyOn(toast, 'dismiss');
    await logOut(phone.client);

    await phone.setOnline(true);
    await findSignInScreen();

    expect(dismissSpy).toHaveBeenCalled();
  });
});
