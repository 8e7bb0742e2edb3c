import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CalendarScreen } from "@/screens/calendar/CalendarScreen";
import { GoalsScreen } from "@/screens/goals/GoalsScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { InsightsScreen } from "@/screens/insights/InsightsScreen";

import { loadLessonsScreen } from "./lazyScreens";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="Lessons" getComponent={loadLessonsScreen} />
    </Tab.Navigator>
  );
}
