import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { getAttendeeExportName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import {
  compareStartTimes,
  getDurationMs,
  getHoldingPeriods,
  type HoldingPeriod,
} from '@/domain/loanHistory';
import { i18n } from '@/i18n/i18n';
import type { Item } from '@/types/models';

import { type CsvColumn, renderCsv } from './csvDocument';

type HistoryRow = HoldingPeriod & { item: Item };

/** Spreadsheets parse this form in every locale, but not one with a UTC offset. */
function formatTimestamp(instant: string | null): string {
  return instant ? lightFormat(instant, 'yyyy-MM-dd HH:mm:ss') : '';
}

function getHistoryRows({ itemsById, entriesByItemId }: EventView): HistoryRow[] {
  return [...itemsById.values()]
    .flatMap((item) =>
      getHoldingPeriods(entriesByItemId.get(item.id)).map((period) => ({ ...period, item })),
    )
    .sort(compareStartTimes);
}

/** One row for each period in which a person held an item, in the device's time zone. */
export function renderLoanHistoryCsv(view: EventView, delimiter: string, nowMs: number): string {
  const { t } = i18n;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const getName = (attendeeId: string | null): string => getAttendeeExportName(view, attendeeId);
  const columns: CsvColumn<HistoryRow>[] = [
    { header: t('csv.columns.item'), getCell: (row) => row.item.name },
    { header: t('csv.columns.labelCode'), getCell: (row) => row.item.labelCode },
    { header: t('csv.columns.serial'), getCell: (row) => row.item.serial },
    { header: t('csv.columns.holder'), getCell: (row) => getName(row.holderId) },
    { header: t('csv.columns.swappedFrom'), getCell: (row) => getName(row.previousHolderId) },
    ...(['startedAt', 'endedAt'] as const).map((field) => ({
      header: t(`csv.columns.${field}`, { timeZone }),
      getCell: (row: HistoryRow) => formatTimestamp(row[field]),
      isConvertible: true,
    })),
    {
      header: t('csv.columns.minutes'),
      getCell: (row) => Math.round(getDurationMs(row, nowMs) / millisecondsInMinute),
    },
    {
      header: t('csv.columns.outcome'),
      getCell: (row) =>
        t(`csv.outcomes.${row.endAction ?? 'open'}`, { name: getName(row.nextHolderId) }),
    },
    { header: t('csv.columns.notes'), getCell: (row) => row.notes.join('\n') },
  ];
  return renderCsv(columns, getHistoryRows(view), delimiter);
}
