import { memo, type ReactElement } from 'react';

import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { useGearSearch } from '@/hooks/useGearSearch';

import { GearList } from './GearList';
import { NoGear } from './NoGear';

export const GearTab = memo(function GearTab({ view }: { view: EventView }): ReactElement {
  const search = useGearSearch(view);
  if (view.items.length === 0) {
    return (
      <ScrollContent hasFloatingButton>
        <NoGear event={view.event} />
      </ScrollContent>
    );
  }
  return <GearList view={view} search={search} />;
});
