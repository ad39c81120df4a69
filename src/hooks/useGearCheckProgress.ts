import { useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAuthenticatedSession } from '@/contexts/SessionContext';
import type { EventView } from '@/domain/eventView';
import {
  markItemSeen,
  EMPTY_PROGRESS,
  type GearCheckProgress,
  parseProgress,
  markItemUnseen,
} from '@/domain/gearCheck';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/platform/feedback';
import { getUserKeyPrefix } from '@/sync/storageKeys';

export interface GearCheckActions {
  markSeen: (itemId: string) => void;
  markUnseen: (itemId: string) => void;
  restartCheck: () => void;
}

/** This device's stored gear check. `progress` is null until it is read; the actions are stable. */
export function useGearCheckProgress(
  view: EventView,
): GearCheckActions & { progress: GearCheckProgress | null } {
  const { storage } = useDependencies();
  const { user } = useAuthenticatedSession();
  const storageKey = `${getUserKeyPrefix(user.id)}gearCheck/${view.event.id}`;
  const [progress, setProgress] = useState<GearCheckProgress | null>(null);
  // Several labels in one camera frame update the progress before the next render.
  const progressRef = useRef(progress);
  const getView = useLatestCallback(() => view);

  useEffect(() => {
    void storage
      .getItem(storageKey)
      .then((json) => (json === null ? EMPTY_PROGRESS : parseProgress(json)))
      // With unreadable progress no item counts as seen, which is the safe result.
      .catch(() => EMPTY_PROGRESS)
      .then((storedProgress) => {
        progressRef.current = storedProgress;
        setProgress(storedProgress);
      });
  }, [storage, storageKey]);

  const actions = useMemo<GearCheckActions>(() => {
    function updateProgress(update: (current: GearCheckProgress) => GearCheckProgress): void {
      progressRef.current = update(progressRef.current ?? EMPTY_PROGRESS);
      setProgress(progressRef.current);
      storage.setItem(storageKey, JSON.stringify(progressRef.current)).catch(() => {
        const detail = i18n.t('errors.codes.storage_full');
        showToast({ tone: 'danger', title: i18n.t('gearCheck.notSaved'), detail });
      });
    }

    return {
      markSeen: (itemId) =>
        updateProgress((current) => markItemSeen(current, getView(), itemId, new Date())),
      markUnseen: (itemId) => updateProgress((current) => markItemUnseen(current, itemId)),
      restartCheck: () => updateProgress(() => EMPTY_PROGRESS),
    };
  }, [storage, storageKey, getView]);

  return { progress, ...actions };
}
