import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventBanners } from '@/components/events/EventBanners';
import { NoItemsScreen } from '@/components/items/NoItemsScreen';
import { CameraNotice } from '@/components/scanner/CameraNotice';
import { ScanSheets } from '@/components/scanner/ScanSheets';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { HeaderAction } from '@/components/ui/Header/types';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';
import { type GearCheckProgress, groupGearCheckItems } from '@/domain/gearCheck';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { type GearCheckActions, useGearCheckProgress } from '@/hooks/useGearCheckProgress';
import { useLayout } from '@/hooks/useLayout';
import { useLoanActions } from '@/hooks/useLoanActions';
import { useScanSession } from '@/hooks/useScanSession';
import { playHaptic } from '@/platform/feedback';
import { SPACING } from '@/styles/tokens/layout';
import { isHandlingSecondTap } from '@/utils/doubleTap';

import { GearCheckLayout } from './GearCheckLayout';
import { GearCheckList } from './GearCheckList';
import type { GearCheckRowHandlers } from './GearCheckRow';
import { GearCheckSummary } from './GearCheckSummary';

const COUNTED_GROUPS = ['present', 'loaned', 'unseen'] as const;

interface LoadedGearCheckProps {
  view: EventView;
  progress: GearCheckProgress;
  actions: GearCheckActions;
}

export function GearCheck({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { progress, ...actions } = useGearCheckProgress(view);
  if (view.items.every((item) => item.state === 'retired')) {
    return <NoItemsScreen event={view.event} textKey="gearCheck" icon="cube-outline" />;
  }
  if (progress) return <LoadedGearCheck view={view} progress={progress} actions={actions} />;
  return (
    <Screen title={t('gearCheck.title')} subtitle={view.event.name}>
      <ResourceFallback resource={{ status: 'loading' }} />
    </Screen>
  );
}

function useRowHandlers(
  view: EventView,
  { markSeen, markUnseen }: GearCheckActions,
): GearCheckRowHandlers {
  const { checkInItems } = useLoanActions(view);
  return useMemo(
    () => ({
      onSeenChange(itemId, isSeen) {
        // A toggled row moves to another group, so a second tap would toggle the next item.
        if (isHandlingSecondTap()) return;
        if (!isSeen) return markUnseen(itemId);
        markSeen(itemId);
        playHaptic('success');
      },
      async onCheckIn(item) {
        if (await checkInItems([item])) markSeen(item.id);
      },
    }),
    [checkInItems, markSeen, markUnseen],
  );
}

function LoadedGearCheck({ view, progress, actions }: LoadedGearCheckProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const camera = useCameraAccess();
  const rowHandlers = useRowHandlers(view, actions);
  const groups = useMemo(() => groupGearCheckItems(progress, view), [progress, view]);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const session = useScanSession(view, {
    mode: 'gear_check',
    isPaused: isConfirmingRestart,
    onItemSeen: actions.markSeen,
  });

  function finishCheck(): void {
    if (isHandlingSecondTap()) return;
    actions.restartCheck();
    navigation.goBack();
  }

  function confirmRestart(): void {
    actions.restartCheck();
    setIsConfirmingRestart(false);
  }

  const restartAction: HeaderAction = {
    icon: 'refresh',
    label: t('gearCheck.restart.action'),
    onPress: () => setIsConfirmingRestart(true),
  };
  const listHeader = (
    <View style={styles.listHeader}>
      {!isDesktop && groups.unseen.length > 0 && (
        <CameraNotice camera={camera} onTypeCode={session.openCodeEntry} />
      )}
      <GearCheckSummary groups={groups} startedAt={progress.startedAt} onFinish={finishCheck} />
    </View>
  );

  return (
    <Screen
      title={t('gearCheck.title')}
      subtitle={view.event.name}
      contentWidth={isDesktop ? 'wide' : 'regular'}
      actions={progress.startedAt ? [restartAction] : []}
      counts={COUNTED_GROUPS.map((group) => ({
        label: t(`gearCheck.groups.${group}`),
        value: groups[group].length,
        isHighlighted: group === 'unseen' && groups.unseen.length > 0,
      }))}
      banner={<EventBanners view={view} />}
    >
      <GearCheckLayout
        camera={camera}
        session={session}
        hasItemsToScan={groups.unseen.length + groups.loaned.length > 0}
      >
        <GearCheckList
          // Remounting scrolls to the top, where the completed check is shown.
          key={groups.unseen.length === 0 ? 'complete' : 'incomplete'}
          view={view}
          progress={progress}
          groups={groups}
          header={listHeader}
          {...rowHandlers}
        />
      </GearCheckLayout>
      <ScanSheets view={view} session={session} />
      {isConfirmingRestart && (
        <ConfirmSheet
          title={t('gearCheck.restart.title')}
          message={t('gearCheck.restart.message')}
          confirmLabel={t('gearCheck.restart.action')}
          buttonSize="large"
          onConfirm={confirmRestart}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.lg },
});
