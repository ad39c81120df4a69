import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { filterItems } from '@/domain/gearList';
import { SPACING } from '@/styles/tokens/layout';
import type { Event, Item } from '@/types/models';

import type { LoanHandlers } from './types';

interface SelectionBarProps extends LoanHandlers {
  event: Event;
  selectedItems: readonly Item[];
  onClear: () => void;
}

/** Replaces the column headers. Each loan action applies to the selected items that allow it. */
export function SelectionBar({
  event,
  selectedItems,
  onLend,
  onCheckIn,
  onClear,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const loanActions = [
    {
      action: t('loans.checkOut'),
      items: filterItems(selectedItems, 'available'),
      onPress: onLend,
    },
    {
      action: t('loans.checkIn'),
      items: filterItems(selectedItems, 'on_loan'),
      onPress: onCheckIn,
    },
  ].filter(({ items }) => event.status === 'active' && items.length > 0);

  return (
    <View role="cell" style={styles.bar}>
      <Text variant="label" aria-live="polite" style={styles.count}>
        {t('gear.table.selectedCount', { total: selectedItems.length })}
      </Text>
      <Button
        variant="tonal"
        size="small"
        label={t('gear.table.selectionAction', {
          action: t('labels.title'),
          total: selectedItems.length,
        })}
        onPress={() =>
          navigate('LabelSheet', {
            eventId: event.id,
            labelCodes: selectedItems.map(({ labelCode }) => labelCode),
          })
        }
      />
      {loanActions.map(({ action, items, onPress }) => (
        <Button
          key={action}
          size="small"
          label={t('gear.table.selectionAction', { action, total: items.length })}
          onPress={() => onPress(items)}
        />
      ))}
      <IconButton icon="close" label={t('common.selectNone')} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  count: { flexGrow: 1 },
});
