import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from '@/components/events/EventList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { HeaderAction } from '@/components/ui/Header/types';
import { PausedWhileHidden } from '@/components/ui/PausedWhileHidden';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { Screen } from '@/components/ui/Screen';
import { useEventListRows } from '@/hooks/useEventListRows';
import { useLayout } from '@/hooks/useLayout';
import { useSyncState } from '@/hooks/useSyncState';
import type { ScreenProps } from '@/types/navigation';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const rows = useEventListRows();
  const syncState = useSyncState();
  const isFirstUse = rows.status === 'ready' && rows.data.length === 0;
  const hasEvents = rows.status === 'ready' && rows.data.length > 0;

  const settingsAction: HeaderAction = {
    icon: 'settings-outline',
    label: t('settings.title'),
    onPress: () => navigation.navigate('Settings'),
  };
  const createAction: HeaderAction = {
    icon: 'add',
    label: t('events.newEvent'),
    onPress: () => navigation.navigate('EventEditor'),
  };

  // On a desktop, both actions are in the sidebar.
  return (
    <PausedWhileHidden>
      <Screen
        title={t('events.title')}
        subtitle={hasEvents ? t(`events.syncState.${syncState}`) : undefined}
        exit="none"
        contentWidth="wide"
        actions={isDesktop ? [] : [settingsAction]}
        banner={<SyncBanner />}
      >
        {rows.status === 'ready' ? (
          <EventList rows={rows.data} onCreateEvent={createAction.onPress} />
        ) : (
          <ResourceFallback resource={rows} />
        )}
        {!isDesktop && !isFirstUse && <FloatingButton {...createAction} />}
      </Screen>
    </PausedWhileHidden>
  );
}
