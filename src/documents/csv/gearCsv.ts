import { getAttendeeExportName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { i18n } from '@/i18n/i18n';
import type { Item } from '@/types/models';

import { type CsvColumn, renderCsv } from './csvDocument';

/** One row for each item. The importer recognises these headers. */
export function renderGearCsv(view: EventView, delimiter: string): string {
  const { t } = i18n;
  const columns: CsvColumn<Item>[] = [
    { header: t('csv.columns.name'), getCell: (item) => item.name },
    { header: t('csv.columns.category'), getCell: (item) => t(`common.category.${item.category}`) },
    { header: t('csv.columns.makeModel'), getCell: (item) => item.makeModel },
    { header: t('csv.columns.serial'), getCell: (item) => item.serial },
    { header: t('csv.columns.labelCode'), getCell: (item) => item.labelCode },
    { header: t('csv.columns.status'), getCell: (item) => t(`common.itemState.${item.state}`) },
    {
      header: t('csv.columns.holder'),
      getCell: (item) => getAttendeeExportName(view, item.holderId),
    },
    { header: t('csv.columns.notes'), getCell: (item) => item.notes },
  ];
  return renderCsv(columns, view.items, delimiter);
}
