import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useEntitlement } from '@/contexts/EntitlementContext';
import { canLend } from '@/domain/entitlement';

/**
 * Returns the check that every loan action passes. It reads only the cached entitlement, so it
 * never waits; when that has lapsed, it opens the Paywall and returns false.
 */
export function useLoanGate(): () => boolean {
  const navigation = useNavigation();
  const { entitlement } = useEntitlement();
  return useCallback(() => {
    const isAllowed = canLend(entitlement, Date.now());
    if (!isAllowed) navigation.navigate('Paywall');
    return isAllowed;
  }, [entitlement, navigation]);
}
