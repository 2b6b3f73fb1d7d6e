import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '../types';
import type { ReportRoutes } from './reportRoutes';
import type { ScanRoutes } from './scanRoutes';

export type TabRoutes = {
  Album: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootRoutes = ScanRoutes &
  ReportRoutes & {
    SignIn: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** Lists all notes unless `category` is given. */
    NoteList: {
      category?: Category;
      country?: string;
      decade?: number;
      isSearching?: boolean;
    };
    Paywall: undefined;
    Plan: undefined;
    Currency: undefined;
    RecoveryEmail: undefined;
    RestoreAlbum: undefined;
    Export: undefined;
    StoredData: undefined;
    Licenses: undefined;
  };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
