import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getCellCount, LABEL_STOCKS, type LabelSize } from '@/documents/labels/labelStocks';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';

const LABEL_SIZES: LabelSize[] = ['small', 'large'];

interface LabelSizeControlProps {
  preferencesState: PrintPreferencesState;
}

export function LabelSizeControl({
  preferencesState: { preferences, updatePreferences },
}: LabelSizeControlProps): ReactElement {
  const { t } = useTranslation();
  const stocksBySize = LABEL_STOCKS[preferences.paper];
  return (
    <SegmentedControl
      label={t('labels.size.title')}
      options={LABEL_SIZES.map((labelSize) => ({
        value: labelSize,
        label: t(`labels.size.${labelSize}`),
        detail: t('labels.size.perPage', { count: getCellCount(stocksBySize[labelSize]) }),
      }))}
      value={preferences.labelSize}
      onChange={(labelSize) => updatePreferences({ labelSize })}
    />
  );
}
