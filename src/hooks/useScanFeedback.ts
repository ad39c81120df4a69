import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { type FeedbackTone, showToast, type ToastMessage } from '@/platform/feedback';
import type { Item } from '@/types/models';

/** The sheet that opens with such a toast repeats its content, and the toast may overlap it. */
const PROMPT_TOAST_DURATION_MS = 1200;

const TOAST_OPTIONS = {
  pick_borrower: { tone: 'success', durationMs: PROMPT_TOAST_DURATION_MS },
  return_or_swap: { tone: 'success', durationMs: PROMPT_TOAST_DURATION_MS },
  confirm_swap: { tone: 'warning', durationMs: PROMPT_TOAST_DURATION_MS },
  other_event: { tone: 'warning', durationMs: PROMPT_TOAST_DURATION_MS },
  unknown_code: { tone: 'warning', durationMs: PROMPT_TOAST_DURATION_MS },
  not_entitled: { tone: 'warning', durationMs: PROMPT_TOAST_DURATION_MS },
  mark_seen: { tone: 'success' },
  already_available: { tone: 'warning' },
  already_held: { tone: 'warning' },
  dialog_open: { tone: 'warning' },
  invalid_payload: { tone: 'danger' },
  event_closed: { tone: 'danger' },
  item_retired: { tone: 'danger' },
} satisfies Record<string, Pick<ToastMessage, 'tone' | 'durationMs'>>;

/** Each scan creates a new object, so that two scans with the same tone both flash. */
export interface ScanFlash {
  tone: FeedbackTone;
}

interface ScanFeedback {
  flash: ScanFlash | null;
  flashFrame: (tone: FeedbackTone) => void;
  /** Flashes the frame and shows a toast, with its haptic and announcement. */
  reportScan: (result: { kind: keyof typeof TOAST_OPTIONS; item?: Item }) => void;
}

export function useScanFeedback(view: EventView): ScanFeedback {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [flash, setFlash] = useState<ScanFlash | null>(null);

  function createViewAction({ eventId, id: itemId }: Item): ToastMessage['action'] {
    return {
      label: t('scanner.viewItem'),
      onPress: () => navigation.navigate('Item', { eventId, itemId }),
    };
  }

  return {
    flash,
    flashFrame: (tone) => setFlash({ tone }),
    reportScan({ kind, item }) {
      const names = {
        itemName: item ? getItemDisplayName(view, item.id) || item.name : '',
        holderName: getAttendeeDisplayName(view, item?.holderId ?? null),
      };
      setFlash({ tone: TOAST_OPTIONS[kind].tone });
      showToast({
        ...TOAST_OPTIONS[kind],
        title: t(`scanner.feedback.${kind}.title`, names),
        detail: t(`scanner.feedback.${kind}.detail`, names),
        action: item && kind === 'item_retired' ? createViewAction(item) : undefined,
      });
    },
  };
}
