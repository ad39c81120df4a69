import { type ReactElement, useState } from 'react';

import { EntitlementProvider } from '@/contexts/EntitlementContext';
import { useSession } from '@/contexts/SessionContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { useStartsOnPaywall } from '@/hooks/useStartsOnPaywall';

import { DesktopShell } from './DesktopShell';
import { buildInitialState, signedInLinking, signedOutLinking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useLinkedPath } from './useLinkedPath';

export function RootNavigator(): ReactElement {
  const { session } = useSession();
  const linkedPath = useLinkedPath(session !== null);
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
        <SignedInRoot linkedPath={linkedPath} />
      </EntitlementProvider>
    </SyncProvider>
  );
}

function SignedInRoot({ linkedPath }: { linkedPath: string | null }): ReactElement {
  const startsOnPaywall = useStartsOnPaywall();
  const [initialState] = useState(() => buildInitialState(linkedPath, startsOnPaywall));
  return (
    <NavigationRoot linking={signedInLinking} initialState={initialState}>
      <DesktopShell>
        <SignedInNavigator />
      </DesktopShell>
    </NavigationRoot>
  );
}
