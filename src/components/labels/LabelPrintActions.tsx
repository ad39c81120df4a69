import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { buildLabelSheetDocument } from '@/documents/labels/labelSheetDocument';
import { getCellCount, type LabelStock } from '@/documents/labels/labelStocks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';
import type { Item } from '@/types/models';
import { waitForNextPaint } from '@/utils/waitForNextPaint';

type OutputMethod = 'printDocument' | 'sharePdf';

interface LabelPrintActionsProps {
  eventName: string;
  items: readonly Item[];
  preferencesState: PrintPreferencesState;
}

export function LabelPrintActions({
  eventName,
  items,
  preferencesState: { preferences, stock, updatePreferences },
}: LabelPrintActionsProps): ReactElement {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const { startCellIndex, offset } = preferences;
  const [lastMethod, setLastMethod] = useState<OutputMethod>();
  // Only the user knows whether the dialog printed anything, so the next cell is a suggestion.
  const [suggestion, setSuggestion] = useState<{ stock: LabelStock; cellIndex: number }>();

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (method: OutputMethod) => {
    setLastMethod(method);
    setSuggestion(undefined);
    await waitForNextPaint();
    await printer[method](
      buildLabelSheetDocument({ eventName, items, stock, startCellIndex, offset }),
    );
    const cellIndex = (startCellIndex + items.length) % getCellCount(stock);
    if (cellIndex !== startCellIndex) setSuggestion({ stock, cellIndex });
  });

  function acceptSuggestion(cellIndex: number): void {
    updatePreferences({ startCellIndex: cellIndex });
    setSuggestion(undefined);
  }

  return (
    <>
      <ErrorBanner title={t('labels.failure')} message={errorMessage} />
      {items.length === 0 && <Banner message={t('labels.noSelection')} />}
      {suggestion?.stock === stock && (
        <Banner
          message={t('labels.startCell.suggestion', { cellNumber: suggestion.cellIndex + 1 })}
          action={{
            label: t('labels.startCell.acceptSuggestion'),
            onPress: () => acceptSuggestion(suggestion.cellIndex),
          }}
        />
      )}
      <ButtonRow>
        {printer.canSharePdf && (
          <Button
            variant="outline"
            icon="share-outline"
            label={t('labels.sharePdf')}
            disabled={items.length === 0}
            isLoading={isRunning && lastMethod === 'sharePdf'}
            onPress={() => runAction('sharePdf')}
          />
        )}
        <Button
          variant="gold"
          icon="print-outline"
          label={t('labels.print', { count: items.length })}
          disabled={items.length === 0}
          isLoading={isRunning && lastMethod === 'printDocument'}
          onPress={() => runAction('printDocument')}
        />
      </ButtonRow>
    </>
  );
}
