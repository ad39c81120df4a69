import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowPosition } from '@/components/ui/ListRow';
import { SettingRow } from '@/components/ui/SettingRow';
import { LABEL_STOCKS } from '@/documents/labels/labelStocks';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';

import { describeStock } from './describeStock';

interface PaperRowProps extends RowPosition {
  preferencesState: PrintPreferencesState;
  onPress: () => void;
}

export function PaperRow({ preferencesState, ...rowProps }: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  const { paper, labelSize } = preferencesState.preferences;
  return (
    <SettingRow
      title={t('labels.paper.title')}
      value={describeStock(LABEL_STOCKS[paper][labelSize])}
      {...rowProps}
    />
  );
}
