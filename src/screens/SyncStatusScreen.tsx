import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedWriteList } from '@/components/sync/QueuedWriteList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { describeWrite } from '@/domain/describeWrite';
import type { QueuedWrite } from '@/domain/writes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useSyncControls } from '@/hooks/useSyncControls';
import { getIds } from '@/utils/collections';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncNow, discardWrite } = useSyncControls();
  const { runAction, isRunning } = useAsyncAction(syncNow);
  const { pending, refused } = useQueuedWrites();
  const [writesToDiscard, setWritesToDiscard] = useState<readonly QueuedWrite[]>([]);
  const [firstWrite] = writesToDiscard;
  const count = writesToDiscard.length;
  // A write can reach the server while its confirmation is open.
  const queuedIds = new Set(getIds([...pending, ...refused]));
  const canDiscard = writesToDiscard.some(({ id }) => queuedIds.has(id));

  const syncAction = {
    variant: 'tonal',
    icon: 'sync',
    label: t('syncStatus.syncNow'),
    isLoading: isRunning,
    onPress: runAction,
  } as const;

  return (
    <Screen title={t('syncStatus.title')} contentWidth="form" mainAction={syncAction}>
      <QueuedWriteList onDiscard={setWritesToDiscard} />
      {firstWrite && canDiscard && (
        <ConfirmSheet
          title={t('syncStatus.discard.title', { count })}
          message={t('syncStatus.discard.message', {
            count,
            description: describeWrite(firstWrite),
          })}
          confirmLabel={t('syncStatus.discard.confirm')}
          isDestructive
          onConfirm={async () => {
            await Promise.all(writesToDiscard.map(({ id }) => discardWrite(id)));
            setWritesToDiscard([]);
          }}
          onClose={() => setWritesToDiscard([])}
        />
      )}
    </Screen>
  );
}
