import { NavigationContainerRefContext, TabActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuAction, MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import type { EventView } from '@/domain/eventView';
import { useCommands } from '@/hooks/useCommands';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useErrorDescriber } from '@/hooks/useErrorDescriber';
import { showToast } from '@/platform/feedback';
import type { EventTabParamList } from '@/types/navigation';

import { CloseEventSheet } from './CloseEventSheet';
import { DeleteEventSheet } from './DeleteEventSheet';

export type EventSheetName = 'menu' | 'close' | 'delete';

interface EventMenuProps {
  view: EventView;
  openSheet: EventSheetName;
  onChangeSheet: (sheetName: EventSheetName | null) => void;
}

/** The event's menu, or the confirmation that one of its actions has opened. */
export function EventMenu({ view, openSheet, onChangeSheet }: EventMenuProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const commands = useCommands();
  const describeError = useErrorDescriber();
  const { exportGear, exportLoanHistory } = useCsvExport(view);
  const { event } = view;
  const eventId = event.id;

  /** Selects the tab that will list the added records, and then opens the screen that adds them. */
  function openFromTab(tabName: keyof EventTabParamList, openScreen: () => void): void {
    // The container dispatches to the focused navigator, which is the event's tabs.
    container?.dispatch(TabActions.jumpTo(tabName));
    openScreen();
  }

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function showFailure(error: unknown): void {
    showToast({ tone: 'danger', title: t('common.notSaved'), detail: describeError(error) });
  }

  if (openSheet === 'close') return <CloseEventSheet view={view} onClose={closeSheet} />;
  if (openSheet === 'delete') {
    return <DeleteEventSheet event={event} onError={showFailure} onClose={closeSheet} />;
  }

  const actions: (MenuAction & { requiredStatus?: typeof event.status })[] = [
    {
      icon: 'document-text-outline',
      label: t('report.title'),
      onPress: () => navigate('Report', { eventId }),
    },
    {
      icon: 'checkmark-done-outline',
      label: t('gearCheck.title'),
      requiredStatus: 'active',
      onPress: () => navigate('GearCheck', { eventId }),
    },
    {
      group: 'transfer',
      icon: 'albums-outline',
      label: t('myGear.title'),
      requiredStatus: 'active',
      onPress: () => openFromTab('Gear', () => navigate('MyGear', { eventId })),
    },
    {
      group: 'transfer',
      icon: 'folder-open-outline',
      label: t('imports.items.title'),
      requiredStatus: 'active',
      onPress: () => openFromTab('Gear', () => navigate('Import', { eventId, kind: 'items' })),
    },
    {
      group: 'transfer',
      icon: 'people-outline',
      label: t('imports.attendees.title'),
      requiredStatus: 'active',
      onPress: () =>
        openFromTab('People', () => navigate('Import', { eventId, kind: 'attendees' })),
    },
    {
      group: 'transfer',
      icon: 'download-outline',
      label: t('csv.exportGear'),
      onPress: exportGear,
    },
    {
      group: 'transfer',
      icon: 'time-outline',
      label: t('csv.exportLoanHistory'),
      onPress: exportLoanHistory,
    },
    {
      group: 'lifecycle',
      icon: 'create-outline',
      label: t('events.editor.editTitle'),
      requiredStatus: 'active',
      onPress: () => navigate('EventEditor', { eventId }),
    },
    {
      group: 'lifecycle',
      icon: 'lock-closed-outline',
      label: t('event.menu.close'),
      requiredStatus: 'active',
      onPress: () => onChangeSheet('close'),
    },
    {
      group: 'lifecycle',
      icon: 'lock-open-outline',
      label: t('event.menu.reopen'),
      requiredStatus: 'closed',
      onPress: () => commands.updateEvent(eventId, { status: 'active' }).catch(showFailure),
    },
    {
      group: 'lifecycle',
      icon: 'trash-outline',
      label: t('event.menu.delete'),
      isDestructive: true,
      onPress: () => onChangeSheet('delete'),
    },
  ];

  return (
    <MenuSheet
      title={event.name}
      actions={actions.filter(
        ({ requiredStatus }) => !requiredStatus || requiredStatus === event.status,
      )}
      onClose={closeSheet}
    >
      {event.notes ? (
        <Text variant="detail" color="textSecondary" selectable>
          {event.notes}
        </Text>
      ) : null}
    </MenuSheet>
  );
}
