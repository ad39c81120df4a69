import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedWriteList } from '@/components/sync/QueuedWriteList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { describeWrite } from '@/domain/describeWrite';
import type { QueuedWrite } from '@/domain/writes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSyncControls } from '@/hooks/useSyncControls';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncNow, discardWrite } = useSyncControls();
  const { runAction, isRunning } = useAsyncAction(syncNow);
  const [writesToDiscard, setWritesToDiscard] = useState<readonly QueuedWrite[]>([]);
  const [firstWrite] = writesToDiscard;
  const count = writesToDiscard.length;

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
      {firstWrite && (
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
