import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { getRowPosition } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { countAdditions, type PlannedRow } from '@/domain/importPlan';
import type { ImportPlan } from '@/hooks/useImportPlan';
import { useReuseWarnings } from '@/hooks/useReuseWarnings';
import { SPACING } from '@/styles/tokens/layout';
import type { SkippedRow } from '@/types/models';

import { isProblemRow } from './describeImport';
import { PlannedListRow } from './PlannedListRow';
import { SkippedListRow } from './SkippedListRow';

const ROW_GROUPS = ['new', 'present', 'skipped'] as const;

type RowGroup = (typeof ROW_GROUPS)[number];
type Row = PlannedRow | SkippedRow;

interface ImportRowListProps {
  eventId: string;
  plan: ImportPlan;
  skippedRows: SkippedRow[];
  /** Scrolls away with the rows. */
  header?: ReactElement;
}

export function ImportRowList({
  eventId,
  plan,
  skippedRows,
  header,
}: ImportRowListProps): ReactElement {
  const { t } = useTranslation();
  const reuseWarnings = useReuseWarnings(eventId);
  const [chosenGroup, setChosenGroup] = useState<RowGroup>('new');
  const rowsByGroup: Record<RowGroup, Row[]> = {
    new: plan.newRows,
    present: plan.presentRows,
    skipped: skippedRows,
  };
  const groups = ROW_GROUPS.filter((value) => rowsByGroup[value].length > 0);
  const group = groups.includes(chosenGroup) ? chosenGroup : (groups[0] ?? 'new');
  const rows = rowsByGroup[group];
  const problemCount = skippedRows.filter(isProblemRow).length;
  const groupOptions = groups.map((value) => ({
    value,
    label: t(`imports.groups.${value}`, {
      total: value === 'new' ? countAdditions(plan.newRows) : rowsByGroup[value].length,
    }),
  }));
  const showSkippedAction = {
    label: t('imports.showProblems'),
    onPress: () => setChosenGroup('skipped'),
  };

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    const position = getRowPosition(index, rows.length);
    if ('reason' in row) return <SkippedListRow row={row} {...position} />;
    return (
      <PlannedListRow
        row={row}
        reuseWarnings={reuseWarnings}
        isChecked={!plan.exclusions.selectedIds.has(String(row.rowNumber))}
        onToggle={plan.exclusions.toggleId}
        {...position}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header && <View style={styles.settings}>{header}</View>}
          {rows.length > 0 && (
            <FilterChips
              label={t('imports.groups.label')}
              options={groupOptions}
              value={group}
              onChange={setChosenGroup}
            />
          )}
          {problemCount > 0 && (
            <Banner
              tone="warning"
              message={t('imports.problemCount', { count: problemCount })}
              action={group === 'skipped' ? undefined : showSkippedAction}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="document-outline"
          title={t('imports.noRows.title')}
          message={t('imports.noRows.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  settings: { paddingBottom: SPACING.sm },
});
