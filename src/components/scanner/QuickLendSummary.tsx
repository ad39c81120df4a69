import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { type EventView, getHeldItems } from '@/domain/eventView';
import type { ScannerModeState } from '@/hooks/useScannerMode';
import { SPACING } from '@/styles/tokens/layout';

interface QuickLendSummaryProps {
  view: EventView;
  modeState: ScannerModeState;
}

export function QuickLendSummary({ view, modeState }: QuickLendSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { borrower, openBorrowerPicker } = modeState;

  if (!borrower) {
    return (
      <View style={styles.prompt}>
        <Text color="textSecondary">{t('scanner.quickLend.pickHint')}</Text>
        <Button size="large" label={t('loans.picker.choosePerson')} onPress={openBorrowerPicker} />
      </View>
    );
  }

  const count = getHeldItems(view, borrower.id).length;
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <Text variant="overline" color="goldText">
          {t('scanner.quickLend.lendingTo')}
        </Text>
        <Text role="heading" variant="display" numberOfLines={2} maxFontSizeMultiplier={1}>
          {borrower.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {count > 0 ? t('loans.holding', { count }) : t('scanner.quickLend.emptyHint')}
        </Text>
      </View>
      <Button
        size="large"
        label={t('scanner.quickLend.nextPerson')}
        onPress={openBorrowerPicker}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The button keeps its own width beside the name, and fills the row when it wraps.
  titles: { flexGrow: 100, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
