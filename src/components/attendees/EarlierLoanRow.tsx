import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { LoanNotes } from '@/components/items/LoanNotes';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import type { EarlierLoan } from '@/domain/attendeeLoans';
import { getDurationMs } from '@/domain/loanHistory';
import { formatDay } from '@/i18n/formatDate';
import { formatDuration } from '@/i18n/formatDuration';
import { joinDetails } from '@/utils/text';

interface EarlierLoanRowProps extends EarlierLoan, RowPosition {
  displayName: string;
  /** Empty if the loan ended with a check-in. */
  nextHolderName: string;
  nowMs: number;
}

export const EarlierLoanRow = memo(function EarlierLoanRow({
  item,
  period,
  displayName,
  nextHolderName,
  nowMs,
  ...position
}: EarlierLoanRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={displayName}
      subtitle={joinDetails(
        formatDay(period.startedAt),
        formatDuration(getDurationMs(period, nowMs)),
        nextHolderName && t('person.passedTo', { name: nextHolderName }),
      )}
      leading={<IconTile icon={CATEGORY_ICONS[item.category]} tone="neutral" />}
      onPress={() => navigation.navigate('Item', { eventId: item.eventId, itemId: item.id })}
      {...position}
    >
      <LoanNotes notes={period.notes} />
    </ListRow>
  );
});
