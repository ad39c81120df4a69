import { useCallback, useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  selectIds: (ids: Iterable<string>) => void;
}

export function useSelection(initialIds: Iterable<string> = []): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  const selectIds = useCallback((ids: Iterable<string>) => setSelectedIds(new Set(ids)), []);

  return { selectedIds, toggleId, selectIds };
}
