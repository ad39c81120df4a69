import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckableRow } from '@/components/ui/CheckableRow';
import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { LABEL_STOCKS, type LabelStock } from '@/documents/labels/labelStocks';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';
import { joinDetails } from '@/utils/text';

interface PaperRowProps extends RowPosition {
  preferencesState: PrintPreferencesState;
}

export function PaperRow({
  preferencesState: { preferences, updatePreferences },
  ...position
}: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stocks = Object.values(LABEL_STOCKS).map((bySize) => bySize[preferences.labelSize]);

  function describeStock({ paper, productName }: LabelStock): string {
    return joinDetails(t(`labels.paper.${paper}`), productName);
  }

  function selectStock({ paper }: LabelStock): void {
    updatePreferences({ paper });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SettingRow
        title={t('labels.paper.title')}
        value={describeStock(LABEL_STOCKS[preferences.paper][preferences.labelSize])}
        onPress={() => setIsSheetOpen(true)}
        {...position}
      />
      {isSheetOpen && (
        <Sheet title={t('labels.paper.title')} onClose={() => setIsSheetOpen(false)}>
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
      )}
    </>
  );
}
