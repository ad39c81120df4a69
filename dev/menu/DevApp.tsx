import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/dependencies';

import type { FaultInjector } from '../faultInjector';
import { DevMenu } from './DevMenu';

const OPENING_TOUCH_COUNT = 3;

interface DevAppProps {
  dependencies: AppDependencies;
  faultInjector: FaultInjector;
}

/** The app with a hidden menu, which a three-finger tap or Ctrl+Alt+K opens. */
export function DevApp({ dependencies, faultInjector }: DevAppProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mountCount, setMountCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function handleKeyDown({ ctrlKey, altKey, code }: KeyboardEvent): void {
      if (ctrlKey && altKey && code === 'KeyK') setIsMenuOpen((isOpen) => !isOpen);
    }
    // Captured, because a focused text input stops the event from bubbling.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);

  return (
    <View
      style={styles.root}
      onTouchStart={({ nativeEvent }) => {
        if (nativeEvent.touches.length === OPENING_TOUCH_COUNT) setIsMenuOpen(true);
      }}
    >
      <App key={mountCount} dependencies={dependencies} />
      {isMenuOpen && (
        <DevMenu
          dependencies={dependencies}
          faultInjector={faultInjector}
          onRestartApp={() => setMountCount((count) => count + 1)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
