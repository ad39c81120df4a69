import type { ReactElement } from 'react';

import { LendSheet } from '@/components/loans/LendSheet';
import { PrerenderedSheet } from '@/components/ui/Sheet/PrerenderedSheet';
import type { EventView } from '@/domain/eventView';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { ScanSession } from '@/hooks/useScanSession';
import type { Item, ItemState } from '@/types/models';

import { ReturnOrSwapSheet } from './ReturnOrSwapSheet';

export interface HandoverSheetsProps {
  view: EventView;
  session: ScanSession;
  /** Renders both sheets before the scan, which then only replaces their item. */
  shouldPrerender?: boolean;
}

/** The two sheets that nearly every scan opens. */
export function HandoverSheets({
  view,
  session: { prompt, closePrompt },
  shouldPrerender = false,
}: HandoverSheetsProps): ReactElement {
  // Without attendees, `LendSheet` starts with an `autoFocus` field.
  const canPrerender = useIsScreenVisible() && shouldPrerender && view.attendees.length > 0;

  function findPlaceholderItem(state: ItemState): Item | undefined {
    return canPrerender ? view.items.find((item) => item.state === state) : undefined;
  }

  const isLending = prompt?.kind === 'pick_borrower';
  const isReturning = prompt?.kind === 'return_or_swap';
  const availableItem = isLending ? prompt.item : findPlaceholderItem('available');
  const loanedItem = isReturning ? prompt.item : findPlaceholderItem('on_loan');

  return (
    <>
      <PrerenderedSheet isOpen={isLending}>
        {availableItem && <LendSheet view={view} items={[availableItem]} onClose={closePrompt} />}
      </PrerenderedSheet>
      <PrerenderedSheet isOpen={isReturning}>
        {loanedItem && <ReturnOrSwapSheet view={view} item={loanedItem} onClose={closePrompt} />}
      </PrerenderedSheet>
    </>
  );
}
