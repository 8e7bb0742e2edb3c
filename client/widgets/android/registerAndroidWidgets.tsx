import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from "react-native-android-widget";

import type { Services } from "@/services";

import { handleWidgetTask } from "./handleWidgetTask";
import { WidgetConfigurationRoot } from "./WidgetConfigurationRoot";

/** Call it from the entry file: Android starts both without the app's root component. */
export function registerAndroidWidgets(services: Services): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
  registerWidgetConfigurationScreen((props) => (
    <WidgetConfigurationRoot services={services} {...props} />
  ));
}
