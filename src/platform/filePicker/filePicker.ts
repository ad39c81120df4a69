import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { UploadContent } from '@/types/upload';

import { PhotoPickerError } from './photoPickerError';
import { getUploadSize, JPEG_QUALITY } from './photoSize';
import type { FilePicker, PhotoSource, PickedFile } from './types';

async function pickSpreadsheet(): Promise<PickedFile | null> {
  // Providers label CSV files with many media types, so a filter would grey out valid ones.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  // The server identifies a file by its content. Android requires some name and type.
  const content = { uri: asset.uri, name: 'import', type: 'application/octet-stream' };
  return { name: asset.name, byteCount: asset.size, content };
}

async function resizePhoto({ uri, mimeType }: ImagePickerAsset): Promise<UploadContent> {
  // JPEG would turn a transparent background black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be zero or unrotated; those of the decoded image are exact.
  const original = await context.renderAsync();
  const resized = await context.resize(getUploadSize(original)).renderAsync();
  const saved = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return { uri: saved.uri, name: 'photo', type: `image/${format}` };
}

async function pickPhoto(source: PhotoSource): Promise<UploadContent | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new PhotoPickerError('camera_denied');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  return resizePhoto(asset).catch((cause: unknown) => {
    throw new PhotoPickerError('undecodable_image', { cause });
  });
}

export const filePicker: FilePicker = { canTakePhoto: true, pickSpreadsheet, pickPhoto };
