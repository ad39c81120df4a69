import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { describeItems } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';

import { ConflictSheet } from './ConflictSheet';

interface ConflictBannerProps {
  view: EventView;
  /** Limits the banner to one item's conflict. */
  itemId?: string;
}

export function ConflictBanner({ view, itemId }: ConflictBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [promptedItemId, setPromptedItemId] = useState<string>();
  const itemIds = [...view.conflictsByItemId.keys()].filter((id) => !itemId || id === itemId);
  if (itemIds.length === 0) return null;

  const conflict = promptedItemId ? view.conflictsByItemId.get(promptedItemId) : undefined;
  const action = {
    label: t('syncStatus.conflict.resolve'),
    onPress: () => setPromptedItemId(itemIds[0]),
  };
  return (
    <>
      <Banner
        tone="danger"
        icon="help-circle"
        message={t('syncStatus.conflict.banner', { subject: describeItems(view, itemIds) })}
        action={view.event.status === 'active' ? action : undefined}
      />
      {conflict && (
        <ConflictSheet
          view={view}
          conflict={conflict}
          onClose={() => setPromptedItemId(undefined)}
        />
      )}
    </>
  );
}
