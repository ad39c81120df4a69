import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';

import { HoldingsPanel } from './HoldingsPanel';

interface HoldingsLayoutProps {
  view: EventView;
  children: ReactNode;
}

/** Places the "Who has what" panel beside a tab's content when the window is wide enough. */
export function HoldingsLayout({ view, children }: HoldingsLayoutProps): ReactElement {
  const { isLargeDesktop } = useLayout();
  return (
    <View style={styles.columns}>
      <View style={styles.content}>{children}</View>
      {isLargeDesktop && (
        <View style={styles.panel}>
          <HoldingsPanel view={view} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH.wide,
  },
  content: { flex: 1 },
  // The negative margin narrows the content's gutter to the gap between the two columns.
  panel: { width: '29%', maxWidth: 380, marginLeft: -SPACING.sm },
});
