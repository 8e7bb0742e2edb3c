// Runs `expo prebuild` in a temporary copy of the project and checks its output. It needs no SDK.
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, it } from "node:test";

import { FONT_FAMILIES } from "@/constants/typography";

import { PROJECT_ROOT, runExpoTool } from "./project";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins", "targets"];
const FONT_FILE_NAMES = Object.values(FONT_FAMILIES)
  .map((family) => `${family}.ttf`)
  .sort();
const ENTITLEMENTS = { "com.apple.security.application-groups": ["group.app.tuckjar"] };
const ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  // expo-screen-capture registers a callback at startup, which throws without this permission.
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
  "com.android.vending.BILLING",
];

interface ExpoModule {
  packageName: string;
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Returns the directory of the prebuilt copy, which is removed on exit. */
function prebuildProjectCopy(): string {
  const directory = fs.mkdtempSync(path.join(tmpdir(), "tuckjar-prebuild-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(directory, "node_modules"));
  const templatePath = path.join(PROJECT_ROOT, "node_modules/expo/template.tgz");
  runExpoTool("expo", ["prebuild", "--no-install", "--template", templatePath], directory);
  return directory;
}

const outputDirectory = prebuildProjectCopy();

function readOutput(filePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, filePath), "utf8");
}

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readOutput(filePath)) };
}

function listOutputFiles(directory: string): string[] {
  return fs.readdirSync(path.join(outputDirectory, directory)).sort();
}

function runAutolinking<T>(command: string, platform: string): T {
  return JSON.parse(
    runExpoTool("expo-modules-autolinking", [command, "--platform", platform, "--json"]),
  );
}

function listExpoModules(platform: "android" | "apple"): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>("resolve", platform).modules;
}

/** Merges permissions as Gradle does. Manifests of Maven dependencies are not available offline. */
async function listMergedPermissions(sourceDirectories: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    sourceDirectories
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter(fs.existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(elements.map(({ $ }) => $["android:name"]));
  for (const { $ } of elements) if ($["tools:node"] === "remove") names.delete($["android:name"]);
  return [...names].sort();
}

describe("Android project", () => {
  const manifest = readOutput("android/app/src/main/AndroidManifest.xml");
  const expoProjects = listExpoModules("android").flatMap(({ projects }) => projects ?? []);

  function readWidgetProvider(widgetName: string): string {
    return readOutput(
      `android/app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
    );
  }

  it("requests only the permissions in use, including those of linked libraries", async () => {
    const { dependencies } = runAutolinking<ReactNativeConfig>("react-native-config", "android");
    const permissions = await listMergedPermissions([
      path.join(outputDirectory, "android/app"),
      ...expoProjects.map(({ sourceDir }) => sourceDir),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ]);
    assert.deepEqual(permissions, ANDROID_PERMISSIONS);
  });

  it("disables cloud backup", () => assert.match(manifest, /android:allowBackup="false"/));

  it("disables right-to-left layout", () => assert.match(manifest, /android:supportsRtl="false"/));

  it("handles the tuckjar scheme", () => assert.match(manifest, /android:scheme="tuckjar"/));

  it("raises the AsyncStorage size limit", () => {
    assert.match(readOutput("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  it("excludes the barcode scanner", () => {
    assert.match(readOutput("android/gradle.properties"), /barcode-scanner-enabled=false/);
  });

  for (const widgetName of ["MoneyList", "DailyQuote"]) {
    it(`declares the ${widgetName} receiver`, () => {
      assert.match(manifest, new RegExp(`<receiver android:name=".widget.${widgetName}"`));
    });

    it(`updates ${widgetName} every 30 minutes`, () => {
      assert.match(readWidgetProvider(widgetName), /updatePeriodMillis="1800000"/);
    });
  }

  it("configures MoneyList through the configuration activity", () => {
    assert.match(manifest, /<activity android:name=".WidgetConfigurationActivity"/);
    assert.match(
      readWidgetProvider("MoneyList"),
      /configure="app.tuckjar.WidgetConfigurationActivity"/,
    );
    assert.match(readWidgetProvider("MoneyList"), /widgetFeatures="reconfigurable"/);
  });

  it("bundles the widget fonts", () => {
    assert.deepEqual(listOutputFiles("android/app/src/main/assets/fonts"), FONT_FILE_NAMES);
  });

  it("autolinks the billing module", () => {
    const classNames = expoProjects.flatMap(({ modules }) =>
      modules.map(({ classifier }) => classifier),
    );
    assert.ok(classNames.includes("app.tuckjar.storebilling.StoreBillingModule"));
  });
});

describe("iOS project", () => {
  const xcodeProject = readOutput("ios/Tuckjar.xcodeproj/project.pbxproj");
  const infoPlist = readPlist("ios/Tuckjar/Info.plist");

  it("describes only the permissions in use", () => {
    assert.deepEqual(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
      [
        "NSCameraUsageDescription",
        "NSFaceIDUsageDescription",
        "NSLocalNetworkUsageDescription",
        "NSPhotoLibraryUsageDescription",
      ],
    );
  });

  it("strips the dev client's local network permission from a release build", () => {
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  });

  it("keeps no default permission text", () => {
    assert.doesNotMatch(JSON.stringify(infoPlist), /Allow \$\(PRODUCT_NAME\)/);
  });

  it("has no background mode", () => assert.equal(infoPlist.UIBackgroundModes, undefined));

  it("does not share its document directory", () => assert.ok(!infoPlist.UIFileSharingEnabled));

  it("autolinks the backup exclusion", () => {
    const classNames = listExpoModules("apple").flatMap((module) => module.appDelegateSubscribers);
    assert.ok(classNames.includes("BackupExclusionSubscriber"));
  });

  it("excludes the entitled app group from backups", () => {
    const [appGroup] = ENTITLEMENTS["com.apple.security.application-groups"];
    const source = readOutput("modules/backup-exclusion/ios/BackupExclusionSubscriber.swift");
    assert.ok(source.includes(`"${appGroup}"`));
  });

  it("handles the tuckjar scheme", () => {
    assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"tuckjar"/);
  });

  it("gives both targets the same app group and no other entitlement", () => {
    assert.deepEqual(readPlist("ios/Tuckjar/Tuckjar.entitlements"), ENTITLEMENTS);
    assert.deepEqual(readPlist("ios/.targets/TuckjarWidgets/generated.entitlements"), ENTITLEMENTS);
    assert.match(xcodeProject, /CODE_SIGN_ENTITLEMENTS = .targets\/TuckjarWidgets\/generated/);
  });

  it("embeds the widget target", () => {
    assert.match(xcodeProject, /TuckjarWidgets.appex in Embed Foundation Extensions/);
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app.tuckjar.widgets"?;/);
    assert.match(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = 17.0;/);
  });

  it("bundles and registers the widget fonts", () => {
    assert.match(xcodeProject, /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = widgets;/);
    assert.deepEqual(listOutputFiles("targets/widgets/Fonts"), FONT_FILE_NAMES);
    assert.deepEqual(readPlist("targets/widgets/Info.plist").UIAppFonts, FONT_FILE_NAMES);
  });

  it("autolinks the billing module and the widget storage module", () => {
    const classNames = listExpoModules("apple").flatMap(({ modules = [] }) =>
      modules.map((module) => module.class),
    );
    assert.ok(classNames.includes("StoreBillingModule"));
    assert.ok(classNames.includes("ExtensionStorageModule"));
  });
});
