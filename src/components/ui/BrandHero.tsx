import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { COMPACT_WINDOW_HEIGHT, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { BrandMark } from './BrandMark';
import { Text } from './Text';

interface BrandHeroProps {
  title: string;
  subtitle: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The mark and a headline on the navy gradient, for screens that have no header. */
export function BrandHero({ title, subtitle, style, children }: BrandHeroProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={style}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <BrandMark size={isCompact ? 44 : 64} />
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'display'}
          color="headerText"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Text
          variant={isCompact ? 'detail' : 'body'}
          color="headerSubtitle"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compactContent: { paddingVertical: SPACING.lg },
  title: { marginTop: SPACING.sm },
});
