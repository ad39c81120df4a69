import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { MyGear } from '@/hooks/useMyGear';
import { useSyncControls } from '@/hooks/useSyncControls';
import { useIsOnline } from '@/hooks/useSyncStatus';

interface MyGearFallbackProps {
  eventId: string;
  status: Exclude<MyGear['status'], 'ready'>;
}

/** The body of "Add from my gear" while it has no item to offer. */
export function MyGearFallback({ eventId, status }: MyGearFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { syncNow } = useSyncControls();

  if (status === 'unavailable') {
    return (
      <ResourceFallback
        resource={isOnline ? { status: 'loading' } : { status: 'error', retry: syncNow }}
      />
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={status === 'firstUse' ? 'albums-outline' : 'checkmark-done-outline'}
        title={t(`myGear.empty.${status}.title`)}
        message={t(`myGear.empty.${status}.message`)}
        isFirstUse={status === 'firstUse'}
      >
        <Button
          icon="add"
          label={t('myGear.empty.addItem')}
          onPress={() => navigation.dispatch(StackActions.replace('ItemEditor', { eventId }))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
