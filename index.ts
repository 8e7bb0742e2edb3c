import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createDeviceServices } from "@/services/device";
import { registerAndroidWidgets } from "@/widgets/android/registerAndroidWidgets";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
if (Platform.OS === "android") registerAndroidWidgets(services);
