import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { EventView } from '@/domain/eventView';
import { countReturnedItems, listLoanedItems } from '@/domain/loanedItems';
import { SPACING } from '@/styles/tokens/layout';

/** Counts down from the items that were on loan when the mode was chosen. */
export function QuickCheckInSummary({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const [initialItems] = useState(() => listLoanedItems(view));
  const { onLoanCount } = view.event;
  const returnedCount = countReturnedItems(view, initialItems);
  const totalCount = returnedCount + onLoanCount;
  const progressText = t('scanner.quickCheckIn.progress', { returnedCount, totalCount });

  if (onLoanCount === 0) {
    return (
      <View style={styles.complete}>
        <IconTile icon="checkmark" tone="success" size={72} isRound />
        <Text role="heading" variant="heading" align="center">
          {t(totalCount > 0 ? 'scanner.quickCheckIn.allBack' : 'scanner.quickCheckIn.nothingOut')}
        </Text>
        <Text color="textSecondary" align="center">
          {totalCount > 0 ? progressText : t('scanner.quickCheckIn.nothingOutHint')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.counts}>
        <Text role="heading" variant="heading">
          {t('scanner.quickCheckIn.stillOut', { count: onLoanCount })}
        </Text>
        <Text variant="detail" color="textSecondary">
          {progressText}
        </Text>
      </View>
      <ProgressBar value={returnedCount} total={totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  complete: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
