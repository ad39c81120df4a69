import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendeeDetails } from '@/components/attendees/AttendeeDetails';
import { DeleteAttendeeSheet } from '@/components/attendees/DeleteAttendeeSheet';
import type { HolderActions } from '@/components/attendees/HeldItemCard';
import { EventBanners } from '@/components/events/EventBanners';
import { EventLoader } from '@/components/events/EventLoader';
import { LendSheet } from '@/components/loans/LendSheet';
import { KeyboardScanHandler } from '@/components/scanner/KeyboardScanHandler';
import { Button } from '@/components/ui/Button';
import type { HeaderAction, MainAction } from '@/components/ui/Header/types';
import { Screen } from '@/components/ui/Screen';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useLoanActions } from '@/hooks/useLoanActions';
import { useLoanGate } from '@/hooks/useLoanGate';
import type { Attendee, Item } from '@/types/models';
import type { ScreenProps } from '@/types/navigation';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, attendeeId } = route.params;
  return (
    <EventLoader eventId={eventId} title={t('person.title')}>
      {(view) => {
        const attendee = view.attendeesById.get(attendeeId);
        return attendee && <PersonContent view={view} attendee={attendee} />;
      }}
    </EventLoader>
  );
}

/** A deleted attendee is shown read-only, because past loans still lead to them. */
function PersonContent({ view, attendee }: { view: EventView; attendee: Attendee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkInItems } = useLoanActions(view);
  const requireEntitlement = useLoanGate();
  const [itemsToSwap, setItemsToSwap] = useState<readonly Item[] | null>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const params = { eventId: attendee.eventId, attendeeId: attendee.id };
  const isEditable = view.event.status === 'active' && !attendee.deletedAt;

  const holderActions = useMemo<HolderActions>(
    () => ({ checkInItems, swapItems: (items) => requireEntitlement() && setItemsToSwap(items) }),
    [checkInItems, requireEntitlement],
  );
  const editAction: HeaderAction = {
    icon: 'create-outline',
    label: t('person.edit'),
    onPress: () => navigation.navigate('AttendeeEditor', params),
  };
  const assignAction: MainAction = {
    icon: 'add',
    label: t('person.assign.title'),
    onPress: () => requireEntitlement() && navigation.navigate('AssignItems', params),
  };
  const deleteButton = (
    <Button
      variant="danger"
      size="small"
      icon="trash-outline"
      label={t('person.delete.action')}
      onPress={() => setIsDeleteSheetOpen(true)}
    />
  );

  return (
    <Screen
      title={getAttendeeDisplayName(view, attendee.id)}
      subtitle={view.event.name}
      contentWidth="wide"
      actions={isEditable ? [editAction] : []}
      banner={<EventBanners view={view} />}
      mainAction={isEditable ? assignAction : undefined}
    >
      <AttendeeDetails
        view={view}
        attendee={attendee}
        actions={isEditable ? holderActions : undefined}
        editControls={isEditable && deleteButton}
      />
      {isEditable && itemsToSwap && (
        <LendSheet view={view} items={itemsToSwap} onClose={() => setItemsToSwap(null)} />
      )}
      {isEditable && isDeleteSheetOpen && (
        <DeleteAttendeeSheet
          view={view}
          attendee={attendee}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      <KeyboardScanHandler view={view} />
    </Screen>
  );
}
