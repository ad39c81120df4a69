import { NavigationContainerRefContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sidebar } from '@/components/sidebar/Sidebar';
import { useLayout } from '@/hooks/useLayout';

import { getEventId } from './linking';

/** Places the event sidebar beside the screens when the window is wide enough. */
export function DesktopShell({ children }: PropsWithChildren): ReactElement {
  const { isDesktop } = useLayout();
  const container = useContext(NavigationContainerRefContext);
  const [currentEventId, setCurrentEventId] = useState<string>();

  useEffect(
    () =>
      container?.addListener('state', () =>
        setCurrentEventId(getEventId(container.getRootState()?.routes.at(-1))),
      ),
    [container],
  );

  return (
    <View style={styles.shell}>
      {isDesktop && <Sidebar currentEventId={currentEventId} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
