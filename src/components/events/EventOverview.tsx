import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyboardScanHandler } from '@/components/scanner/KeyboardScanHandler';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { HeaderAction } from '@/components/ui/Header/types';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';
import { filterItems } from '@/domain/gearList';
import { useLayout } from '@/hooks/useLayout';
import { formatDateRange } from '@/i18n/formatDate';
import { joinDetails } from '@/utils/text';

import { EventBanners } from './EventBanners';
import { EventMenu, type EventSheetName } from './EventMenu';
import { EventTabs } from './EventTabs';

export function EventOverview({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop, isLargeDesktop } = useLayout();
  const [openSheet, setOpenSheet] = useState<EventSheetName | null>(null);
  const { id: eventId, name, status, startDate, endDate, onLoanCount, attendeeCount } = view.event;
  const isActive = status === 'active';
  const availableCount = filterItems(view.items, 'available').length;
  const dates = formatDateRange(startDate, endDate);
  const banners = <EventBanners view={view} />;

  const scanAction: HeaderAction = {
    icon: 'scan',
    label: t('scanner.title'),
    onPress: () => navigation.navigate('Scanner', { eventId }),
  };
  const reportAction: HeaderAction = {
    icon: 'document-text-outline',
    label: t('report.title'),
    onPress: () => navigation.navigate('Report', { eventId }),
  };
  const printAction: HeaderAction = {
    icon: 'print-outline',
    label: t('labels.title'),
    onPress: () => navigation.navigate('LabelSheet', { eventId }),
  };
  const menuAction: HeaderAction = {
    icon: 'ellipsis-horizontal',
    label: t('event.menu.open'),
    desktopVariant: 'icon',
    onPress: () => setOpenSheet('menu'),
  };
  const mainAction = isActive ? scanAction : reportAction;

  const phoneHeader = {
    subtitle: dates,
    actions: [menuAction],
    counts: [
      {
        value: onLoanCount,
        label: isActive ? t('common.itemState.on_loan') : t('report.counts.outstanding'),
        isHighlighted: true,
      },
      { value: availableCount, label: t('common.itemState.available') },
      { value: attendeeCount, label: t('event.tabs.People') },
    ],
  };
  const desktopHeader = {
    exit: 'none',
    subtitle: joinDetails(
      dates,
      t(`events.onLoanCount.${status}`, { total: onLoanCount }),
      t('event.availableCount', { total: availableCount }),
      isLargeDesktop && t('common.personCount', { count: attendeeCount }),
    ),
    badge: <SyncBadge />,
    banner: banners,
    actions: [
      ...(isActive ? [reportAction] : []),
      printAction,
      { ...mainAction, desktopVariant: 'gold' },
      menuAction,
    ],
  } as const;

  return (
    <Screen title={name} contentWidth="wide" {...(isDesktop ? desktopHeader : phoneHeader)}>
      <EventTabs view={view} banner={isDesktop ? null : banners} />
      {!isDesktop && <FloatingButton {...mainAction} />}
      {openSheet && <EventMenu view={view} openSheet={openSheet} onChangeSheet={setOpenSheet} />}
      <KeyboardScanHandler view={view} />
    </Screen>
  );
}
