import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useRefusalReason } from '@/hooks/useRefusalReason';
import { type SyncState, useSyncState } from '@/hooks/useSyncState';
import { describeErrorCode } from '@/i18n/describeErrorCode';

import { SYNC_STATE_STYLES } from './syncStateStyles';

/** Says why changes have not reached the server, and leads to the sync status screen. */
export function SyncBanner(): ReactElement | null {
  const state = useSyncState();
  return state === 'saved' ? null : <UnsyncedBanner state={state} />;
}

function UnsyncedBanner({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pending, refused } = useQueuedWrites();
  const getRefusalReason = useRefusalReason();
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');

  if (refused[0]) {
    return (
      <Banner
        isFullWidth
        tone="danger"
        title={t('syncStatus.banner.refused', { count: refused.length })}
        message={describeErrorCode(getRefusalReason(refused[0]))}
        action={{ label: t('syncStatus.review'), onPress: openSyncStatus }}
      />
    );
  }
  return (
    <Banner
      isFullWidth
      title={t(`syncStatus.banner.${state === 'offline' ? 'offline' : 'syncing'}`)}
      message={
        pending.length > 0
          ? t('syncStatus.banner.savedHere', { count: pending.length })
          : t('syncStatus.banner.keepWorking')
      }
      action={{ label: t('syncStatus.details'), onPress: openSyncStatus }}
      {...SYNC_STATE_STYLES[state]}
    />
  );
}
