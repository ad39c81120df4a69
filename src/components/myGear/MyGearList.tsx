import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemSelectionList } from '@/components/items/ItemSelectionList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { describeReuseWarning } from '@/domain/labelReuse';
import type { MyGear } from '@/hooks/useMyGear';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

import { GearSourcePicker } from './GearSourcePicker';

export function MyGearList({ myGear }: { myGear: MyGear }): ReactElement {
  const { t } = useTranslation();
  const { items, warnings, selection, source } = myGear;
  const warningCount = items.filter((item) => warnings.has(item.labelCode)).length;

  function renderWarning(item: Item): ReactElement | null {
    const warning = warnings.get(item.labelCode);
    if (!warning) return null;
    return (
      <Text variant="label" color="warning">
        {describeReuseWarning(warning)}
      </Text>
    );
  }

  const header = (
    <>
      {source.events.length > 1 && (
        <GearSourcePicker
          events={source.events}
          sourceEvent={source.selectedEvent}
          onChange={source.selectEvent}
        />
      )}
      {source.status === 'error' && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('myGear.source.incomplete')}
        />
      )}
      {warningCount > 0 && (
        <Banner tone="warning" message={t('myGear.warningCount', { count: warningCount })} />
      )}
    </>
  );

  if (items.length > 0) {
    return (
      <ItemSelectionList items={items} selection={selection} renderDetail={renderWarning}>
        {header}
      </ItemSelectionList>
    );
  }
  return (
    <ScrollContent gap={SPACING.md}>
      {header}
      {source.status === 'loading' ? (
        <SkeletonRows />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={t('myGear.empty.source.title')}
          message={t('myGear.empty.source.message')}
        >
          <Button
            variant="tonal"
            label={t('myGear.empty.source.action')}
            onPress={() => source.selectEvent(null)}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
