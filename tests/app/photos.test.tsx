import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { pressButton } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';

jest.mock('expo-image-picker', () => {
  const launchPicker = async () => ({ assets: [{ uri: 'file:///original.heic' }] });
  return {
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  };
});

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///resized.jpg' });
  const image = { width: 4000, height: 3000, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  context.resize = jest.fn(() => context);
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const PHOTO_LABEL = 'Photo of this item';

async function openItemEditor() {
  const { phone } = await launchInEvent();
  phone.replyToUpload.mockReturnValue({ status: 204, body: '' });
  await pressButton('Add item');
  return phone;
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton(/Take a photo/);
}

function stallUploads(phone) {
  phone.replyToUpload.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
}

describe('an item photo', () => {
  it('is scaled down before it is uploaded', async () => {
    await openItemEditor();

    await takePhoto();

    expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ width: 1024, height: 768 });
  });

  it('is loaded from the server with the session token', async () => {
    const phone = await openItemEditor();

    await takePhoto();

    const [source] = (await screen.findByLabelText(PHOTO_LABEL)).props.source;
    expect(source).toMatchObject({
      uri: phone.apiUrl + phone.replyToUpload.mock.lastCall[0].url,
      headers: { Authorization: `Bearer ${phone.session.token}` },
    });
  });

  it('can be removed', async () => {
    await openItemEditor();
    await takePhoto();

    await pressButton('Remove photo');

    expect(screen.queryByLabelText(PHOTO_LABEL)).toBeNull();
  });

  it('is discarded when its upload is cancelled', async () => {
    stallUploads(await openItemEditor());
    await takePhoto();

    await pressButton('Cancel upload');

    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('counts as an unsaved edit while it is uploading', async () => {
    stallUploads(await openItemEditor());
    await takePhoto();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows a failed upload', async () => {
    const phone = await openItemEditor();
    phone.replyToUpload.mockReturnValue({ status: 200, body: '<html>Hotel Wi-Fi</html>' });

    await takePhoto();

    expect(await screen.findByText(/The photo wasn’t uploaded/)).toBeOnTheScreen();
  });

  it('offers Settings when camera access is denied', async () => {
    await openItemEditor();
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await takePhoto();

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });

  it('cannot be added offline', async () => {
    const phone = await openItemEditor();

    await phone.setOnline(false);

    expect(await screen.findByText(/Photos need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });
});
