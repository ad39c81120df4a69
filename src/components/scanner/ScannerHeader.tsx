import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { ScannerMode } from '@/domain/scanning/scanResolution';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { CameraButton } from './CameraButton';
import { ModeSwitch } from './ModeSwitch';

interface ScannerHeaderProps {
  eventName: string;
  mode: ScannerMode;
  onModeSelect: (mode: ScannerMode) => void;
}

/** The controls at the top of a full-screen viewfinder. */
export const ScannerHeader = memo(function ScannerHeader({
  eventName,
  mode,
  onModeSelect,
}: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.cameraControl, 'transparent']}
      style={{ paddingTop: insets.top }}
    >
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
            {eventName}
          </Text>
        </View>
        <ModeSwitch selectedMode={mode} onSelect={onModeSelect} background="camera" />
      </View>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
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
