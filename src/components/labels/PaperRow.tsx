import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowPosition } from '@/components/ui/ListRow';
import { SettingRow } from '@/components/ui/SettingRow';
import type { LabelStock } from '@/documents/labels/labelStocks';

import { describeStock } from './describeStock';

interface PaperRowProps extends RowPosition {
  stock: LabelStock;
  onPress: () => void;
}

export function PaperRow({ stock, ...rowProps }: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  return <SettingRow title={t('labels.paper.title')} value={describeStock(stock)} {...rowProps} />;
}
