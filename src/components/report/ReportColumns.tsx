import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConflictBanner } from '@/components/sync/ConflictBanner';
import type { EventReport } from '@/domain/report';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';

import { HistorySheet } from './HistorySheet';
import { ReportList } from './ReportList';
import type { SectionName } from './reportRows';

const ALL_SECTIONS: SectionName[] = ['outstanding', 'notes', 'items', 'attendees'];
const SECTIONS_BY_COLUMN: SectionName[][] = [['outstanding', 'notes', 'attendees'], ['items']];
const COLUMN_PADDING = SPACING.md;

export const ReportColumns = memo(function ReportColumns({
  report,
}: {
  report: EventReport;
}): ReactElement {
  const { isWide, gutter } = useLayout();
  const [historyRecordId, setHistoryRecordId] = useState<string>();
  const listProps = { report, onOpenHistory: setHistoryRecordId };
  return (
    <View style={styles.body}>
      {report.conflicts.length > 0 && (
        <View style={[styles.banner, { paddingHorizontal: gutter }]}>
          <ConflictBanner view={report.view} />
        </View>
      )}
      {isWide ? (
        <View style={[styles.columns, { paddingHorizontal: gutter - COLUMN_PADDING }]}>
          {SECTIONS_BY_COLUMN.map((sections) => (
            <View key={sections[0]} style={styles.column}>
              <ReportList sections={sections} contentStyle={styles.columnContent} {...listProps} />
            </View>
          ))}
        </View>
      ) : (
        <ReportList sections={ALL_SECTIONS} {...listProps} />
      )}
      {historyRecordId && (
        <HistorySheet
          report={report}
          recordId={historyRecordId}
          onClose={() => setHistoryRecordId(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH.wide },
  banner: { paddingTop: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  columnContent: { paddingTop: SPACING.xl, paddingHorizontal: COLUMN_PADDING },
});
