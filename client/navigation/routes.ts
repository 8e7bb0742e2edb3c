import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { IsoMonth } from "@/domain/dates";
import type { EntryPreset } from "@/domain/entryDraft";
import type { MoneyList } from "@/domain/schemas/list";

export type TabParamList = {
  Home: undefined;
  Calendar: { listId?: string; month?: IsoMonth } | undefined;
  Insights: { listId?: string } | undefined;
  Goals: undefined;
  Lessons: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ListDetail: { listId: string };
  /** Creates a list when `listId` is omitted. */
  ListEditor: { listId: string } | undefined;
  /** `listEditor` is set when that screen is underneath. A save then closes both. */
  ResetPreview: { editedList: MoneyList; listEditor?: { isPinned: boolean } };
  EntryEditor: { listId: string; entryId?: string; preset?: EntryPreset };
  CheckPurchase: { listId: string };
  MatchWallet: { listId: string };
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<"Tabs">
>;

/** For navigation that starts outside a screen, such as a link or a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
