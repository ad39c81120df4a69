import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SCANNER_MODES, type ScannerMode } from '@/domain/scanning/scanResolution';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

const LABEL_COLORS = { camera: 'onCamera', page: 'primary' } as const;

interface ModeSwitchProps {
  selectedMode: ScannerMode;
  onSelect: (mode: ScannerMode) => void;
  background: keyof typeof LABEL_COLORS;
}

export const ModeSwitch = memo(function ModeSwitch({
  selectedMode,
  onSelect,
  background,
}: ModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      role="radiogroup"
      aria-label={t('scanner.modeLabel')}
      style={[styles.track, styles[background]]}
    >
      {SCANNER_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={styles.target}
        >
          <View style={[styles.pill, mode === selectedMode && styles.selectedPill]}>
            <Text
              variant="label"
              color={mode === selectedMode ? 'onGold' : LABEL_COLORS[background]}
              align="center"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t(`scanner.modes.${mode}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
    camera: { backgroundColor: colors.cameraControl },
    page: { backgroundColor: colors.primaryTint },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: CONTROL_HEIGHT.large,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
    },
    pill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.pill,
    },
    selectedPill: { backgroundColor: colors.gold },
  });
