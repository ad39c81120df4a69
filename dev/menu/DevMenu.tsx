import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent } from '@/components/ui/RowContent';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import type { AppDependencies } from '@/platform/dependencies';
import { lightColors } from '@/styles/tokens/colors';
import { SPACING } from '@/styles/tokens/layout';

import type { FaultInjector } from '../faultInjector';
import { AccountControls } from './AccountControls';
import { FaultControls } from './FaultControls';

interface DevMenuProps {
  dependencies: AppDependencies;
  faultInjector: FaultInjector;
  onRestartApp: () => void;
  onClose: () => void;
}

/** Renders outside `App`, so it brings the providers that it needs. */
export function DevMenu({
  dependencies,
  faultInjector,
  onRestartApp,
  onClose,
}: DevMenuProps): ReactElement {
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.card}>
        <RowContent
          title="Dev menu"
          trailing={<IconButton icon="close" label="Close dev menu" onPress={onClose} />}
        />
        <DependenciesContext value={dependencies}>
          <SessionProvider>
            <AccountControls onChange={onRestartApp} />
          </SessionProvider>
        </DependenciesContext>
        <FaultControls faultInjector={faultInjector} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: lightColors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: 480 },
});
