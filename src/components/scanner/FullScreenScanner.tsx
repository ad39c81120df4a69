import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { usePageTitle } from '@/hooks/usePageTitle';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { CameraButton } from './CameraButton';
import { ModeSwitch } from './ModeSwitch';
import { ScannerPanel } from './ScannerPanel';
import type { ScannerLayoutProps } from './types';
import { Viewfinder } from './Viewfinder';

/** Keeps the frame and its buttons above a toast, which sits on top of the panel. */
const TOAST_CLEARANCE = 88;
const MIN_VIEWFINDER_HEIGHT = 372;

/** The scanner on a phone or tablet with a working camera. */
export function FullScreenScanner({
  view,
  camera,
  session,
  modeState,
}: ScannerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  usePageTitle(t('scanner.title'));

  const header = (
    <View style={styles.header}>
      <View style={styles.bar}>
        <CameraButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="title"
          color="onCamera"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {view.event.name}
        </Text>
      </View>
      <ModeSwitch
        selectedMode={modeState.mode}
        onSelect={modeState.selectMode}
        background="camera"
      />
    </View>
  );

  return (
    <View style={styles.screen}>
      <Viewfinder
        camera={camera}
        session={session}
        header={
          <LinearGradient
            colors={[colors.cameraControl, 'transparent']}
            style={{ paddingTop: insets.top }}
          >
            {header}
          </LinearGradient>
        }
        style={[styles.viewfinder, { minHeight: insets.top + MIN_VIEWFINDER_HEIGHT }]}
      />
      <ScannerPanel view={view} modeState={modeState} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  viewfinder: { flex: 1, paddingBottom: TOAST_CLEARANCE },
  header: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.form,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, minWidth: 0 },
});
