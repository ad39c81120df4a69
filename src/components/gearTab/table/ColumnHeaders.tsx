import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GEAR_COLUMNS, type GearSort, toggleSort } from '@/domain/gearList';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

import { tableStyles } from './tableStyles';

const SORT_ICONS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

interface ColumnHeadersProps {
  sort: GearSort;
  isEditable: boolean;
  onSort: (sort: GearSort) => void;
}

export const ColumnHeaders = memo(function ColumnHeaders({
  sort,
  isEditable,
  onSort,
}: ColumnHeadersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {GEAR_COLUMNS.map((column) => (
        <View
          key={column}
          role="columnheader"
          aria-sort={column === sort.column ? sort.direction : undefined}
          style={tableStyles[column]}
        >
          <Touchable onPress={() => onSort(toggleSort(sort, column))} style={styles.sortButton}>
            <Text variant="captionStrong" color={column === sort.column ? 'text' : 'textSecondary'}>
              {t(`gear.table.columns.${column}`)}
            </Text>
            {column === sort.column && <Icon name={SORT_ICONS[sort.direction]} size={12} />}
          </Touchable>
        </View>
      ))}
      {isEditable && (
        <View role="columnheader" style={tableStyles.actions}>
          <Text variant="captionStrong" color="textSecondary">
            {t('gear.table.columns.actions')}
          </Text>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_HEIGHT.small,
  },
});
