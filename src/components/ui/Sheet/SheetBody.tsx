import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useToastPlacement } from '@/contexts/ToastPlacementContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

import { Text } from '../Text';
import type { SheetProps } from './types';

export const SHEET_MAX_WIDTH = 520;

const MAX_SHORT_LIST_ROW_COUNT = 16;
const LONG_LIST_INITIAL_ROW_COUNT = 8;

interface SheetBodyProps<Row> extends Omit<SheetProps<Row>, 'onClose'> {
  closeButton?: ReactNode;
  headingRef?: Ref<View>;
}

/** The layout shared by the phone's bottom sheet and the web app's dialog. */
export function SheetBody<Row>({
  title,
  header,
  toolbar,
  children,
  list,
  footer,
  closeButton,
  headingRef,
}: SheetBodyProps<Row>): ReactElement {
  const listRef = useFocusedInputScroll<FlatList<Row>>();
  // A toast at the bottom would cover the footer, and a tap meant for the footer would press Undo.
  useToastPlacement('top', SPACING.lg);

  // A sheet that grew with its later rows would move the first ones just before a tap. So a short
  // list renders whole, and a long one reserves its height.
  const rowCount = list?.rows.length ?? 0;
  const isLongList = rowCount > MAX_SHORT_LIST_ROW_COUNT;

  return (
    <View style={styles.body}>
      <View style={styles.header}>
        <View ref={headingRef} accessible style={styles.heading}>
          {header ?? (
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
          )}
        </View>
        {closeButton}
      </View>
      {toolbar ? <View style={styles.section}>{toolbar}</View> : null}
      {children || list ? (
        <FlatList
          ref={listRef}
          tabIndex={list?.isReadOnly ? 0 : undefined}
          data={list?.rows}
          keyExtractor={list?.getKey}
          renderItem={({ item, index }) => list?.renderRow(item, index) ?? null}
          ListHeaderComponent={children ? <View style={styles.children}>{children}</View> : null}
          ListHeaderComponentStyle={rowCount > 0 && styles.childrenAboveRows}
          initialNumToRender={isLongList ? LONG_LIST_INITIAL_ROW_COUNT : MAX_SHORT_LIST_ROW_COUNT}
          windowSize={3}
          // On Android, a clipped input loses the focus.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroller}
          contentContainerStyle={[
            styles.scrollerContent,
            isLongList && { minHeight: rowCount * CONTROL_HEIGHT.regular },
          ]}
        />
      ) : null}
      {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  heading: { flex: 1 },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { marginTop: SPACING.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  scrollerContent: { paddingHorizontal: SPACING.lg },
  children: { gap: SPACING.md },
  childrenAboveRows: { marginBottom: SPACING.md },
});
