import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getDurationMs, type HoldingPeriod } from '@/domain/loanHistory';
import { formatDuration } from '@/i18n/formatDuration';

import { formatPeriod } from './formatPeriod';
import { LoanNotes } from './LoanNotes';

interface HoldingPeriodRowProps extends Omit<ListRowProps, 'subtitle' | 'trailing' | 'children'> {
  period: HoldingPeriod;
  nowMs: number;
}

export function HoldingPeriodRow({
  period,
  nowMs,
  ...rowProps
}: HoldingPeriodRowProps): ReactElement {
  return (
    <ListRow
      subtitle={formatPeriod(period)}
      trailing={
        <Text variant="detail" color="textSecondary">
          {formatDuration(getDurationMs(period, nowMs))}
        </Text>
      }
      isHighlighted={period.endedAt === null}
      {...rowProps}
    >
      <LoanNotes notes={period.notes} />
    </ListRow>
  );
}
