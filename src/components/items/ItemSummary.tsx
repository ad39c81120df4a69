import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConflictBanner } from '@/components/sync/ConflictBanner';
import { DetailList } from '@/components/ui/DetailList';
import type { EventView } from '@/domain/eventView';
import { getTotalDurationMs, groupIntoLoans, type HoldingPeriod } from '@/domain/loanHistory';
import { formatDuration } from '@/i18n/formatDuration';
import { SPACING } from '@/styles/tokens/layout';
import { HEADER_TITLE_LENGTH } from '@/styles/tokens/typography';
import type { Item } from '@/types/models';

import { ItemLabelCard } from './ItemLabelCard';
import { ItemPhoto } from './ItemPhoto';

interface ItemSummaryProps {
  view: EventView;
  item: Item;
  /** Oldest first. */
  periods: readonly HoldingPeriod[];
  nowMs: number;
  mainButtons: ReactNode;
}

export function ItemSummary({
  view,
  item,
  periods,
  nowMs,
  mainButtons,
}: ItemSummaryProps): ReactElement {
  const { t } = useTranslation();
  const loanCount = groupIntoLoans(periods).length;
  const duration = formatDuration(getTotalDurationMs(periods, nowMs));
  const details = [
    ...(item.name.length > HEADER_TITLE_LENGTH
      ? [{ label: t('item.fields.name'), value: item.name }]
      : []),
    { label: t('item.fields.makeModel'), value: item.makeModel },
    { label: t('item.fields.serial'), value: item.serial },
    {
      label: t('item.fields.loans'),
      value: loanCount > 0 ? t('item.loanSummary', { loanCount, duration }) : t('item.noLoans'),
    },
    ...(item.notes ? [{ label: t('item.fields.notes'), value: item.notes }] : []),
  ];

  return (
    <View style={styles.summary}>
      <ConflictBanner view={view} itemId={item.id} />
      <ItemLabelCard view={view} item={item} />
      {mainButtons}
      <DetailList details={details} placeholder={t('item.notSet')} />
      <ItemPhoto item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
