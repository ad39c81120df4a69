import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatDateTime } from '@/i18n/formatDate';

import { SYNC_STATE_STYLES } from './syncStateStyles';

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState();
  const { lastSyncedAt } = useSyncStatus();
  return (
    <Card>
      <RowContent
        leading={<IconTile size={56} isRound {...SYNC_STATE_STYLES[state]} />}
        title={t(`syncStatus.summary.${state}`)}
        subtitle={
          lastSyncedAt
            ? t('syncStatus.summary.lastSynced', { time: formatDateTime(lastSyncedAt) })
            : t('syncStatus.summary.neverSynced')
        }
      />
      <Text variant="detail" color="textSecondary">
        {t('syncStatus.summary.explanation')}
      </Text>
    </Card>
  );
}
