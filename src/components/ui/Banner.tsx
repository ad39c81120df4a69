import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import type { Tone } from '@/styles/tokens/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  /** Shown in bold before the message. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen under the header, instead of being a rounded box among content. */
  isFullWidth?: boolean;
}

/** An inline notice. The `danger` tone is an alert, which screen readers announce. */
export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isDesktop } = useLayout();
  // A full-width banner does not scroll away, so its text grows like the header's.
  const textProps = {
    color: tone,
    maxFontSizeMultiplier: isFullWidth ? MAX_HEADER_FONT_SCALE : undefined,
  };
  const isAlert = tone === 'danger';
  const fullText = title ? `${title} ${message}` : message;
  useAnnouncement(isAlert ? fullText : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.banner,
        isFullWidth && (isDesktop ? styles.desktopFullWidth : styles.fullWidth),
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detail" {...textProps} style={styles.message}>
        {title ? <Text variant="label" {...textProps}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" {...textProps} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  fullWidth: { paddingHorizontal: SPACING.lg, borderRadius: 0 },
  desktopFullWidth: { marginHorizontal: SPACING.xxl, marginTop: SPACING.md },
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
  action: {
    justifyContent: 'center',
    minWidth: CONTROL_HEIGHT.small,
    maxWidth: '40%',
    minHeight: CONTROL_HEIGHT.small,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
