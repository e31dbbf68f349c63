import * as Sentry from "@sentry/react-native";
import { setAlternateAppIcon } from "expo-alternate-app-icons";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { createEmitter } from "@/lib/emitter";
import { changeScene } from "../../../../test/headUnit";
import { settle } from "../../../../test/settle";
import { createAppIcons } from "../appIcons";
import { createCrashReports } from "../crashReports";
import { createLifecycle } from "../lifecycle";
import { createWakeLock } from "../wakeLock";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock("react-native-nitro-modules", () => jest.requireActual("../../../../test/headUnit"));

beforeEach(() => jest.clearAllMocks());

describe("app icons", () => {
  test("applies an icon by its native name, and the default by null", async () => {
    await createAppIcons().apply("afterglow-dart");
    await createAppIcons().apply(null);
    expect(setAlternateAppIcon.mock.calls).toEqual([["AfterglowDart"], [null]]);
  });

  test("only Android asks to be reopened before a second change", async () => {
    const icons = createAppIcons();
    await icons.apply("afterglow-dart");
    const refusal = await icons.apply(null).catch((error) => error.message);
    expect(refusal).toEqual(
      Platform.OS === "android" ? expect.stringContaining("reopen") : undefined,
    );
  });
});

test("the app is in front when the phone's scene appears, whatever the car's does", () => {
  const onReturn = jest.fn();
  createLifecycle().onForeground(onReturn);
  changeScene("AutoPlayRoot", "didAppear");
  changeScene("main", "didDisappear");
  expect(onReturn).not.toHaveBeenCalled();
  changeScene("main", "didAppear");
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test("a wake lock refused with no screen is taken on the return, until it is released", async () => {
  const foreground = createEmitter();
  const lock = createWakeLock({ onForeground: foreground.on });
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error("No activity"));
  lock.hold();
  foreground.emit();
  lock.release();
  foreground.emit();
  await settle();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe("crash reports", () => {
  const DSN = "https://key@sentry.example/1";

  test("stay off until enabled, and in a build with no DSN", async () => {
    createCrashReports(DSN).report(new Error("Too early"));
    const withoutDsn = createCrashReports(undefined);
    withoutDsn.setEnabled(true);
    withoutDsn.report(new Error("Nowhere to go"));
    await settle();
    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  test("start once, send only scrubbed events, and stop when switched off", async () => {
    const reports = createCrashReports(DSN);
    reports.setEnabled(true);
    reports.setEnabled(true);
    reports.report(new Error("Sent"));
    await settle();
    expect(Sentry.init).toHaveBeenCalledTimes(1);
    const [[options]] = Sentry.init.mock.calls;
    expect(options).toMatchObject({
      dsn: DSN,
      maxBreadcrumbs: 0,
      enableNativeCrashHandling: false,
    });
    expect(options.beforeSend({ level: "error", message: "Home" })).not.toHaveProperty("message");

    reports.setEnabled(false);
    expect(options.beforeSend({ level: "error" })).toBeNull();
    reports.report(new Error("Not sent"));
    await settle();
    expect(Sentry.close).toHaveBeenCalledTimes(1);
    expect(Sentry.captureException).toHaveBeenCalledTimes(1);
  });
});
