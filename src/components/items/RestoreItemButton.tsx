import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';
import { showToast } from '@/platform/feedback';
import type { Item } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

export function RestoreItemButton({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const { updateItem } = useCommands();
  const { runAction, errorMessage } = useAsyncAction(async () => {
    // This button appears under the sheet's Retire button.
    if (isHandlingSecondTap()) return;
    await updateItem(item.eventId, item.id, { isRetired: false });
    const name = getItemDisplayName(view, item.id);
    showToast({ tone: 'success', title: t('item.restore.done', { name }) });
  });

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button icon="refresh" label={t('item.restore.action')} onPress={runAction} />
    </>
  );
}
