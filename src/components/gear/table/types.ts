import type { Item } from '@/types/models';

export type ItemsHandler = (items: readonly Item[]) => void;

export interface LoanHandlers {
  /** Opens the attendee picker for a checkout or a swap. */
  onLend: ItemsHandler;
  onCheckIn: ItemsHandler;
}
