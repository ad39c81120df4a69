import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/contexts/DependenciesContext';
import { buildReportDocument } from '@/documents/report/reportDocument';
import type { EventView } from '@/domain/eventView';
import { buildReport } from '@/domain/report';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePrintPreferences } from '@/hooks/usePrintPreferences';
import { waitForNextPaint } from '@/utils/waitForNextPaint';

export function ExportPdfButton({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const { preferences } = usePrintPreferences();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await waitForNextPaint();
    await printer.sharePdf(buildReportDocument(buildReport(view, Date.now()), preferences.paper));
  });
  return (
    <>
      {errorMessage && <Banner tone="danger" title={t('report.failure')} message={errorMessage} />}
      <Button
        icon="share-outline"
        label={t(isRunning ? 'report.exportingPdf' : 'report.exportPdf')}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
