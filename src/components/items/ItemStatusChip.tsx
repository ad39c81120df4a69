import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { i18n } from '@/i18n/i18n';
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
  const label = holderName
    ? i18n.t('common.onLoanTo', { name: holderName })
    : i18n.t(`common.itemState.${state}`);
  return <Chip label={label} tone={STATE_TONES[state]} />;
});
