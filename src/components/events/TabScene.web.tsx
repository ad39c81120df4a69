import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PausedWhileHidden } from '@/components/ui/PausedWhileHidden';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** The navigator only stacks an inactive tab behind the active one, where Tab would still reach it. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.scene, !useIsScreenVisible() && styles.hidden]}>
      <PausedWhileHidden>{children}</PausedWhileHidden>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
