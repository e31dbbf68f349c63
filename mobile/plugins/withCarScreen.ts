import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

/** The delegates come with @iternio/react-native-auto-play. */
const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: "CPTemplateApplicationScene",
        UISceneConfigurationName: "CarPlayHeadUnit",
        UISceneDelegateClassName: "HeadUnitSceneDelegate",
      },
    ],
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: "UIWindowScene",
        UISceneConfigurationName: "WindowApplication",
        UISceneDelegateClassName: "WindowApplicationSceneDelegate",
      },
    ],
  },
};

const APP_DELEGATE_ADDITIONS = [
  {
    tag: "car-root-view",
    anchor: /var reactNativeFactory: RCTReactNativeFactory\?/,
    newSrc: `  // The car library finds this by name, and shows the view as the car's map.
  @objc func getRootViewForAutoplay(moduleName: String, initialProperties: [String: Any]?) -> UIView? {
    guard let factory = reactNativeFactory,
      let views = factory.rootViewFactory as? ExpoReactRootViewFactory
    else { return nil }
    return views.superView(
      withModuleName: moduleName,
      initialProperties: initialProperties,
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration)
  }`,
  },
  {
    tag: "phone-only-splash",
    anchor: /class ReactNativeDelegate: ExpoReactNativeFactoryDelegate/,
    newSrc: `  private var hasPhoneRootView = false

  // expo-splash-screen covers each root view that it is given, and would never uncover the car's.
  override func customize(_ rootView: UIView) {
    if hasPhoneRootView { return }
    hasPhoneRootView = true
    super.customize(rootView)
  }`,
  },
];

/** The library declares level 1, but its route preview is a MapWithContentTemplate. */
const MIN_CAR_API_LEVEL = {
  "android:name": "androidx.car.app.minCarApiLevel",
  "android:value": "7",
  "tools:replace": "android:value",
};

const withCarPlayEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults["com.apple.developer.carplay-maps"] = true;
    return mod;
  });

const withScenes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return mod;
  });

const withCarRootView: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = APP_DELEGATE_ADDITIONS.reduce(
      (src, addition) =>
        CodeGenerator.mergeContents({ ...addition, src, offset: 1, comment: "//" }).contents,
      mod.modResults.contents,
    );
    return mod;
  });

const withCarApiLevel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { getMainApplicationOrThrow, removeMetaDataItemFromMainApplication } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    removeMetaDataItemFromMainApplication(application, MIN_CAR_API_LEVEL["android:name"]);
    (application["meta-data"] ??= []).push({ $: MIN_CAR_API_LEVEL });
    return mod;
  });

/** What CarPlay and Android Auto need from the native projects. */
export const withCarScreen: ConfigPlugin = (config) =>
  withCarPlayEntitlement(withScenes(withCarRootView(withCarApiLevel(config))));
