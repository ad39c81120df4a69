import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { getCsvDelimiter } from '@/documents/csv/csvDocument';
import { renderGearCsv } from '@/documents/csv/gearCsv';
import { renderLoanHistoryCsv } from '@/documents/csv/loanHistoryCsv';
import type { EventView } from '@/domain/eventView';
import { showToast } from '@/platform/feedback';
import { formatCalendarDate } from '@/utils/calendarDates';
import { buildFileBaseName } from '@/utils/fileName';

import { useAsyncAction } from './useAsyncAction';
import { useErrorDescriber } from './useErrorDescriber';

const RENDERERS = { gear: renderGearCsv, loanHistory: renderLoanHistoryCsv };

/** Neither function rejects: a failure is shown as a toast. */
interface CsvExport {
  exportGear: () => Promise<void>;
  exportLoanHistory: () => Promise<void>;
}

export function useCsvExport(view: EventView): CsvExport {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const describeError = useErrorDescriber();

  const { runAction: exportCsv } = useAsyncAction(async (kind: keyof typeof RENDERERS) => {
    const nowMs = Date.now();
    const date = formatCalendarDate(new Date(nowMs));
    const baseName = buildFileBaseName(view.event.name, t(`csv.fileNames.${kind}`), date);
    try {
      const text = RENDERERS[kind](view, getCsvDelimiter(getLocales()[0].decimalSeparator), nowMs);
      await printer.shareTextFile({ fileName: `${baseName}.csv`, mimeType: 'text/csv', text });
    } catch (error) {
      showToast({ tone: 'danger', title: t('csv.exportFailed'), detail: describeError(error) });
    }
  });

  return { exportGear: () => exportCsv('gear'), exportLoanHistory: () => exportCsv('loanHistory') };
}
