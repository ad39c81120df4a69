import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHiddenContext } from '@/contexts/SheetHiddenContext';
import { useToastPlacement } from '@/contexts/ToastPlacementContext';
import { SPACING } from '@/styles/tokens/layout';

import { Text } from '../Text';
import { SheetScroller } from './SheetScroller';
import type { SheetProps } from './types';

export const SHEET_MAX_WIDTH = 520;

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
  const isHidden = useContext(SheetHiddenContext);
  return (
    <View style={styles.body}>
      {!isHidden && <TopToastPlacement />}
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
      {children || list ? <SheetScroller list={list}>{children}</SheetScroller> : null}
      {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

/** A toast at the bottom would cover the footer, and a tap meant for the footer would press Undo. */
function TopToastPlacement(): null {
  useToastPlacement('top', SPACING.lg);
  return null;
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
});
