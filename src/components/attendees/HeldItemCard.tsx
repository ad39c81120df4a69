import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPeriod } from '@/components/items/formatPeriod';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { SyncChips, type SyncFlags } from '@/components/sync/SyncChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import type { HeldItem } from '@/domain/attendeeLoans';
import { getDurationMs } from '@/domain/loanHistory';
import { formatDuration } from '@/i18n/formatDuration';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';
import { joinDetails } from '@/utils/text';

export interface HolderActions {
  checkInItems: (items: readonly Item[]) => void;
  swapItems: (items: readonly Item[]) => void;
}

interface HeldItemCardProps extends HeldItem, SyncFlags {
  displayName: string;
  nowMs: number;
  /** Omitted in a closed event. */
  actions?: HolderActions;
}

function describeOpenLoan(startedAt: string, nowMs: number): string {
  const period = { startedAt, endedAt: null };
  return joinDetails(formatPeriod(period), formatDuration(getDurationMs(period, nowMs)));
}

export const HeldItemCard = memo(function HeldItemCard({
  item,
  heldSince,
  displayName,
  nowMs,
  actions,
  ...syncFlags
}: HeldItemCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'tonal', size: 'small', style: styles.button } as const;

  return (
    <Card variant="goldEdge" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Item', { eventId: item.eventId, itemId: item.id })}
        style={styles.summary}
      >
        <RowContent
          title={displayName}
          subtitle={heldSince ? describeOpenLoan(heldSince, nowMs) : undefined}
          leading={<ItemThumbnail item={item} />}
        >
          <ChipRow>
            <SyncChips {...syncFlags} />
          </ChipRow>
        </RowContent>
      </Touchable>
      {actions && (
        <View style={styles.buttons}>
          <Button
            icon="arrow-down"
            label={t('loans.checkIn')}
            aria-label={t('loans.checkInItem', { name: displayName })}
            onPress={() => actions.checkInItems([item])}
            {...buttonProps}
          />
          <Button
            icon="swap-horizontal"
            label={t('loans.swap')}
            aria-label={t('loans.swapItem', { name: displayName })}
            onPress={() => actions.swapItems([item])}
            {...buttonProps}
          />
        </View>
      )}
    </Card>
  );
});

// The buttons stand beside the summary where both bases fit, and otherwise fill a row of their own.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: SPACING.md,
    padding: SPACING.md,
  },
  summary: { flexBasis: 240, flexGrow: 100, flexShrink: 1 },
  buttons: { flexBasis: 240, flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 112 },
});
