import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventBanners } from '@/components/events/EventBanners';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { CameraNotice } from './CameraNotice';
import { CameraSplitView } from './CameraSplitView';
import { CodeEntryForm } from './CodeEntryForm';
import { getLoanedListProps } from './loanedList';
import { ModeSummary } from './ModeSummary';
import { ModeSwitch } from './ModeSwitch';
import type { ScannerLayoutProps } from './types';

/** The scanner as an ordinary page: on a desktop, and on a phone without a working camera. */
export function PageScanner({
  view,
  camera,
  session,
  modeState,
}: ScannerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const listProps = getLoanedListProps(view, modeState);

  const listHeader = (
    <View style={styles.header}>
      {!isDesktop && (
        <>
          <CameraNotice camera={camera} />
          <Card>
            <CodeEntryForm onSubmit={session.submitLabelCode} />
          </Card>
        </>
      )}
      <ModeSwitch selectedMode={modeState.mode} onSelect={modeState.selectMode} background="page" />
      <Card>
        <ModeSummary view={view} modeState={modeState} />
      </Card>
      {listProps.data.length > 0 && <SectionHeader title={t('common.itemState.on_loan')} isFirst />}
    </View>
  );
  const list = <VirtualList ListHeaderComponent={listHeader} {...listProps} />;

  return (
    <Screen
      title={t('scanner.title')}
      subtitle={view.event.name}
      badge={<SyncBadge />}
      exit="close"
      contentWidth={isDesktop ? 'wide' : 'form'}
      banner={<EventBanners view={view} />}
    >
      {isDesktop ? (
        <CameraSplitView camera={camera} session={session}>
          {list}
        </CameraSplitView>
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
});
