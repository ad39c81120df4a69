import { useState } from 'react';

import { useEntitlement } from '@/contexts/EntitlementContext';
import { useSession } from '@/contexts/SessionContext';
import { canLend } from '@/domain/entitlement';

/** True when the user has just signed in without an entitlement. A later launch opens Events. */
export function useStartsOnPaywall(): boolean {
  const { isNewSignIn } = useSession();
  const { entitlement } = useEntitlement();
  const [startsOnPaywall] = useState(() => isNewSignIn && !canLend(entitlement, Date.now()));
  return startsOnPaywall;
}
