import { getDocumentAsync } from 'expo-document-picker';

import { PAPER_COLOR } from '@/styles/tokens/colors';
import { MAX_UPLOAD_BYTES } from '@/types/upload';

import { PhotoPickerError } from './photoPickerError';
import { getUploadSize, JPEG_QUALITY } from './photoSize';
import type { FilePicker, PickedFile } from './types';

const SPREADSHEET_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];

async function openFileDialog(type: string | string[]): Promise<File | undefined> {
  return (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
}

/** Copies the bytes, because a browser refuses to send a file again once it changed on disk. */
async function copyFile(file: File): Promise<PickedFile> {
  const content = file.size > MAX_UPLOAD_BYTES ? file : new Blob([await file.arrayBuffer()]);
  return { name: file.name, byteCount: file.size, content };
}

async function pickSpreadsheet(): Promise<PickedFile | null> {
  const file = await openFileDialog(SPREADSHEET_EXTENSIONS);
  return file ? copyFile(file) : null;
}

async function resizePhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new PhotoPickerError('undecodable_image', { cause });
  });
  const { width, height } = getUploadSize(bitmap);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height}`);
  // JPEG would turn a transparent background black.
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function pickPhoto(): Promise<Blob | null> {
  const file = await openFileDialog('image/*');
  return file ? resizePhoto(file) : null;
}

function onFileDrop(listener: (file: PickedFile) => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const entry = event.dataTransfer?.items[0];
    const file = entry?.webkitGetAsEntry()?.isDirectory ? null : entry?.getAsFile();
    if (file) void copyFile(file).then(listener);
  }
  window.addEventListener('dragover', (event) => event.preventDefault(), options);
  window.addEventListener('drop', handleDrop, options);
  return () => controller.abort();
}

export const filePicker: FilePicker = {
  canTakePhoto: false,
  pickSpreadsheet,
  pickPhoto,
  onFileDrop,
};
