import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAuthenticatedSession } from '@/contexts/SessionContext';
import { generateId } from '@/domain/ids';
import { filePicker } from '@/platform/filePicker/filePicker';
import { PhotoPickerError } from '@/platform/filePicker/photoPickerError';
import type { PhotoSource } from '@/platform/filePicker/types';
import { getErrorCode, getProblemKind } from '@/services/apiProblem';
import { uploadPhoto } from '@/services/photoService';
import type { UploadContent } from '@/types/upload';

import { useAsyncAction } from './useAsyncAction';
import { useErrorDescriber } from './useErrorDescriber';

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fraction: number; cancel: () => void }
  | { status: 'failed'; message: string; isCameraDenied: boolean };

interface PhotoUpload {
  state: UploadState;
  /** Opens the picker, then uploads the photo. Never rejects. */
  addPhoto: (source: PhotoSource) => Promise<void>;
}

export function usePhotoUpload(
  onUploaded: (photoId: string) => void,
  onUploadingChange: (isUploading: boolean) => void,
): PhotoUpload {
  const { t } = useTranslation();
  const { api } = useAuthenticatedSession();
  const { getRandomBytes } = useDependencies();
  const describeError = useErrorDescriber();
  const [state, setState] = useState<UploadState>({ status: 'idle' });

  function describePhotoError(error: unknown): string {
    if (error instanceof PhotoPickerError) return t(`photos.errors.${error.code}`);
    if (getErrorCode(error) === 'limit_exceeded') return t('photos.errors.limit');
    const isUnreachable = getProblemKind(error) === 'unreachable';
    return isUnreachable ? t('photos.errors.unreachable') : describeError(error);
  }

  async function sendPhoto(content: UploadContent): Promise<void> {
    const photoId = generateId(getRandomBytes);
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    // A throttled progress event can arrive after the request has ended.
    const onProgress = (fraction: number): void =>
      setState((current) => (current.status === 'uploading' ? { ...current, fraction } : current));
    setState({ status: 'uploading', fraction: 0, cancel });
    onUploadingChange(true);
    try {
      await uploadPhoto(api, photoId, content, { onProgress, signal: controller.signal });
      onUploaded(photoId);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      setState({ status: 'idle' });
      onUploadingChange(false);
    }
  }

  const { runAction: addPhoto } = useAsyncAction(async (source: PhotoSource) => {
    try {
      const content = await filePicker.pickPhoto(source);
      if (content) await sendPhoto(content);
    } catch (error) {
      const isCameraDenied = error instanceof PhotoPickerError && error.code === 'camera_denied';
      setState({ status: 'failed', message: describePhotoError(error), isCameraDenied });
    }
  });

  return { state, addPhoto };
}
