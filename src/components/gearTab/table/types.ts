import type { ItemsHandler } from '@/hooks/useGearTableActions';

export interface LoanHandlers {
  /** Opens the attendee picker for a checkout or a swap. */
  onLend: ItemsHandler;
  onCheckIn: ItemsHandler;
}
