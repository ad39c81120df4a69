import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

import type { EventView } from '@/domain/eventView';

import { ConflictSheet } from './ConflictSheet';

type OpenConflictSheet = (itemId: string) => void;

const OpenConflictSheetContext = createContext<OpenConflictSheet | null>(null);

interface ConflictPromptProviderProps {
  view: EventView;
  children: ReactNode;
}

/** Owns the sheet of any `ConflictBanner` in `children`, so that it outlives a layout change. */
export function ConflictPromptProvider({
  view,
  children,
}: ConflictPromptProviderProps): ReactElement {
  const [itemId, setItemId] = useState<string | null>(null);
  const conflict = itemId ? view.conflictsByItemId.get(itemId) : undefined;
  // Another device resolved it. A stale `itemId` would open the sheet on the item's next conflict.
  if (itemId && !conflict) setItemId(null);
  return (
    <OpenConflictSheetContext value={setItemId}>
      {children}
      {conflict && (
        <ConflictSheet view={view} conflict={conflict} onClose={() => setItemId(null)} />
      )}
    </OpenConflictSheetContext>
  );
}

export function useConflictPrompt(): OpenConflictSheet {
  const openConflictSheet = useContext(OpenConflictSheetContext);
  if (!openConflictSheet) throw new Error('useConflictPrompt requires a ConflictPromptProvider.');
  return openConflictSheet;
}
