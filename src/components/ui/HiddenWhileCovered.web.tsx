import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Takes a covered screen or tab out of the Tab key's reach, and keeps its layout. */
export function HiddenWhileCovered({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsScreenVisible() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Not `contentVisibility`, under which each measurement of a hidden row forces a layout.
  hidden: { visibility: 'hidden' } as ViewStyle,
});
