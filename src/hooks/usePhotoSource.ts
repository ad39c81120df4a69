import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useAuthenticatedSession } from '@/contexts/SessionContext';
import { getPhotoUrl } from '@/services/photoService';

/** The native image loader sends the header, and keeps the photo on disk for offline use. */
export function usePhotoSource(photoId: string): ImageSource | undefined {
  const { api, token, user } = useAuthenticatedSession();
  return useMemo(
    () => ({
      uri: getPhotoUrl(api, photoId),
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: `${user.id}/${photoId}`,
    }),
    [api, token, user.id, photoId],
  );
}
