import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useDeferredValue } from 'react';

import { ActivityTab } from '@/components/activityTab/ActivityTab';
import { GearTab } from '@/components/gearTab/GearTab';
import { PeopleTab } from '@/components/peopleTab/PeopleTab';
import { HiddenWhileCovered } from '@/components/ui/HiddenWhileCovered';
import { PausedWhileHidden } from '@/components/ui/PausedWhileHidden';
import type { EventView } from '@/domain/eventView';
import { capabilities } from '@/platform/capabilities/capabilities';
import type { EventTabParamList } from '@/types/navigation';

import { EventTabBar } from './EventTabBar';

const Tab = createBottomTabNavigator<EventTabParamList>();

const TABS = [
  { name: 'Gear', Content: GearTab },
  { name: 'People', Content: PeopleTab },
  { name: 'Activity', Content: ActivityTab },
] as const;

interface EventTabsProps {
  view: EventView;
  /** Shown under the tab bar. */
  banner: ReactElement | null;
}

export function EventTabs({ view, banner }: EventTabsProps): ReactElement {
  // The first frame holds only the selected tab. The others then render in the background.
  const isLazy = useDeferredValue(false, true);
  return (
    <Tab.Navigator
      // A browser's Back steps through the tabs, whereas Android's leaves the event.
      backBehavior={capabilities.hasBrowserHistory ? 'history' : 'none'}
      screenOptions={{
        headerShown: false,
        lazy: isLazy,
        tabBarPosition: 'top',
        title: view.event.name,
      }}
      tabBar={(tabBarProps) => (
        <>
          <EventTabBar {...tabBarProps} />
          {banner}
        </>
      )}
    >
      {TABS.map(({ name, Content }) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <HiddenWhileCovered>
              <PausedWhileHidden>
                <Content view={view} />
              </PausedWhileHidden>
            </HiddenWhileCovered>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
