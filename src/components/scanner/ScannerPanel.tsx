import { memo, type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventBanners } from '@/components/events/EventBanners';
import { ToastOffset } from '@/components/ui/Toast/ToastOffset';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

import { getLoanedListProps } from './loanedList';
import { ModeSummary } from './ModeSummary';
import type { ScannerLayoutProps } from './types';

/** The panel under a full-screen viewfinder. */
export const ScannerPanel = memo(function ScannerPanel({
  view,
  modeState,
}: Pick<ScannerLayoutProps, 'view' | 'modeState'>): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const listProps = modeState.mode === 'standard' ? null : getLoanedListProps(view, modeState);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: insets.bottom }]}
    >
      <ToastOffset offset={Math.max(0, height - insets.bottom) + SPACING.md} />
      <EventBanners view={view} />
      <View style={styles.summary}>
        <ModeSummary view={view} modeState={modeState} />
      </View>
      {listProps?.data.length ? (
        <FlatList
          initialNumToRender={4}
          windowSize={3}
          tabIndex={0}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          {...listProps}
        />
      ) : null}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      overflow: 'hidden',
      marginTop: -RADIUS.sheet,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    summary: { padding: SPACING.lg },
    list: { flexGrow: 0, flexShrink: 1, maxHeight: 200 },
    listContent: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  });
