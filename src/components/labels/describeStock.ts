import type { LabelStock } from '@/documents/labels/labelStocks';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/utils/text';

export function describeStock({ paper, productName }: LabelStock): string {
  return joinDetails(i18n.t(`labels.paper.${paper}`), productName);
}
