import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Takes a covered screen or tab out of the Tab key's reach, and keeps its layout. */
export function HiddenWhileCovered({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsScreenVisible() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
