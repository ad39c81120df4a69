import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EventReport } from '@/domain/report';
import { useSelection } from '@/hooks/useSelection';

import { AttendeeReportRow } from './AttendeeReportRow';
import { ItemReportRow } from './ItemReportRow';
import { NoteRow } from './NoteRow';
import { OutstandingCard } from './OutstandingCard';
import { buildReportRows, type ReportRow, type SectionName } from './reportRows';

interface ReportListProps {
  report: EventReport;
  sections: readonly SectionName[];
  contentStyle?: ViewStyle;
  /** Receives an item's or an attendee's id. */
  onOpenHistory: (recordId: string) => void;
}

export function ReportList({
  report,
  sections,
  contentStyle,
  onOpenHistory,
}: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIds: expandedSections, toggleId: toggleSection } = useSelection();
  const rows = useMemo(
    () => buildReportRows(report, sections, expandedSections),
    [report, sections, expandedSections],
  );

  function renderRow(row: ReportRow, index: number): ReactElement {
    const rowProps = { view: report.view, isFirst: row.isFirst, isLast: row.isLast };
    switch (row.type) {
      case 'header':
        return <SectionHeader title={t(`report.sections.${row.section}`)} isFirst={index === 0} />;
      case 'toggle':
        return (
          <Button
            variant="link"
            label={
              expandedSections.has(row.section)
                ? t('common.showFewer')
                : t('report.showAll', { count: row.rowCount })
            }
            onPress={() => toggleSection(row.section)}
          />
        );
      case 'nothingOutstanding':
        return <Banner tone="success" message={t('report.nothingOutstanding')} />;
      case 'outstanding':
        return <OutstandingCard outstandingItem={row.outstandingItem} {...rowProps} />;
      case 'note':
        return <NoteRow period={row.period} {...rowProps} />;
      case 'item':
        return (
          <ItemReportRow
            itemReport={row.itemReport}
            maxDurationMs={row.maxDurationMs}
            onOpenHistory={onOpenHistory}
            {...rowProps}
          />
        );
      case 'attendee':
        return (
          <AttendeeReportRow
            attendeeReport={row.attendeeReport}
            onOpenHistory={onOpenHistory}
            {...rowProps}
          />
        );
    }
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => `${row.type}/${row.id}`}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => renderRow(item, index)}
      contentContainerStyle={contentStyle}
    />
  );
}
