import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Text } from '@/components/ui/Text';
import {
  formatModelAndCode,
  getAttendeeDisplayName,
  getItemDisplayName,
} from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { findCurrentPeriod, getDurationMs } from '@/domain/loanHistory';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/i18n/formatDuration';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

/** A sheet's heading for one item. The status chip wraps under the name when they do not fit. */
export function LoanItemHeader({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const period = findCurrentPeriod(item, view.entriesByItemId.get(item.id));
  const detail = period
    ? t('loans.outFor', { duration: formatDuration(getDurationMs(period, nowMs)) })
    : formatModelAndCode(item);

  return (
    <View style={styles.row}>
      <ItemThumbnail item={item} />
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong" numberOfLines={2}>
            {period ? getItemDisplayName(view, item.id) : item.name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <ItemStatusChip
          state={item.state}
          holderName={getAttendeeDisplayName(view, item.holderId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
