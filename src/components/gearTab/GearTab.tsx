import { memo, type ReactElement } from 'react';

import { HoldingsLayout } from '@/components/peopleTab/HoldingsLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { useGearSearch } from '@/hooks/useGearSearch';
import { useLayout } from '@/hooks/useLayout';

import { GearList } from './GearList';
import { NoGear } from './NoGear';
import { GearTablePane } from './table/GearTablePane';

export const GearTab = memo(function GearTab({ view }: { view: EventView }): ReactElement {
  const { isWide } = useLayout();
  const search = useGearSearch(view);
  if (view.items.length === 0) {
    return (
      <ScrollContent hasFloatingButton>
        <NoGear event={view.event} />
      </ScrollContent>
    );
  }
  if (!isWide) return <GearList view={view} search={search} />;
  return (
    <HoldingsLayout view={view}>
      <GearTablePane view={view} search={search} />
    </HoldingsLayout>
  );
});
