import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/styles/tokens/colors';
import type { ItemState } from '@/types/models';

const STATE_TONES: Record<ItemState, Tone> = {
  available: 'success',
  on_loan: 'warning',
  retired: 'neutral',
};

interface ItemStatusChipProps {
  state: ItemState;
  holderName?: string;
}

export const ItemStatusChip = memo(function ItemStatusChip({
  state,
  holderName,
}: ItemStatusChipProps): ReactElement {
  const { t } = useTranslation();
  const label = holderName
    ? t('common.onLoanTo', { name: holderName })
    : t(`common.itemState.${state}`);
  return <Chip label={label} tone={STATE_TONES[state]} />;
});
