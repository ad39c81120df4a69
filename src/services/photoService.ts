import type { UploadContent } from '@/types/upload';

import { type ApiClient, sendRequest } from './apiClient';
import { isNoContent } from './responseValidators';
import { buildUploadRequest } from './uploadRequest';

interface UploadOptions {
  /** Receives the fraction of the bytes that were sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

function getPhotoPath(photoId: string): string {
  return `/photos/${photoId}`;
}

export function getPhotoUrl(api: ApiClient, photoId: string): string {
  return api.getUri({ url: getPhotoPath(photoId) });
}

export function uploadPhoto(
  api: ApiClient,
  photoId: string,
  content: UploadContent,
  { onProgress, signal }: UploadOptions,
): Promise<void> {
  return sendRequest(
    api,
    {
      ...buildUploadRequest(content),
      method: 'put',
      url: getPhotoPath(photoId),
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
    isNoContent,
  );
}

export function downloadPhoto(api: ApiClient, photoId: string): Promise<Blob> {
  return sendRequest(
    api,
    { url: getPhotoPath(photoId), responseType: 'blob' },
    ({ headers }) => headers['content-type'] === 'image/jpeg',
  );
}
