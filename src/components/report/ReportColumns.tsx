import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConflictBanner } from '@/components/sync/ConflictBanner';
import type { EventReport } from '@/domain/report';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';

import { HistorySheet } from './HistorySheet';
import { ReportList } from './ReportList';
import type { SectionName } from './reportRows';

const ALL_SECTIONS: SectionName[] = ['outstanding', 'notes', 'items', 'attendees'];
const LEFT_SECTIONS: SectionName[] = ['outstanding', 'notes', 'attendees'];
const RIGHT_SECTIONS: SectionName[] = ['items'];

export function ReportColumns({ report }: { report: EventReport }): ReactElement {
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
        <View style={styles.columns}>
          <ReportList sections={LEFT_SECTIONS} contentStyle={styles.left} {...listProps} />
          <ReportList sections={RIGHT_SECTIONS} contentStyle={styles.right} {...listProps} />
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
}

const styles = StyleSheet.create({
  body: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH.wide },
  banner: { paddingTop: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  left: { paddingRight: SPACING.md },
  right: { paddingLeft: SPACING.md },
});
