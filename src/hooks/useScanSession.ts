import { useCallback, useEffect, useState } from 'react';

import type { EventView } from '@/domain/eventView';
import { parseLabelPayload } from '@/domain/labelCodes';
import { createRepeatScanFilter } from '@/domain/scanning/repeatScanFilter';
import {
  resolveScan,
  type ScanOutcome,
  type ScanPrompt,
  type ScanSettings,
  startsHandover,
} from '@/domain/scanning/scanResolution';
import { parseTypedPayload } from '@/domain/scanning/typedScanDetector';

import { useInventoryReader } from './useInventory';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useLoanActions } from './useLoanActions';
import { useLoanGate } from './useLoanGate';
import { type ScanFlash, useScanFeedback } from './useScanFeedback';
import { useTypedScans } from './useTypedScans';

type SessionPrompt = ScanPrompt | { kind: 'enter_code' };

interface ScanSessionOptions extends ScanSettings {
  /** Ignores the camera, for a screen that has a sheet of its own open. */
  isPaused?: boolean;
  /** Called when a scan has checked an item in, or has found it during a gear check. */
  onItemSeen?: (itemId: string) => void;
}

export interface ScanSession {
  /** The open sheet, which `ScanSheets` renders. */
  prompt: SessionPrompt | null;
  flash: ScanFlash | null;
  handleCameraPayload: (payload: string) => void;
  submitLabelCode: (labelCode: string) => void;
  openCodeEntry: () => void;
  closePrompt: () => void;
}

/** Takes codes from the camera, a keyboard scanner and manual entry through the same rules. */
export function useScanSession(
  view: EventView,
  { isPaused = false, onItemSeen, ...settings }: ScanSessionOptions,
): ScanSession {
  const getInventory = useInventoryReader();
  const isVisible = useIsScreenVisible();
  const requireEntitlement = useLoanGate();
  const { lendItems, checkInItems } = useLoanActions(view);
  const { flash, flashFrame, reportScan } = useScanFeedback(view);
  const [prompt, setPrompt] = useState<SessionPrompt | null>(null);
  const [repeatFilter] = useState(() => createRepeatScanFilter());

  useEffect(() => {
    repeatFilter.setPaused(isPaused || !isVisible || prompt !== null);
  }, [isPaused, isVisible, prompt, repeatFilter]);

  async function applyOutcome(outcome: ScanOutcome): Promise<void> {
    switch (outcome.kind) {
      case 'lend':
        return flashFrame(
          (await lendItems([outcome.item], outcome.borrower)) ? 'success' : 'danger',
        );
      case 'check_in':
        if (!(await checkInItems([outcome.item]))) return flashFrame('danger');
        onItemSeen?.(outcome.item.id);
        return flashFrame('success');
      case 'mark_seen':
        onItemSeen?.(outcome.item.id);
        return reportScan(outcome);
      case 'pick_borrower':
      case 'return_or_swap':
      case 'confirm_swap':
      case 'other_event':
      case 'unknown_code':
        // A second label in the same frame is reported before the next render.
        repeatFilter.setPaused(true);
        setPrompt(outcome);
        return reportScan(outcome);
      default:
        return reportScan(outcome);
    }
  }

  function submitLabelCode(labelCode: string | null): void {
    const outcome = resolveScan(labelCode, view, getInventory, settings);
    setPrompt(null);
    if (startsHandover(outcome) && !requireEntitlement()) reportScan({ kind: 'not_entitled' });
    else void applyOutcome(outcome);
  }

  useTypedScans(isVisible && prompt?.kind !== 'enter_code', ({ payload, isDialogOpen }) => {
    if (isDialogOpen) reportScan({ kind: 'dialog_open' });
    else submitLabelCode(parseTypedPayload(payload));
  });

  return {
    prompt,
    flash,
    submitLabelCode,
    handleCameraPayload(payload) {
      if (repeatFilter.acceptScan(payload)) submitLabelCode(parseLabelPayload(payload));
    },
    openCodeEntry: useCallback(() => setPrompt({ kind: 'enter_code' }), []),
    closePrompt: () => setPrompt(null),
  };
}
