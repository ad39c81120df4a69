import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CountTiles } from './CountTiles';
import type { HeaderProps } from './types';

export function PhoneHeader({
  title,
  subtitle,
  leadingAction,
  actions,
  counts,
}: HeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <View style={styles.bar}>
        <View style={styles.buttons}>
          {leadingAction && <IconButton variant="header" {...leadingAction} />}
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="headerText"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="headerSubtitle"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.text}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.buttons}>
          {actions?.map((action) => (
            <IconButton key={action.label} variant="header" {...action} />
          ))}
        </View>
      </View>
      {counts && <CountTiles counts={counts} background="header" />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.md,
      borderBottomWidth: 2,
      borderBottomColor: colors.gold,
      backgroundColor: colors.header,
    },
    bar: { flexDirection: 'row', alignItems: 'center' },
    buttons: {
      flexDirection: 'row',
      gap: SPACING.sm,
      minWidth: CONTROL_HEIGHT.small,
      minHeight: CONTROL_HEIGHT.small,
    },
    titles: { flex: 1 },
    // A browser appends the ellipsis after centring the line, and clips it at the padding edge.
    text: { paddingHorizontal: SPACING.sm },
  });
