import type { ImageSource } from 'expo-image';
import useSWRImmutable from 'swr/immutable';

import { useAuthenticatedSession } from '@/contexts/SessionContext';
import { downloadPhoto } from '@/services/photoService';

/** An `img` element cannot send the bearer token, so a photo is fetched once for each session. */
export function usePhotoSource(photoId: string): ImageSource | undefined {
  const { api } = useAuthenticatedSession();
  const { data } = useSWRImmutable(['photo', photoId], async () => ({
    uri: URL.createObjectURL(await downloadPhoto(api, photoId)),
  }));
  return data;
}
