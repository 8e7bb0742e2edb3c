import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { BrowserRoot } from "./browser/BrowserRoot";
import { DevApp } from "./DevApp";
import { createPhoneEnvironment } from "./phoneEnvironment";

if (Platform.OS === "web") {
  registerRootComponent(BrowserRoot);
} else {
  const environment = createPhoneEnvironment();
  registerRootComponent(() => createElement(DevApp, { environment }));
}
