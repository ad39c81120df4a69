import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { SyncChips } from '@/components/sync/SyncChips';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ItemsHandler } from '@/hooks/useGearTableActions';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

import type { GearRowProps } from '../gearRowProps';
import { TableCheckbox } from './TableCheckbox';
import { tableStyles } from './tableStyles';
import type { LoanHandlers } from './types';

interface GearTableRowProps extends GearRowProps, LoanHandlers {
  height: number;
  isEditable: boolean;
  isSelected: boolean;
  onToggle: (itemId: string) => void;
}

export const GearTableRow = memo(function GearTableRow({
  item,
  displayName,
  holderName,
  height,
  isEditable,
  isSelected,
  onToggle,
  onLend,
  onCheckIn,
  ...syncFlags
}: GearTableRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles(createStyles);

  function renderAction(label: string, onPress: ItemsHandler): ReactElement {
    return (
      <Button
        variant="tonal"
        size="small"
        label={label}
        aria-label={t('gear.table.itemAction', { action: label, name: displayName })}
        onPress={() => onPress([item])}
      />
    );
  }

  return (
    <View
      role="row"
      style={[tableStyles.row, styles.row, isSelected && styles.selectedRow, { minHeight: height }]}
    >
      <View role="cell">
        <TableCheckbox
          label={t('gear.table.selectItem', { name: displayName })}
          isChecked={isSelected}
          onPress={() => onToggle(item.id)}
        />
      </View>
      <View role="cell" style={tableStyles.name}>
        <Touchable
          feedback="background"
          onPress={() => navigate('Item', { eventId: item.eventId, itemId: item.id })}
          style={styles.link}
        >
          <ItemThumbnail item={item} size={36} />
          <View style={styles.titles}>
            <Text variant="label" numberOfLines={item.makeModel ? 1 : 2}>
              {item.name}
            </Text>
            {item.makeModel ? (
              <Text variant="detail" color="textSecondary" numberOfLines={1}>
                {item.makeModel}
              </Text>
            ) : null}
          </View>
        </Touchable>
      </View>
      <View role="cell" style={tableStyles.labelCode}>
        <Text variant="caption" color="textSecondary" isMonospace>
          {item.labelCode}
        </Text>
      </View>
      <View role="cell" style={tableStyles.status}>
        <ChipRow>
          <ItemStatusChip state={item.state} holderName={holderName} />
          <SyncChips {...syncFlags} />
        </ChipRow>
      </View>
      {isEditable && (
        <View role="cell" style={tableStyles.actions}>
          {item.state === 'on_loan' && renderAction(t('loans.swap'), onLend)}
          {/* One element for both labels, so that it keeps the keyboard focus after a handover. */}
          {item.state === 'on_loan'
            ? renderAction(t('loans.checkIn'), onCheckIn)
            : item.state === 'available' && renderAction(t('loans.checkOut'), onLend)}
        </View>
      )}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { borderTopWidth: 1, borderTopColor: colors.border },
    selectedRow: { backgroundColor: colors.highlight },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: CONTROL_HEIGHT.small,
      marginLeft: -SPACING.xs,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.button,
    },
    titles: { flex: 1 },
  });
