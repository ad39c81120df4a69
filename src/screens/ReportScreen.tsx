import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { ReportColumns } from '@/components/report/ReportColumns';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { buildReport } from '@/domain/report';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useReportPdfExport } from '@/hooks/useReportPdfExport';
import { formatCompactDuration, formatDuration } from '@/i18n/formatDuration';
import type { ScreenProps } from '@/types/navigation';
import { joinDetails } from '@/utils/text';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EventLoader eventId={route.params.eventId} title={t('report.title')}>
      {(view) => <Report view={view} />}
    </EventLoader>
  );
}

function Report({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const nowMs = useNow();
  const report = useMemo(() => buildReport(view, nowMs), [view, nowMs]);
  const { exportGear, exportLoanHistory } = useCsvExport(view);
  const pdfExport = useReportPdfExport(view);
  const [isCsvMenuOpen, setIsCsvMenuOpen] = useState(false);
  const subtitle = joinDetails(
    view.event.name,
    view.event.status === 'closed' && t('events.status.closed'),
  );

  if (report.itemReports.length === 0) {
    return (
      <Screen title={t('report.title')} subtitle={subtitle} contentWidth="wide">
        <ScrollContent>
          <EmptyState
            isFirstUse
            icon="document-text-outline"
            title={t('report.empty.title')}
            message={t('report.empty.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const formatTotal = isWide ? formatDuration : formatCompactDuration;
  const recordCounts = [
    { label: t('report.counts.items'), value: view.items.length },
    { label: t('report.counts.people'), value: view.attendees.length },
  ];
  return (
    <Screen
      title={t('report.title')}
      subtitle={subtitle}
      contentWidth="wide"
      actions={[
        {
          icon: 'download-outline',
          label: t('report.exportCsv'),
          onPress: () => setIsCsvMenuOpen(true),
        },
      ]}
      counts={[
        {
          label: t('report.counts.outstanding'),
          value: report.outstandingItems.length,
          isHighlighted: report.outstandingItems.length > 0,
        },
        ...(isWide ? recordCounts : []),
        { label: t('report.counts.loans'), value: report.loanCount },
        {
          label: t('report.counts.totalDuration'),
          value: report.loanCount > 0 ? formatTotal(report.totalDurationMs) : '–',
        },
      ]}
      banner={<SyncBanner />}
      actionError={{ title: t('report.failure'), message: pdfExport.errorMessage }}
      mainAction={{
        icon: 'share-outline',
        label: t(pdfExport.isRunning ? 'report.exportingPdf' : 'report.exportPdf'),
        isLoading: pdfExport.isRunning,
        onPress: pdfExport.runAction,
      }}
    >
      <ReportColumns report={report} />
      {isCsvMenuOpen && (
        <MenuSheet
          title={t('report.exportCsv')}
          actions={[
            {
              icon: 'time-outline',
              label: t('csv.exportLoanHistory'),
              onPress: exportLoanHistory,
            },
            { icon: 'download-outline', label: t('csv.exportGear'), onPress: exportGear },
          ]}
          onClose={() => setIsCsvMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
