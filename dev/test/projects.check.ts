import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { APP_ICONS } from "@/data/appIcons";
import { alternateIconName } from "@/services/device/alternateIconName";
import { expo, PRODUCTION, ROOT, scratchFolder } from "./expoCli";

const { Manifest } = configPlugins.AndroidConfig;
const INPUTS = ["package.json", "tsconfig.json", "mobile", "dev"];
const ALTERNATE_ICONS = APP_ICONS.slice(1).map(({ id }) => alternateIconName(id));

const scratch = scratchFolder();
for (const name of INPUTS)
  cpSync(path.join(ROOT, name), path.join(scratch, name), { recursive: true });
symlinkSync(path.join(ROOT, "node_modules"), path.join(scratch, "node_modules"));

async function prebuild(workspace, target, settings) {
  const project = path.join(scratch, workspace);
  await expo(project, ["prebuild", "--clean", "--no-install"], settings);
  const read = (file) => readFileSync(path.join(project, file), "utf8");
  const readPlist = (file) => structuredClone(plist.default.parse(read(`ios/${target}/${file}`)));
  const { manifest } = await Manifest.readAndroidManifestAsync(
    path.join(project, "android/app/src/main/AndroidManifest.xml"),
  );
  return {
    read,
    has: (file) => existsSync(path.join(project, file)),
    info: readPlist("Info.plist"),
    entitlements: readPlist(`${target}.entitlements`),
    appDelegate: read(`ios/${target}/AppDelegate.swift`),
    xcodeProject: read(`ios/${target}.xcodeproj/project.pbxproj`),
    gradle: read("android/app/build.gradle"),
    application: manifest.application[0],
    permissions: (removed) =>
      manifest["uses-permission"]
        .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
        .map(({ $ }) => $["android:name"].split(".").at(-1))
        .sort(),
  };
}

const [app, dev] = await Promise.all([
  prebuild("mobile", "Elseway", { ...PRODUCTION, SENTRY_DSN: "https://key@sentry.example/1" }),
  prebuild("dev", "ElsewayDev", { ELSEWAY_API_URL: "http://dev-computer.example:4000" }),
]);

for (const address of ["", "http://api.elseway.example", "api.elseway.example"]) {
  test(`a production build is refused with the API address "${address}"`, () =>
    assert.rejects(
      expo(path.join(scratch, "mobile"), ["prebuild", "--no-install"], {
        ELSEWAY_API_URL: address,
      }),
      /ELSEWAY_API_URL.*https:\/\//,
    ));
}

describe("the iOS project", () => {
  test("has the app's identity, splash and orientations", () => {
    assert.equal(app.info.CFBundleDisplayName, "Elseway");
    assert.match(app.xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.elseway"?;/);
    assert.ok(app.has("ios/Elseway/Images.xcassets/SplashScreenLogo.imageset/image.png"));
    assert.ok(
      app.info.UISupportedInterfaceOrientations.includes("UIInterfaceOrientationLandscapeLeft"),
    );
  });

  test("asks for location alone, and runs only audio and location in the background", () => {
    const reasons = Object.keys(app.info).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(reasons.sort(), [
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
    for (const key of reasons) assert.match(app.info[key], /^Elseway uses your location to /);
    assert.deepEqual(app.info.UIBackgroundModes, ["audio", "location"]);
  });

  test("is a CarPlay navigation app with a scene for the car and one for the phone", () => {
    assert.deepEqual(app.entitlements, { "com.apple.developer.carplay-maps": true });
    const scenes = Object.values(app.info.UIApplicationSceneManifest.UISceneConfigurations).flat();
    assert.deepEqual(
      scenes.map((scene) => scene.UISceneDelegateClassName),
      ["HeadUnitSceneDelegate", "WindowApplicationSceneDelegate"],
    );
  });

  test("starts React Native without a phone scene, and gives the car a view with no splash", () => {
    const [appDelegate, factoryDelegate] = app.appDelegate.split("class ReactNativeDelegate");
    assert.match(appDelegate, /factory\.startReactNative\(/);
    assert.match(
      appDelegate,
      /@objc func getRootViewForAutoplay\(moduleName: String, initialProperties:/,
    );
    assert.match(factoryDelegate, /override func customize\(_ rootView: UIView\)/);
  });

  test("keeps data out of iCloud and off plain HTTP", () => {
    assert.equal(app.info.RCTAsyncStorageExcludeFromBackup, true);
    assert.equal(app.info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});

describe("the Android project", () => {
  test("has the app's identity, splash and orientations", () => {
    assert.match(app.gradle, /applicationId 'app\.elseway'/);
    assert.ok(app.has("android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png"));
    assert.equal(app.application.activity[0].$["android:screenOrientation"], "unspecified");
  });

  test("asks for only the permissions in use", () => {
    assert.deepEqual(app.permissions(false), [
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
    for (const name of ["RECORD_AUDIO", "CAR_FUEL", "CAR_MILEAGE", "CAR_SPEED"]) {
      assert.ok(app.permissions(true).includes(name), `The car library's ${name} is removed`);
    }
  });

  test("needs the Android Auto version that can show a route preview", () => {
    const level = app.application["meta-data"].find(({ $ }) =>
      $["android:name"].endsWith("minCarApiLevel"),
    );
    assert.equal(level.$["android:value"], "7");
  });

  test("keeps data out of backups and transfers, and off plain HTTP", () => {
    assert.equal(app.application.$["android:allowBackup"], "false");
    assert.equal(app.application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
    const rules = app.read("android/app/src/main/res/xml/data_extraction_rules.xml");
    assert.match(rules, /<device-transfer>.*<exclude domain="database"/s);
    assert.equal(app.application.$["android:usesCleartextTraffic"], undefined);
  });
});

test("both projects hold every icon in the shop, under the name that the app applies", () => {
  assert.deepEqual(
    app.application["activity-alias"].map(({ $ }) => $["android:name"]),
    ALTERNATE_ICONS.map((name) => `.MainActivity${name}`),
  );
  for (const name of ALTERNATE_ICONS) {
    assert.ok(app.has(`ios/Elseway/Images.xcassets/${name}.appiconset/Contents.json`), name);
    assert.ok(app.xcodeProject.includes(name), name);
  }
});

test("only a build with a DSN has Sentry's build steps", () => {
  assert.deepEqual(
    [app, dev].map(({ gradle }) => gradle.includes("sentry.gradle")),
    [true, false],
  );
  assert.deepEqual(
    [app, dev].map(({ xcodeProject }) => xcodeProject.includes("sentry-xcode")),
    [true, false],
  );
});

test("the dev projects have their own identity, the same abilities, and plain HTTP", () => {
  assert.match(dev.gradle, /applicationId 'app\.elseway\.dev'/);
  assert.equal(dev.appDelegate, app.appDelegate);
  assert.deepEqual(dev.entitlements, app.entitlements);
  assert.deepEqual(dev.info.UIBackgroundModes, app.info.UIBackgroundModes);
  assert.deepEqual(dev.permissions(false), app.permissions(false));
  assert.deepEqual(dev.info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
  assert.equal(dev.application.$["android:usesCleartextTraffic"], "true");
});
