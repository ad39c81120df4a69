import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

export function ConflictChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t('syncStatus.conflict.chip')} tone="danger" icon="help-circle" />;
}
