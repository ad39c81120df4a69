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
  const [writeToDiscard, setWriteToDiscard] = useState<QueuedWrite | null>(null);

  const syncAction = {
    variant: 'tonal',
    icon: 'sync',
    label: t('syncStatus.syncNow'),
    isLoading: isRunning,
    onPress: runAction,
  } as const;

  return (
    <Screen title={t('syncStatus.title')} contentWidth="form" mainAction={syncAction}>
      <QueuedWriteList onDiscard={setWriteToDiscard} />
      {writeToDiscard && (
        <ConfirmSheet
          title={t('syncStatus.discard.title')}
          message={t('syncStatus.discard.message', { description: describeWrite(writeToDiscard) })}
          confirmLabel={t('syncStatus.discard.confirm')}
          isDestructive
          onConfirm={async () => {
            await discardWrite(writeToDiscard.id);
            setWriteToDiscard(null);
          }}
          onClose={() => setWriteToDiscard(null)}
        />
      )}
    </Screen>
  );
}
