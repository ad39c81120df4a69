import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingChip } from '@/components/sync/PendingChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/i18n/formatDate';
import { i18n } from '@/i18n/i18n';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';
import type { LoanEntry } from '@/types/models';

const ENTRY_TILES = {
  out: { icon: 'arrow-up', tone: 'warning' },
  in: { icon: 'arrow-down', tone: 'success' },
  swap: { icon: 'swap-horizontal-outline', tone: 'primary' },
  undo: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

interface ActivityRowProps extends RowPosition {
  entry: LoanEntry;
  itemName: string;
  description: string;
  isItemDeleted: boolean;
  isPending: boolean;
  isUndone: boolean;
  /** Puts the description in a column of its own. */
  isWide: boolean;
  /** Absent if the entry cannot be undone. */
  onUndo?: (entryIds: string[]) => void;
}

export const ActivityRow = memo(function ActivityRow({
  entry,
  itemName,
  description,
  isItemDeleted,
  isPending,
  isUndone,
  isWide,
  onUndo,
  ...position
}: ActivityRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { eventId, itemId, note } = entry;

  const details = (
    <View style={isWide && styles.detailsColumn}>
      <Text variant="detail" color="textSecondary">
        {description}
      </Text>
      {note ? <Text variant="detail">{i18n.t('activity.note', { note })}</Text> : null}
      {(isUndone || isPending) && (
        <ChipRow>
          {isUndone && <Chip tone="neutral" icon="arrow-undo" label={i18n.t('activity.undone')} />}
          {isPending && <PendingChip />}
        </ChipRow>
      )}
    </View>
  );

  return (
    <View>
      <ListRow
        title={itemName}
        leading={<IconTile {...ENTRY_TILES[entry.revertsId ? 'undo' : entry.action]} />}
        trailing={
          <>
            {isWide && details}
            <Text
              variant="detail"
              color="textSecondary"
              style={[isWide && styles.timeColumn, onUndo && styles.timeAboveUndo]}
            >
              {formatTime(entry.at)}
            </Text>
          </>
        }
        onPress={isItemDeleted ? undefined : () => navigate('Item', { eventId, itemId })}
        {...position}
      >
        {!isWide && details}
      </ListRow>
      {/* Overlays the row as its sibling, because screen readers skip a nested button. */}
      {onUndo && (
        <Touchable
          aria-label={i18n.t('activity.undoLabel', { name: itemName, description })}
          onPress={() => onUndo([entry.id])}
          style={styles.undo}
        >
          <Text variant="captionStrong" color="goldText">
            {i18n.t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  detailsColumn: { flex: 1.3 },
  // A 12-hour time varies in width, which would shift `detailsColumn` from row to row.
  timeColumn: { minWidth: 68, textAlign: 'right' },
  timeAboveUndo: { alignSelf: 'flex-start', marginTop: 2 },
  undo: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT.small,
    paddingHorizontal: SPACING.md,
  },
});
