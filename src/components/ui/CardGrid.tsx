import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { VirtualList } from './VirtualList';

const CELL_INSET = SPACING.md / 2;

/** A `VirtualList` with gaps between its columns. Its rows and header each go in a `CardGridCell`. */
export function CardGrid<Row>(listProps: ComponentProps<typeof VirtualList<Row>>): ReactElement {
  const { gutter, isDesktop } = useLayout();
  return (
    <VirtualList
      hasFloatingButton={!isDesktop}
      contentContainerStyle={{ paddingHorizontal: gutter - CELL_INSET }}
      {...listProps}
    />
  );
}

export function CardGridCell({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_INSET, paddingBottom: SPACING.md },
});
