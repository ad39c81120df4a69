import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckableRow } from '@/components/ui/CheckableRow';
import { getRowPosition } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { LABEL_STOCKS, type LabelStock } from '@/documents/labels/labelStocks';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';

import { describeStock } from './describeStock';

interface PaperSheetProps {
  preferencesState: PrintPreferencesState;
  onClose: () => void;
}

export function PaperSheet({
  preferencesState: { preferences, updatePreferences },
  onClose,
}: PaperSheetProps): ReactElement {
  const { t } = useTranslation();
  const stocks = Object.values(LABEL_STOCKS).map((bySize) => bySize[preferences.labelSize]);

  function selectStock({ paper }: LabelStock): void {
    updatePreferences({ paper });
    onClose();
  }

  return (
    <Sheet title={t('labels.paper.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('labels.paper.title')}>
        {stocks.map((stock, index) => (
          <CheckableRow
            key={stock.paper}
            role="radio"
            isChecked={stock.paper === preferences.paper}
            title={describeStock(stock)}
            subtitle={t('labels.paper.labelDimensions', {
              width: stock.labelWidth,
              height: stock.labelHeight,
            })}
            isHighlighted={stock.paper === preferences.paper}
            onPress={() => selectStock(stock)}
            {...getRowPosition(index, stocks.length)}
          />
        ))}
      </View>
    </Sheet>
  );
}
