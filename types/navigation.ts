import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinate, ImportKind, Shift } from './api.gen';

export type AdminTabParams = {
  Routes: undefined;
  Places: undefined;
  Map: undefined;
  Team: { isInviting?: boolean } | undefined;
  Alerts: undefined;
};

export type WorkerTabParams = {
  MyHours: undefined;
  Today: { upcomingDate?: string } | undefined;
  Profile: undefined;
};

/** Every `date`, `from` and `to` is a calendar date in the company's time zone. */
export type RootStackParams = {
  // Signed out
  Welcome: undefined;
  SignIn: undefined;
  Code: { email: string };

  // Signed in, without a company
  CompanyChoice: undefined;
  CompanySetup: undefined;
  Join: { code?: string } | undefined;

  // Admin
  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
  WorkerDetail: { membershipId: string };
  PlaceEditor: { placeId?: string; coordinate?: Coordinate } | undefined;
  RoutePlanner: { membershipId: string; date: string };
  Import: { kind: ImportKind; date?: string };
  Timesheets: undefined;
  MemberTimesheet: { membershipId: string; from: string; to: string };
  ShiftEditor: { membershipId: string; shift?: Shift };
  Plan: undefined;
  Support: undefined;

  // Worker
  WorkerTabs: NavigatorScreenParams<WorkerTabParams> | undefined;
  LocationDisclosure: undefined;
  StopDetail: { stopId: string; date: string };

  // Admin and worker
  History: { membershipId?: string; date?: string } | undefined;

  // Any signed-in user
  Settings: undefined;
  Help: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type ScreenParams = RootStackParams & AdminTabParams & WorkerTabParams;
export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = Name extends keyof RootStackParams
  ? NativeStackScreenProps<RootStackParams, Name>
  : Name extends keyof AdminTabParams
    ? CompositeScreenProps<BottomTabScreenProps<AdminTabParams, Name>, NativeStackScreenProps<RootStackParams>>
    : Name extends keyof WorkerTabParams
      ? CompositeScreenProps<BottomTabScreenProps<WorkerTabParams, Name>, NativeStackScreenProps<RootStackParams>>
      : never;

// React Navigation types useNavigation through this global interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
