import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";
import { cpSync } from "node:fs";
import path from "node:path";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

/** A restore holds two journals at once, and 100,000 entries with full notes take about 100 MB. */
const ASYNC_STORAGE_SIZE_MB = 256;
const WIDGET_FONT_DIRECTORY = "targets/widgets/Fonts";

/** expo-notifications always adds the push entitlement, but reminders are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });

/** The app is in English. Android would mirror its keypad and charts on an Arabic or Hebrew phone. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });

/** Copies the Android widgets' fonts into the iOS widget target, whose files Xcode bundles. */
const withIosWidgetFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const { fonts = [] }: WithAndroidWidgetsParams = modConfig.plugins?.find(
        ([name]) => name === "react-native-android-widget",
      )?.[1];
      for (const font of fonts) {
        const outputPath = path.join(projectRoot, WIDGET_FONT_DIRECTORY, path.basename(font));
        cpSync(path.join(projectRoot, font), outputPath);
      }
      return modConfig;
    },
  ]);

/** Must be first in app.json's `plugins`, because mods run in reverse order. */
const withNativeConfiguration: ConfigPlugin = (config) =>
  withIosWidgetFonts(withLeftToRightLayout(withAsyncStorageSize(withoutPushEntitlement(config))));

export default withNativeConfiguration;
