import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { describeItems } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';

import { useConflictPrompt } from './ConflictPrompt';

interface ConflictBannerProps {
  view: EventView;
  /** Limits the banner to one item's conflict. */
  itemId?: string;
}

export function ConflictBanner({ view, itemId }: ConflictBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const openConflictSheet = useConflictPrompt();
  const itemIds = [...view.conflictsByItemId.keys()].filter((id) => !itemId || id === itemId);
  const [firstItemId] = itemIds;
  if (!firstItemId) return null;

  const action = {
    label: t('syncStatus.conflict.resolve'),
    onPress: () => openConflictSheet(firstItemId),
  };
  return (
    <Banner
      tone="danger"
      icon="help-circle"
      message={t('syncStatus.conflict.banner', { subject: describeItems(view, itemIds) })}
      action={view.event.status === 'active' ? action : undefined}
    />
  );
}
