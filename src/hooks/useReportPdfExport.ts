import { useDependencies } from '@/contexts/DependenciesContext';
import { buildReportDocument } from '@/documents/report/reportDocument';
import type { EventView } from '@/domain/eventView';
import { buildReport } from '@/domain/report';
import { waitForNextPaint } from '@/utils/waitForNextPaint';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { usePrintPreferences } from './usePrintPreferences';

export function useReportPdfExport(view: EventView): AsyncAction<[]> {
  const { printer } = useDependencies();
  const { preferences } = usePrintPreferences();
  return useAsyncAction(async () => {
    await waitForNextPaint();
    await printer.sharePdf(buildReportDocument(buildReport(view, Date.now()), preferences.paper));
  });
}
