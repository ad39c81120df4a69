import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/RowContent';
import type { EventView } from '@/domain/eventView';
import { filterItems } from '@/domain/gearList';
import type { ScannerModeState } from '@/hooks/useScannerMode';

import { QuickCheckInSummary } from './QuickCheckInSummary';
import { QuickLendSummary } from './QuickLendSummary';

interface ModeSummaryProps {
  view: EventView;
  modeState: ScannerModeState;
}

export function ModeSummary({ view, modeState }: ModeSummaryProps): ReactElement {
  const { t } = useTranslation();
  switch (modeState.mode) {
    case 'quick_lend':
      return <QuickLendSummary view={view} modeState={modeState} />;
    case 'quick_check_in':
      return <QuickCheckInSummary view={view} initialLoanedItems={modeState.initialLoanedItems} />;
    case 'standard':
      return (
        <RowContent
          leading={<IconTile icon="scan-outline" />}
          title={t('scanner.standard.title')}
          subtitle={t('scanner.standard.counts', {
            onLoanCount: view.event.onLoanCount,
            availableCount: filterItems(view.items, 'available').length,
          })}
        />
      );
  }
}
