import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { IconTile } from '@/components/ui/IconTile';
import { TONE_ICONS } from '@/components/ui/toneIcons';
import { useTheme } from '@/contexts/ThemeContext';
import type { ScanFlash } from '@/hooks/useScanFeedback';
import type { FeedbackTone } from '@/platform/feedback';

const FLASH_DURATION_MS = 700;
const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22' +
  'M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

/** The aiming frame. After a scan it shows the result's colour and icon for a moment. */
export const ScanFrame = memo(function ScanFrame({
  flash,
}: {
  flash: ScanFlash | null;
}): ReactElement {
  const [expiredFlash, setExpiredFlash] = useState(flash);

  useEffect(() => {
    if (!flash) return undefined;
    const timer = setTimeout(() => setExpiredFlash(flash), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  // The flash stays mounted, so that showing it needs no layout.
  return (
    <View aria-hidden style={styles.frame}>
      <FrameDrawing />
      <View style={[styles.flash, flash === expiredFlash && styles.transparent]}>
        <FrameDrawing tone={flash?.tone ?? 'success'} />
      </View>
    </View>
  );
});

const FrameDrawing = memo(function FrameDrawing({ tone }: { tone?: FeedbackTone }): ReactElement {
  const { colors } = useTheme();
  const color = tone ? colors[`${tone}OnCamera`] : colors.gold;
  return (
    <>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {tone && <Rect x={2} y={2} width={96} height={96} rx={10} fill={color} opacity={0.25} />}
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={color}
          strokeWidth={tone ? 3.5 : 2}
          strokeLinecap="round"
        />
      </Svg>
      {tone && <IconTile icon={TONE_ICONS[tone]} tone={tone} size={72} isRound />}
    </>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, maxWidth: 320 },
  flash: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  transparent: { opacity: 0 },
});
