import type { IconName } from '@/components/ui/Icon';
import type { SyncState } from '@/hooks/useSyncState';
import type { Tone } from '@/styles/tokens/colors';

export const SYNC_STATE_STYLES: Record<SyncState, { icon: IconName; tone: Tone }> = {
  refused: { icon: 'alert-circle', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'primary' },
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  saved: { icon: 'cloud-done-outline', tone: 'success' },
};
