import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncSelector } from '@/hooks/useSyncSelector';
import { useSyncState } from '@/hooks/useSyncState';
import { SPACING } from '@/styles/tokens/layout';

import { SYNC_STATE_STYLES } from './syncStateStyles';

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSyncState();
  const isLive = useSyncSelector((client) => client.getStatus().isLive);
  const { icon, tone } = SYNC_STATE_STYLES[state];
  const label = {
    refused: t('common.notSaved'),
    offline: t('syncStatus.badge.offline'),
    pending: t('common.pendingSync'),
    saved: t(`syncStatus.badge.${isLive ? 'live' : 'saved'}`),
  }[state];

  return (
    <Touchable
      aria-label={t('syncStatus.badge.label', { status: label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Chip label={label} tone={tone} icon={state === 'saved' ? undefined : icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
