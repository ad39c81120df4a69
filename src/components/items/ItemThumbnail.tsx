import type { ReactElement } from 'react';

import { PhotoTile } from '@/components/photos/PhotoTile';
import type { Item } from '@/types/models';

import { CATEGORY_ICONS } from './categoryIcons';

interface ItemThumbnailProps {
  item: Pick<Item, 'category'> & Partial<Pick<Item, 'photoId'>>;
  size?: number;
}

/** The item's photo, or the icon of its category. */
export function ItemThumbnail({ item, size }: ItemThumbnailProps): ReactElement {
  return <PhotoTile photoId={item.photoId} icon={CATEGORY_ICONS[item.category]} size={size} />;
}
