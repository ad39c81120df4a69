import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntitlementWarning } from '@/components/subscription/EntitlementWarning';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import type { EventView } from '@/domain/eventView';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';

export function EventBanners({ view: { event } }: { view: EventView }): ReactElement {
  return (
    <>
      <SyncBanner />
      {event.status === 'closed' ? (
        <ClosedBanner eventId={event.id} />
      ) : (
        <EntitlementWarning event={event} />
      )}
    </>
  );
}

function ClosedBanner({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  const { runAction, errorMessage } = useAsyncAction(() =>
    commands.updateEvent(eventId, { status: 'active' }),
  );
  return (
    <Banner
      isFullWidth
      tone={errorMessage ? 'danger' : 'neutral'}
      icon="lock-closed-outline"
      title={t('common.closedEvent.title')}
      message={errorMessage ?? t('common.closedEvent.message')}
      action={{ label: t('common.closedEvent.reopen'), onPress: runAction }}
    />
  );
}
