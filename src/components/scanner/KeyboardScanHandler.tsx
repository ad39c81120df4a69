import type { ReactElement } from 'react';

import type { EventView } from '@/domain/eventView';
import { useScanSession } from '@/hooks/useScanSession';

import { ScanSheets } from './ScanSheets';

/** Opens the scanner's sheets when a USB or Bluetooth scanner types a label on this screen. */
export function KeyboardScanHandler({ view }: { view: EventView }): ReactElement {
  const session = useScanSession(view, { mode: 'standard' });
  return <ScanSheets view={view} session={session} />;
}
