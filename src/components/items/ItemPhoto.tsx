import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { RADIUS } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

import { CATEGORY_ICONS } from './categoryIcons';

/** The item's photo at the full width of its column, or nothing if it has none. */
export function ItemPhoto({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const [width, setWidth] = useState<number>();
  if (!item.photoId) return null;
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <PhotoTile
        photoId={item.photoId}
        icon={CATEGORY_ICONS[item.category]}
        size={width}
        label={t('photos.description')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
