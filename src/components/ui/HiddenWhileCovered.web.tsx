import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Takes a covered screen or tab out of the Tab key's reach, and keeps its layout. */
export function HiddenWhileCovered({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsScreenVisible() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // `contentVisibility` spares the browser from restyling every hidden row.
  hidden: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
});
