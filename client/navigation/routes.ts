import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { IsoMonth } from "@/domain/dates";
import type { ContributionType } from "@/domain/forms/contributionDraft";
import type { EntryPreset } from "@/domain/forms/entryDraft";
import type { ActiveJarPlan } from "@/domain/jarPlans";
import type { MoneyList } from "@/domain/schemas/list";

export type TabParamList = {
  Home: undefined;
  /** `currency` shows every list of that currency instead of `listId`. */
  Calendar: { listId?: string; currency?: string; month?: IsoMonth } | undefined;
  Insights: { listId?: string } | undefined;
  Goals: undefined;
  Lessons: undefined;
};

/** An editor creates a record when that record's id is omitted. */
export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ListDetail: { listId: string };
  ListEditor: { listId: string } | undefined;
  /** `listEditor` is set when that screen is underneath. A save then closes both. */
  ResetPreview: { editedList: MoneyList; listEditor?: { isPinned: boolean } };
  Jars: { listId: string };
  JarPlanEditor: { listId: string; plan: ActiveJarPlan };

  EntryEditor: { listId: string; entryId?: string; preset?: EntryPreset };
  CheckPurchase: { listId: string };
  MatchWallet: { listId: string };
  History: { listId: string };

  /** `isJustReached` plays the celebration. */
  GoalDetail: { goalId: string; isJustReached?: boolean };
  GoalEditor: { goalId: string } | undefined;
  ContributionEditor: { goalId: string; contributionId?: string; type?: ContributionType };

  SavingIdeas: undefined;
  Reader: { contentId: string };
  Quotes: undefined;

  Settings: undefined;
  Reminders: undefined;
  WidgetHelp: undefined;
  About: undefined;

  Paywall: undefined;
  Subscription: undefined;
  PlusTerms: undefined;

  PlusTools: undefined;
  Bills: undefined;
  BillEditor: { billId: string } | undefined;
  Forecast: undefined;
  YearInView: undefined;
  /** The Calendar as a pushed screen, so that Back returns to Year in View. */
  CalendarMonth: TabParamList["Calendar"];
  MoneyStory: undefined;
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
