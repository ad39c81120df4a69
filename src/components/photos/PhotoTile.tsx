import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { RADIUS } from '@/styles/tokens/layout';

interface PhotoProps {
  photoId: string;
  /** The accessible name. Without one, the photo is decorative. */
  label?: string;
}

interface PhotoTileProps extends Pick<PhotoProps, 'label'> {
  photoId?: string | null;
  /** Shown without a photo, and for as long as the photo has not loaded. */
  icon: IconName;
  size?: number;
}

export function PhotoTile({ photoId, icon, size, label }: PhotoTileProps): ReactElement {
  const iconTile = <IconTile icon={icon} size={size} />;
  if (!photoId) return iconTile;
  return (
    <View>
      {iconTile}
      <RetryingPhoto key={photoId} photoId={photoId} label={label} />
    </View>
  );
}

/** Remounts a photo that has not loaded whenever connectivity changes, which loads it again. */
function RetryingPhoto(photoProps: PhotoProps): ReactElement {
  const attemptKey = String(useIsOnline());
  const [loadedKey, setLoadedKey] = useState<string | null>(null);
  const key = loadedKey ?? attemptKey;
  return <Photo key={key} {...photoProps} onLoad={() => setLoadedKey(key)} />;
}

function Photo({ photoId, label = '', onLoad }: PhotoProps & { onLoad: () => void }): ReactElement {
  return (
    <Image
      source={usePhotoSource(photoId)}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={onLoad}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.button },
});
