import { type ReactElement, useState } from 'react';

import { HiddenWhileCovered } from '@/components/ui/HiddenWhileCovered';
import { BackGestureContext } from '@/contexts/BackGestureContext';
import { capabilities } from '@/platform/capabilities/capabilities';
import { AssignItemsScreen } from '@/screens/AssignItemsScreen';
import { AttendeeEditorScreen } from '@/screens/AttendeeEditorScreen';
import { EventEditorScreen } from '@/screens/EventEditorScreen';
import { EventScreen } from '@/screens/EventScreen';
import { EventsScreen } from '@/screens/EventsScreen';
import { GearCheckScreen } from '@/screens/GearCheckScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { ItemEditorScreen } from '@/screens/ItemEditorScreen';
import { ItemScreen } from '@/screens/ItemScreen';
import { LabelSheetScreen } from '@/screens/LabelSheetScreen';
import { MyGearScreen } from '@/screens/MyGearScreen';
import { PasteNamesScreen } from '@/screens/PasteNamesScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PersonScreen } from '@/screens/PersonScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ReportScreen } from '@/screens/ReportScreen';
import { ScannerScreen } from '@/screens/ScannerScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SyncStatusScreen } from '@/screens/SyncStatusScreen';
import { TermsScreen } from '@/screens/TermsScreen';

import { Stack } from './Stack';
import { useScreenOptions } from './useScreenOptions';

export function SignedInNavigator(): ReactElement {
  const screenOptions = useScreenOptions();
  const [isSwipingBack, setIsSwipingBack] = useState(false);
  // Without an animation, a detached screen gets `display: none`. Its virtualised list would then
  // measure each row as 0 high, render all of them and lose its scroll position.
  const isAnimated = capabilities.hasScreenTransitions && screenOptions.animation !== 'none';
  return (
    <BackGestureContext value={isSwipingBack}>
      <Stack.Navigator
        screenOptions={{ ...screenOptions, detachPreviousScreen: isAnimated }}
        screenLayout={({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>}
        screenListeners={{
          gestureStart: () => setIsSwipingBack(true),
          gestureEnd: () => setIsSwipingBack(false),
          gestureCancel: () => setIsSwipingBack(false),
        }}
      >
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="MyGear" component={MyGearScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="AttendeeEditor" component={AttendeeEditorScreen} />
        <Stack.Screen name="PasteNames" component={PasteNamesScreen} />
        <Stack.Screen name="AssignItems" component={AssignItemsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="GearCheck" component={GearCheckScreen} />
        <Stack.Screen name="LabelSheet" component={LabelSheetScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </BackGestureContext>
  );
}
