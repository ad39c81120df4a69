import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getSyncFlags, SyncChips } from '@/components/sync/SyncChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

import { ItemStatusChip } from './ItemStatusChip';
import { LabelQrCode } from './LabelQrCode';

const LARGE_CODE_MIN_WINDOW_WIDTH = 375;

export function ItemLabelCard({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusedIds = useRefusedIds();
  const { width, fontScale } = useWindowDimensions();
  const { id, eventId, labelCode } = item;
  const isNarrow = width < LARGE_CODE_MIN_WINDOW_WIDTH;

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <LabelQrCode labelCode={labelCode} moduleSize={isNarrow ? 4 : 5} />
      <View style={[styles.summary, { flexBasis: 120 * fontScale }]}>
        <ChipRow>
          {item.deletedAt ? (
            <Chip label={t('common.deleted')} tone="neutral" icon="trash-outline" />
          ) : (
            <ItemStatusChip
              state={item.state}
              holderName={getAttendeeDisplayName(view, item.holderId)}
            />
          )}
          <SyncChips {...getSyncFlags(view, id, refusedIds)} />
        </ChipRow>
        <Text selectable variant="heading" isMonospace>
          {labelCode}
        </Text>
        {!item.deletedAt && (
          <Button
            variant="tonal"
            size="small"
            icon="print-outline"
            label={t('item.printLabel')}
            onPress={() => navigation.navigate('LabelSheet', { eventId, labelCodes: [labelCode] })}
            style={styles.printButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.sm },
  narrowCard: { gap: SPACING.sm },
  summary: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
  printButton: { alignSelf: 'flex-start' },
});
