import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/hooks/usePageTitle';
import { TOAST_CLEARANCE } from '@/styles/tokens/layout';

import { ScannerHeader } from './ScannerHeader';
import { ScannerPanel } from './ScannerPanel';
import type { ScannerLayoutProps } from './types';
import { Viewfinder } from './Viewfinder';

const MIN_VIEWFINDER_HEIGHT = 372;

/** The scanner on a phone or tablet with a working camera. */
export function FullScreenScanner({
  view,
  modeState,
  ...viewfinderProps
}: ScannerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  usePageTitle(t('scanner.title'));

  return (
    <View style={styles.screen}>
      <Viewfinder
        {...viewfinderProps}
        header={
          <ScannerHeader
            eventName={view.event.name}
            mode={modeState.mode}
            onModeSelect={modeState.selectMode}
          />
        }
        style={[styles.viewfinder, { minHeight: insets.top + MIN_VIEWFINDER_HEIGHT }]}
      />
      <ScannerPanel view={view} modeState={modeState} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The padding keeps the frame and its buttons above a toast, which sits on top of the panel.
  viewfinder: { flex: 1, paddingBottom: TOAST_CLEARANCE },
});
