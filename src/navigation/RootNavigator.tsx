import type { ReactElement } from 'react';

import { EntitlementProvider } from '@/contexts/EntitlementContext';
import { useSession } from '@/contexts/SessionContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { useStartsOnPaywall } from '@/hooks/useStartsOnPaywall';

import { DesktopShell } from './DesktopShell';
import { signedInLinking, signedOutLinking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const PAYWALL_STATE = { index: 1, routes: [{ name: 'Events' }, { name: 'Paywall' }] };

export function RootNavigator(): ReactElement {
  const { session } = useSession();
  if (!session) {
    return (
      <NavigationRoot linking={signedOutLinking}>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SyncProvider key={session.user.id}>
      <EntitlementProvider>
        <SignedInRoot />
      </EntitlementProvider>
    </SyncProvider>
  );
}

function SignedInRoot(): ReactElement {
  const startsOnPaywall = useStartsOnPaywall();
  return (
    <NavigationRoot
      linking={signedInLinking}
      initialState={startsOnPaywall ? PAYWALL_STATE : undefined}
    >
      <DesktopShell>
        <SignedInNavigator />
      </DesktopShell>
    </NavigationRoot>
  );
}
