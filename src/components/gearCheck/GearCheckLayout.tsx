import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraButton } from '@/components/scanner/CameraButton';
import { CameraSplitView } from '@/components/scanner/CameraSplitView';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ToastOffset } from '@/components/ui/Toast/ToastOffset';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import { useLayout } from '@/hooks/useLayout';
import type { ScanSession } from '@/hooks/useScanSession';
import { SPACING } from '@/styles/tokens/layout';

interface GearCheckLayoutProps {
  camera: CameraAccess;
  session: ScanSession;
  /** On a phone, the camera is shown only while this is true. */
  hasItemsToScan: boolean;
  children: ReactNode;
}

/** Places the camera beside the list on a desktop, and above it, where it can be hidden, elsewhere. */
export function GearCheckLayout({
  camera,
  session,
  hasItemsToScan,
  children,
}: GearCheckLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const [isCameraHidden, setIsCameraHidden] = useState(false);
  const canScan = hasItemsToScan && !camera.problem;

  if (isDesktop) {
    return (
      <CameraSplitView camera={camera} session={session}>
        {children}
      </CameraSplitView>
    );
  }

  const hideButton = (
    <CameraButton
      icon="chevron-up"
      label={t('gearCheck.hideCamera')}
      onPress={() => setIsCameraHidden(true)}
    />
  );
  return (
    <>
      {canScan && !isCameraHidden && (
        <Viewfinder
          camera={camera}
          session={session}
          extraButton={hideButton}
          style={styles.viewfinder}
        />
      )}
      {children}
      {canScan && isCameraHidden ? (
        <FloatingButton
          icon="scan-outline"
          label={t('gearCheck.showCamera')}
          onPress={() => setIsCameraHidden(false)}
        />
      ) : (
        <ToastOffset offset={SPACING.md} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: '28%', minHeight: 144 },
});
