import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventBanners } from '@/components/events/EventBanners';
import { EventLoader } from '@/components/events/EventLoader';
import { ItemDetails } from '@/components/items/ItemDetails';
import { ItemLoanButtons, type LoanSheetName } from '@/components/items/ItemLoanButtons';
import { ItemRemovalActions } from '@/components/items/ItemRemovalActions';
import { type ItemRemoval, ItemRemovalSheet } from '@/components/items/ItemRemovalSheet';
import { RestoreItemButton } from '@/components/items/RestoreItemButton';
import { CheckInNoteSheet } from '@/components/loans/CheckInNoteSheet';
import { LendSheet } from '@/components/loans/LendSheet';
import { KeyboardScanHandler } from '@/components/scanner/KeyboardScanHandler';
import type { HeaderAction } from '@/components/ui/Header/types';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import type { Item } from '@/types/models';
import type { ScreenProps } from '@/types/navigation';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, itemId } = route.params;
  return (
    <EventLoader eventId={eventId} title={t('item.title')}>
      {(view) => {
        const item = view.itemsById.get(itemId);
        return item && <ItemContent view={view} item={item} />;
      }}
    </EventLoader>
  );
}

/** A deleted item is shown read-only, because past loans still lead to it. */
function ItemContent({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const isEditable = view.event.status === 'active' && !item.deletedAt;
  // The buttons remount when the layout changes, so a sheet of theirs would lose its typed text.
  const [sheetName, setSheetName] = useState<LoanSheetName | ItemRemoval | null>(null);
  const visibleSheetName = isEditable ? sheetName : null;
  const sheetProps = { view, onClose: () => setSheetName(null) };
  const mainButtons =
    isEditable &&
    (item.state === 'retired' ? (
      <RestoreItemButton view={view} item={item} />
    ) : (
      <ItemLoanButtons view={view} item={item} onOpenSheet={setSheetName} />
    ));
  const editAction: HeaderAction = {
    icon: 'create-outline',
    label: t('item.edit'),
    onPress: () => navigation.navigate('ItemEditor', { eventId: item.eventId, itemId: item.id }),
  };

  return (
    <Screen
      title={item.name}
      subtitle={t(`common.category.${item.category}`)}
      contentWidth="wide"
      actions={isEditable ? [editAction] : []}
      banner={<EventBanners view={view} />}
      footer={!isDesktop && mainButtons}
    >
      <ItemDetails
        view={view}
        item={item}
        mainButtons={isDesktop && mainButtons}
        editControls={isEditable && <ItemRemovalActions item={item} onOpenSheet={setSheetName} />}
      />
      {visibleSheetName === 'lend' && <LendSheet items={[item]} {...sheetProps} />}
      {visibleSheetName === 'note' && <CheckInNoteSheet item={item} {...sheetProps} />}
      {(visibleSheetName === 'retire' || visibleSheetName === 'delete') && (
        <ItemRemovalSheet item={item} removal={visibleSheetName} {...sheetProps} />
      )}
      <KeyboardScanHandler view={view} />
    </Screen>
  );
}
