import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

type Linking = LinkingOptions<RootStackParamList>;

const PREFIXES = ['kitroll://'];
const LEGAL_PATHS = { Terms: 'terms', Privacy: 'privacy' };
const EVENT_PATHS = {
  path: 'events/:eventId',
  screens: { Gear: 'gear', People: 'people', Activity: 'activity' },
};

export const signedOutLinking: Linking = {
  prefixes: PREFIXES,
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
  const state = getStateFromPath(path, options);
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
        parse: { itemIds: (text) => text.split(',') },
        stringify: { itemIds: (itemIds) => itemIds?.join(',') ?? '' },
      },
      Report: 'events/:eventId/report',
      Paywall: 'subscribe',
      Settings: 'settings',
      SyncStatus: 'sync',
      ...LEGAL_PATHS,
    },
  },
};
