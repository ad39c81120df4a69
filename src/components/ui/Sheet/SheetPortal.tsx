import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHiddenContext, SheetHiddenProvider } from '@/contexts/SheetHiddenContext';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        {/* Not collapsable, so that a change of `aria-hidden` does not reparent the screens. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

export function SheetPortal({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const setSheetCount = useContext(SetSheetCountContext);
  const isHidden = useContext(SheetHiddenContext);

  useEffect(() => {
    if (isHidden) return undefined;
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isHidden, setSheetCount]);

  // The portal passes on no context. It also adds no key, without which a sheet would inherit the
  // closed position of the one it replaces.
  return (
    <Portal>
      <SheetHiddenProvider key={sheetId} isHidden={isHidden}>
        {children}
      </SheetHiddenProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
