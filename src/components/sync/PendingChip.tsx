import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useIsPendingVisible } from '@/hooks/useSyncStatus';

/** Marks a record with a queued write. Online, it appears only if the write is slow. */
export function PendingChip(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsPendingVisible()) return null;
  return <Chip label={t('common.pendingSync')} tone="primary" icon="cloud-upload-outline" />;
}
