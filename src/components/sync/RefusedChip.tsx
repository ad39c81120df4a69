import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

export function RefusedChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t('common.notSaved')} tone="danger" icon="alert-circle" />;
}
