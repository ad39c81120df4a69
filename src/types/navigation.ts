import type { StackScreenProps } from '@react-navigation/stack';

import type { ImportKind } from './imports';

export type EventTabParamList = {
  Gear: undefined;
  People: undefined;
  Activity: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  PasswordReset: { email?: string } | undefined;
  Terms: undefined;
  Privacy: undefined;

  Events: undefined;
  Paywall: undefined;
  Settings: undefined;
  SyncStatus: undefined;
  EventEditor: { eventId?: string } | undefined;

  Event: { eventId: string; screen?: keyof EventTabParamList };
  Item: { eventId: string; itemId: string };
  ItemEditor: { eventId: string; itemId?: string; labelCode?: string };
  MyGear: { eventId: string };
  Person: { eventId: string; attendeeId: string };
  AttendeeEditor: { eventId: string; attendeeId?: string };
  PasteNames: { eventId: string };
  AssignItems: { eventId: string; attendeeId: string };
  Import: { eventId: string; kind: ImportKind };
  Scanner: { eventId: string };
  GearCheck: { eventId: string };
  LabelSheet: { eventId: string; labelCodes?: string[] };
  Report: { eventId: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
