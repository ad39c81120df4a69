import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

type Linking = LinkingOptions<RootStackParamList>;

const PREFIXES = ['kitroll://'];
const LEGAL_PATHS = { Terms: 'terms', Privacy: 'privacy' };
const EVENT_PATHS = {
  path: 'events/:eventId',
  screens: { Gear: 'gear', People: 'people', Activity: 'activity' },
};

/** An unknown path leads to the first screen. A browser's Back reaches one after signing in or out. */
const getStateOrFirstScreen: typeof getStateFromPath = (path, options) =>
  getStateFromPath(path, options) ?? { routes: [{ name: String(options?.initialRouteName) }] };

export const signedOutLinking: Linking = {
  prefixes: PREFIXES,
  getStateFromPath: getStateOrFirstScreen,
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      PasswordReset: 'reset-password',
      ...LEGAL_PATHS,
    },
  },
};

export function getEventId(route: { params?: object } | undefined): string | undefined {
  return (route?.params as { eventId?: string } | undefined)?.eventId;
}

/** Puts the Event screen under a linked screen of that event, so that Back leads to it. */
const getStateWithEventRoute: typeof getStateFromPath = (path, options) => {
  const state = getStateOrFirstScreen(path, options);
  const [homeRoute, linkedRoute] = state?.routes ?? [];
  const eventId = getEventId(linkedRoute);
  if (!homeRoute || !linkedRoute || !eventId || linkedRoute.name === 'Event') return state;
  return { index: 2, routes: [homeRoute, { name: 'Event', params: { eventId } }, linkedRoute] };
};

export const signedInLinking: Linking = {
  prefixes: PREFIXES,
  getStateFromPath: getStateWithEventRoute,
  config: {
    initialRouteName: 'Events',
    screens: {
      Events: '',
      EventEditor: 'event-editor/:eventId?',
      Event: EVENT_PATHS,
      Item: 'events/:eventId/items/:itemId',
      ItemEditor: 'events/:eventId/item-editor/:itemId?',
      MyGear: 'events/:eventId/my-gear',
      Person: 'events/:eventId/attendees/:attendeeId',
      AssignItems: 'events/:eventId/attendees/:attendeeId/assign',
      AttendeeEditor: 'events/:eventId/attendee-editor/:attendeeId?',
      PasteNames: 'events/:eventId/paste-names',
      Import: 'events/:eventId/import/:kind(items|attendees)',
      Scanner: 'events/:eventId/scan',
      GearCheck: 'events/:eventId/gear-check',
      LabelSheet: {
        path: 'events/:eventId/labels',
        // Codes with a separator that needs no escaping keep the URL of 500 labels under 5 kB.
        parse: { labelCodes: (text) => text.split('-') },
        stringify: { labelCodes: (labelCodes) => labelCodes?.join('-') ?? '' },
      },
      Report: 'events/:eventId/report',
      Paywall: 'subscribe',
      Settings: 'settings',
      SyncStatus: 'sync',
      ...LEGAL_PATHS,
    },
  },
};

/** Returns undefined when the navigator should take its state from the current URL. */
export function buildInitialState(
  linkedPath: string | null,
  startsOnPaywall: boolean,
): InitialState | undefined {
  const linkedState = linkedPath
    ? getStateWithEventRoute(linkedPath, signedInLinking.config)
    : undefined;
  if (!startsOnPaywall) return linkedState;
  const linkedRoutes = linkedState?.routes.filter(({ name }) => name !== 'Paywall');
  return { routes: [...(linkedRoutes ?? [{ name: 'Events' }]), { name: 'Paywall' }] };
}
