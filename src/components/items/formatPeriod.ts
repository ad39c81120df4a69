import { isSameDay } from 'date-fns/isSameDay';

import type { HoldingPeriod } from '@/domain/loanHistory';
import { formatDateTime, formatDay, formatTime } from '@/i18n/formatDate';
import { i18n } from '@/i18n/i18n';

/** An en dash and a word joiner, which prevents a line break after it. */
const NON_BREAKING_DASH = '–\u2060';

/** "Since 09:40", "Today 06:42–08:47" or "Yesterday 16:05 – Today 08:10". */
export function formatPeriod({
  startedAt,
  endedAt,
}: Pick<HoldingPeriod, 'startedAt' | 'endedAt'>): string {
  if (!endedAt) return i18n.t('item.history.since', { time: formatDateTime(startedAt) });
  const start = `${formatDay(startedAt)} ${formatTime(startedAt)}`;
  return isSameDay(startedAt, endedAt)
    ? `${start}${NON_BREAKING_DASH}${formatTime(endedAt)}`
    : `${start} – ${formatDay(endedAt)}\u00a0${formatTime(endedAt)}`;
}
