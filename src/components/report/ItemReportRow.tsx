import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConflictChip } from '@/components/sync/ConflictChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import type { ItemReport } from '@/domain/report';
import { formatDuration } from '@/i18n/formatDuration';
import { SPACING } from '@/styles/tokens/layout';
import { joinDetails } from '@/utils/text';

interface ItemReportRowProps extends RowPosition {
  view: EventView;
  itemReport: ItemReport;
  /** The duration that fills the bar. */
  maxDurationMs: number;
  onOpenHistory: (itemId: string) => void;
}

export function ItemReportRow({
  view,
  itemReport: { item, loanCount, totalDurationMs },
  maxDurationMs,
  onOpenHistory,
  ...position
}: ItemReportRowProps): ReactElement {
  const { t } = useTranslation();
  const wasLent = loanCount > 0;
  const isWithdrawn = item.deletedAt !== null || item.state === 'retired';
  const hasConflict = view.conflictsByItemId.has(item.id);
  return (
    <ListRow
      title={getItemDisplayName(view, item.id)}
      subtitle={
        wasLent
          ? joinDetails(
              t('report.loanCount', { count: loanCount }),
              formatDuration(totalDurationMs),
            )
          : t('report.neverLent')
      }
      hasChevron={wasLent}
      onPress={wasLent ? () => onOpenHistory(item.id) : undefined}
      {...position}
    >
      {(isWithdrawn || hasConflict) && (
        <ChipRow>
          {isWithdrawn && (
            <Chip
              tone="neutral"
              label={t(item.deletedAt ? 'common.deleted' : 'common.itemState.retired')}
            />
          )}
          {hasConflict && <ConflictChip />}
        </ChipRow>
      )}
      {wasLent && (
        <View style={styles.bar}>
          <ProgressBar value={totalDurationMs} total={maxDurationMs} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.sm },
});
