import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.signOut' });
  const navigation = useNavigation();
  const { signOut } = useAccountActions();
  const { isOnline, pendingCount, refusedCount } = useSyncStatus();
  const unsentCount = pendingCount + refusedCount;

  function openSyncStatus(): void {
    onClose();
    navigation.navigate('SyncStatus');
  }

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t(unsentCount > 0 ? 'confirmAnyway' : 'action')}
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="danger"
          title={t('unsentTitle', { count: unsentCount })}
          message={t('unsentMessage', { count: unsentCount })}
          action={{ label: t('review'), onPress: openSyncStatus }}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offlineTitle')}
          message={t('offlineMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
