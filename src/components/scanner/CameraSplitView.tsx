import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ToastOffset } from '@/components/ui/Toast/ToastOffset';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import type { ScanSession } from '@/hooks/useScanSession';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';

import { CameraNotice } from './CameraNotice';
import { CodeEntryForm } from './CodeEntryForm';
import { Viewfinder } from './Viewfinder';

interface CameraSplitViewProps {
  camera: CameraAccess;
  session: ScanSession;
  /** The panel's `VirtualList`. */
  children: ReactNode;
}

/** The desktop body of a scanning screen: the webcam and code entry beside a panel. */
export function CameraSplitView({ camera, session, children }: CameraSplitViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.inputColumn} contentContainerStyle={styles.inputContent}>
        <CameraNotice camera={camera} />
        <Card>
          <CodeEntryForm
            hint={t('scanner.codeEntry.desktopHint')}
            onSubmit={session.submitLabelCode}
          />
        </Card>
        {/* Last, so that a toast covers the preview and not the code field. */}
        {!camera.problem && (
          <Viewfinder camera={camera} session={session} style={styles.viewfinder} />
        )}
      </ScrollView>
      <View style={styles.panel}>{children}</View>
      <ToastOffset offset={SPACING.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: CONTENT_WIDTH.wide,
    alignSelf: 'center',
  },
  inputColumn: { flexGrow: 5, flexBasis: 0 },
  inputContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    paddingLeft: SPACING.xxl,
  },
  viewfinder: { flex: 1, minHeight: 240, maxHeight: 640, paddingVertical: SPACING.xl },
  panel: { flex: 4, minWidth: 400 },
});
