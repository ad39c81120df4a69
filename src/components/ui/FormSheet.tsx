import { type ReactElement, useState } from 'react';

import { useExitGuard } from '@/hooks/useExitGuard';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet/Sheet';
import type { SheetProps } from './Sheet/types';

interface FormSheetProps extends SheetProps<never> {
  hasUnsavedEdits: boolean;
}

/** A `Sheet` that asks before it is dismissed with unsaved edits. The parent holds the form state. */
export function FormSheet({
  hasUnsavedEdits,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useExitGuard(hasUnsavedEdits, () => setIsConfirming(true));
  if (isConfirming)
    return <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />;
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedEdits ? () => setIsConfirming(true) : onClose} />
  );
}
