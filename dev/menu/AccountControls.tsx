import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { logIn } from '@/services/authService';

import {
  BILLING_OVERRIDE_STATES,
  type BillingOverride,
  readBillingOverride,
  writeBillingOverride,
} from '../devBilling';
import { OptionChips } from './OptionChips';

/** Seeded by the server's development entry point. */
const DEMO_CREDENTIALS = { email: 'demo@kitroll.example', password: 'kitroll-demo' };

interface AccountControlsProps {
  /** Called after a change to stored state, which the app reads when it mounts. */
  onChange: () => void;
}

export function AccountControls({ onChange }: AccountControlsProps): ReactElement {
  const { session } = useSession();
  return session ? <BillingChips onChange={onChange} /> : <DemoLogin onChange={onChange} />;
}

function DemoLogin({ onChange }: AccountControlsProps): ReactElement {
  const { api, startSession } = useSession();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await startSession(await logIn(api, DEMO_CREDENTIALS));
    onChange();
  });
  return (
    <>
      <Button label="Sign in to the demo account" isLoading={isRunning} onPress={runAction} />
      <ErrorBanner message={errorMessage} />
    </>
  );
}

function BillingChips({ onChange }: AccountControlsProps): ReactElement {
  const dependencies = useDependencies();
  const [state, setState] = useState<BillingOverride['state']>('from_account');

  useEffect(() => {
    void readBillingOverride(dependencies).then((override) => setState(override.state));
  }, [dependencies]);

  async function changeState(nextState: BillingOverride['state']): Promise<void> {
    await writeBillingOverride(dependencies, { state: nextState });
    setState(nextState);
    onChange();
  }

  return (
    <OptionChips
      label="Billing"
      values={BILLING_OVERRIDE_STATES}
      value={state}
      onChange={changeState}
    />
  );
}
