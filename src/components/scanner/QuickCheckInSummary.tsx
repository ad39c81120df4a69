import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { EventView } from '@/domain/eventView';
import { countReturnedItems } from '@/domain/loanedItems';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

interface QuickCheckInSummaryProps {
  view: EventView;
  initialLoanedItems: readonly Item[];
}

export function QuickCheckInSummary({
  view,
  initialLoanedItems,
}: QuickCheckInSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { onLoanCount } = view.event;
  const returnedCount = countReturnedItems(view, initialLoanedItems);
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
