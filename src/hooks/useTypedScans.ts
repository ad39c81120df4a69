import { useEffect, useEffectEvent } from 'react';

import { createRepeatScanFilter } from '@/domain/scanning/repeatScanFilter';
import { subscribeToTypedScans } from '@/platform/keyboardScanner/keyboardScanner';
import type { TypedScan } from '@/platform/keyboardScanner/types';

/** Calls `onScan` for each payload that a USB or Bluetooth scanner types, except for repeats. */
export function useTypedScans(isEnabled: boolean, onScan: (scan: TypedScan) => void): void {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const repeatFilter = createRepeatScanFilter();
    return subscribeToTypedScans((scan) => {
      if (repeatFilter.acceptScan(scan.payload)) handleScan(scan);
    });
  }, [isEnabled]);
}
