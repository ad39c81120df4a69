import { type ReactElement, type ReactNode, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { CameraAccess } from '@/hooks/useCameraAccess';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayout } from '@/hooks/useLayout';
import type { ScanSession } from '@/hooks/useScanSession';
import { useStyles } from '@/hooks/useStyles';
import { QrCamera } from '@/platform/camera/QrCamera';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

import { CameraButton } from './CameraButton';
import { ScanFrame } from './ScanFrame';

interface ViewfinderProps {
  camera: CameraAccess;
  session: ScanSession;
  /** Controls above the frame. */
  header?: ReactNode;
  /** A `CameraButton` above the code entry button. */
  extraButton?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The camera preview and frame. A desktop has code entry beside it, and a webcam has no torch. */
export function Viewfinder({
  camera,
  session,
  header,
  extraButton,
  style,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isWide, isDesktop, isComputer } = useLayout();
  const isVisible = useIsScreenVisible();
  const [isTorchOn, toggleTorch] = useReducer((isOn) => !isOn, false);
  const [isZoomed, toggleZoom] = useReducer((isOn) => !isOn, false);

  return (
    <View style={[styles.viewfinder, isDesktop && styles.rounded, style]}>
      {camera.isGranted && isVisible && (
        <QrCamera
          isTorchOn={isTorchOn}
          isZoomed={isZoomed}
          onPayload={session.handleCameraPayload}
          onError={camera.reportFailure}
        />
      )}
      {header}
      <View style={[styles.row, !isWide && styles.phoneRow]}>
        {!isDesktop && (
          <View style={styles.buttons}>
            {extraButton}
            <CameraButton
              icon="keypad-outline"
              label={t('scanner.codeEntry.title')}
              onPress={session.openCodeEntry}
            />
          </View>
        )}
        <ScanFrame flash={session.flash} />
        {!isComputer && (
          <View style={styles.buttons}>
            <CameraButton
              icon="flashlight-outline"
              label={t('scanner.torch')}
              isOn={isTorchOn}
              onPress={toggleTorch}
            />
            <CameraButton
              text={t('scanner.zoomFactor')}
              label={t('scanner.zoom')}
              isOn={isZoomed}
              onPress={toggleZoom}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewfinder: { overflow: 'hidden', backgroundColor: colors.camera },
    rounded: { borderRadius: RADIUS.sheet },
    row: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
    },
    // Keeps the frame above a sheet, and still when the panel changes height.
    phoneRow: { maxHeight: 320 },
    buttons: { justifyContent: 'center', gap: SPACING.sm },
  });
