import type { ReuseWarning } from '@/domain/labelReuse';
import { i18n } from '@/i18n/i18n';

export function describeReuseWarning({ state, eventName, holderName }: ReuseWarning): string {
  return i18n.t(`myGear.warning.${holderName ? 'onLoanTo' : state}`, { eventName, holderName });
}
