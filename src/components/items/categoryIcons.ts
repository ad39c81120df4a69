import type { IconName } from '@/components/ui/Icon';
import type { ItemCategory } from '@/types/models';

export const CATEGORY_ICONS: Record<ItemCategory, IconName> = {
  body: 'camera-outline',
  lens: 'aperture-outline',
  flash: 'flash-outline',
  tripod: 'tripod-outline',
  other: 'cube-outline',
};
