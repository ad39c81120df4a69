import { type ReactElement, useEffect, useState } from 'react';

import { API_FAULTS, type ApiFault, type FaultInjector } from '../faultInjector';
import { OptionChips } from './OptionChips';

/** The last one exceeds the API client's timeout. */
const DELAYS_MS = ['0', '500', '3000', '20000'];

export function FaultControls({ faultInjector }: { faultInjector: FaultInjector }): ReactElement {
  const [fault, setFault] = useState<ApiFault | 'none'>(faultInjector.getFault() ?? 'none');
  const [delayMs, setDelayMs] = useState(String(faultInjector.getDelayMs()));

  useEffect(() => {
    faultInjector.setFault(fault === 'none' ? null : fault);
    faultInjector.setDelayMs(Number(delayMs));
  }, [faultInjector, fault, delayMs]);

  return (
    <>
      <OptionChips
        label="API fault"
        values={['none', ...API_FAULTS]}
        value={fault}
        onChange={setFault}
      />
      <OptionChips
        label="API delay (ms)"
        values={DELAYS_MS}
        value={delayMs}
        onChange={setDelayMs}
      />
    </>
  );
}
