import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Borrower } from '@/domain/attendeeChoices';
import { describeHolders, describeItems, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import type { Handover } from '@/domain/rules/loanRules';
import type { DamageReport } from '@/domain/schemas/damageSchema';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/platform/feedback';
import type { Item } from '@/types/models';
import { getIds } from '@/utils/collections';
import { isHandlingSecondTap } from '@/utils/doubleTap';

import { useCommands } from './useCommands';
import { useErrorDescriber } from './useErrorDescriber';
import { useLoanGate } from './useLoanGate';

/** Each action resolves to whether it was stored. It reports its own success and failure. */
export interface LoanActions {
  /** Checks out the available `items`, and swaps those that someone else holds. */
  lendItems(items: readonly Item[], borrower: Borrower): Promise<boolean>;
  checkInItems(items: readonly Item[], damage?: DamageReport): Promise<boolean>;
  undoEntries(entryIds: string[]): Promise<boolean>;
  resolveConflict(itemId: string, holderId: string | null): Promise<boolean>;
}

function buildHandover(item: Item, toAttendeeId: string | null, note?: string): Handover {
  return { itemId: item.id, fromAttendeeId: item.holderId, toAttendeeId, note };
}

/**
 * The only path by which screens record handovers: subscription gate, stored write, then toast
 * and haptic with Undo. The returned object keeps its identity as `view` changes.
 */
export function useLoanActions(view: EventView): LoanActions {
  const commands = useCommands();
  const requireEntitlement = useLoanGate();
  const describeError = useErrorDescriber();
  const eventId = view.event.id;
  const getView = useLatestCallback(() => view);

  return useMemo(() => {
    async function runGated(action: () => Promise<void>): Promise<boolean> {
      if (isHandlingSecondTap() || !requireEntitlement()) return false;
      try {
        await action();
        return true;
      } catch (error) {
        const title = i18n.t('common.notSaved');
        showToast({ tone: 'danger', title, detail: describeError(error) });
        return false;
      }
    }

    async function setRetired(items: readonly Item[], isRetired: boolean): Promise<void> {
      for (const item of items) await commands.updateItem(eventId, item.id, { isRetired });
    }

    function undoEntries(entryIds: string[], retiredItems: readonly Item[] = []): Promise<boolean> {
      return runGated(async () => {
        await setRetired(retiredItems, false);
        await commands.undoEntries(eventId, entryIds);
        showToast({ tone: 'success', title: i18n.t('loans.toast.undone') });
      });
    }

    return {
      undoEntries: (entryIds) => undoEntries(entryIds),

      lendItems: (items, borrower) =>
        runGated(async () => {
          const handovers = items.map((item) => buildHandover(item, borrower.id));
          const entryIds = await commands.recordHandovers(eventId, handovers);
          const action = items.every((item) => item.holderId) ? 'swap' : 'out';
          const subject = describeItems(getView(), getIds(items));
          showToast({
            tone: 'success',
            title: i18n.t(`loans.toast.${action}`, { subject }),
            detail: i18n.t('loans.toast.to', { name: borrower.name }),
            action: { label: i18n.t('common.undo'), onPress: () => undoEntries(entryIds) },
          });
        }),

      checkInItems: (items, damage) =>
        runGated(async () => {
          const handovers = items.map((item) => buildHandover(item, null, damage?.note));
          const entryIds = await commands.recordHandovers(eventId, handovers);
          const retiredItems = damage?.shouldRetire ? items : [];
          await setRetired(retiredItems, true);
          const subject = describeItems(getView(), getIds(items));
          showToast({
            tone: 'success',
            title: i18n.t(`loans.toast.${damage?.shouldRetire ? 'retired' : 'in'}`, { subject }),
            detail: i18n.t('loans.toast.from', { name: describeHolders(getView(), items) }),
            action: {
              label: i18n.t('common.undo'),
              onPress: () => undoEntries(entryIds, retiredItems),
            },
          });
        }),

      resolveConflict: (itemId, holderId) =>
        runGated(async () => {
          await commands.resolveConflict(eventId, itemId, holderId);
          const subject = getItemDisplayName(getView(), itemId);
          showToast({
            tone: 'success',
            title: i18n.t('loans.toast.conflictResolved', { subject }),
          });
        }),
    };
  }, [commands, describeError, eventId, requireEntitlement, getView]);
}
