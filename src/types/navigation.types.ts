import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ArchivedStatus } from './benefit.types';

export type TabParamList = {
  Home: undefined;
  Archive: { status: ArchivedStatus } | undefined;
  Settings: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  EmailCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddSheet: undefined;
  PasteText: undefined;
  Confirm:
    | { mode: 'import' }
    | { mode: 'manual' }
    | { mode: 'edit' | 'addAgain'; benefitId: string };
  Detail: { benefitId: string };
  Fullscreen:
    | { content: 'image'; imagePath: string }
    | { content: 'barcode'; payload: string };
  Backup: undefined;
  DeletionCode: { email: string };
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
