import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { createEmitter } from "@/lib/emitter";
import { phone, resetPhone, wakeTasks } from "../../../../test/expoModules";
import { settle } from "../../../../test/settle";
import { createLocation } from "../location";

jest.mock(
  "expo-task-manager",
  () => jest.requireActual("../../../../test/expoModules").taskManager,
);
jest.mock("expo-location", () =>
  jest
    .requireActual("../../../../test/expoModules")
    .locationModule(jest.requireActual("expo-location")),
);

const POSITION = {
  timestamp: 5000,
  coords: { latitude: 51.5, longitude: -3, accuracy: 8, speed: 12, heading: 90 },
};
const FIX = { lat: 51.5, lng: -3, timeMs: 5000, accuracyMeters: 8, speedMps: 12, heading: 90 };

function setUp() {
  const foreground = createEmitter();
  const location = createLocation({ onForeground: foreground.on });
  const fixes = [];
  location.onFixes((batch) => fixes.push(...batch));
  return { location, fixes, foreground };
}

const watch = () => [...phone.watches][0];
const task = () => [...phone.runningTasks.values()][0];

beforeEach(resetPhone);

test.each([
  [{ foreground: "undetermined" }, { permission: "unasked", canAskAgain: true }],
  [{ foreground: "denied" }, { permission: "denied", canAskAgain: false }],
  [{ background: "undetermined" }, { permission: "while-in-use", canAskAgain: true }],
  [{ background: "denied" }, { permission: "while-in-use", canAskAgain: false }],
  [{}, { permission: "always", switchedOn: true, precise: true }],
  [{ approximate: true }, { precise: false }],
  [{ switchedOn: false }, { switchedOn: false }],
])("reads %j as %j", async (state, access) => {
  Object.assign(phone, state);
  expect(await setUp().location.getAccess()).toMatchObject(access);
});

test.each([true, false])(
  "opens the settings that can help when switchedOn is %s",
  async (switchedOn) => {
    const opened = [];
    jest.spyOn(Linking, "openSettings").mockImplementation(async () => opened.push("app"));
    jest.spyOn(Linking, "sendIntent").mockImplementation(async (page) => opened.push(page));
    phone.switchedOn = switchedOn;
    await setUp().location.openSystemSettings();
    const ownPage = Platform.OS === "android" && !switchedOn;
    expect(opened).toEqual([ownPage ? "android.settings.LOCATION_SOURCE_SETTINGS" : "app"]);
  },
);

test('asks for "always" only when told to, and only after "while in use"', async () => {
  const { location } = setUp();
  await location.requestAccess("while-in-use");
  phone.foreground = "denied";
  await location.requestAccess("always");
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  phone.foreground = "granted";
  await location.requestAccess("always");
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("keeps one watch, however often it is asked", async () => {
  const { location, fixes } = setUp();
  await Promise.all([location.watch(), location.watch(), location.startTrip("drive")]);
  expect(phone.watches.size).toBe(1);
  expect(watch().options.accuracy).toBe(Location.Accuracy.BestForNavigation);
  watch().onValue(POSITION);
  expect(fixes).toEqual([FIX]);
});

test("a position of unknown accuracy counts as a poor one", async () => {
  const { location, fixes } = setUp();
  await location.watch();
  watch().onValue({ ...POSITION, coords: { ...POSITION.coords, accuracy: -1 } });
  expect(fixes[0].accuracyMeters).toBeGreaterThan(200);
});

test("a watch that fails reports it, and starts again once access is back", async () => {
  const { location } = setUp();
  const onChange = jest.fn();
  location.onAccessChange(onChange);
  await location.watch();

  phone.foreground = "denied";
  watch().onError();
  await location.watch();
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(phone.watches.size).toBe(0);
  expect(await location.lastKnown()).toBeNull();

  phone.foreground = "granted";
  await location.watch();
  expect(phone.watches.size).toBe(1);
});

test("a trip runs the background task, which never pauses, until it stops", async () => {
  const { location, fixes } = setUp();
  expect(await location.startTrip("drive")).toEqual({ inBackground: true });
  expect(task()).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Elseway is guiding you" },
  });

  await wakeTasks({ data: { locations: [POSITION, { ...POSITION, timestamp: 6000 }] } });
  expect(fixes).toEqual([FIX, { ...FIX, timeMs: 6000 }]);

  await location.stopTrip();
  expect(task()).toBeUndefined();
  expect(watch().options.accuracy).toBe(Location.Accuracy.High);
});

test('without "always", a trip has fixes only while the app is open', async () => {
  phone.background = "denied";
  expect(await setUp().location.startTrip("drive")).toEqual({ inBackground: false });
  expect(task()).toBeUndefined();
  expect(phone.watches.size).toBe(1);
});

test("a trip ended at once leaves no task running", async () => {
  const { location } = setUp();
  await Promise.all([location.startTrip("drive"), location.stopTrip()]);
  expect(task()).toBeUndefined();
});

test("a trip begun in the car gets its foreground service when the phone opens", async () => {
  const { location, foreground } = setUp();
  phone.inFront = false;
  expect(await location.startTrip("drive")).toEqual({ inBackground: true });
  expect("foregroundService" in task()).toBe(Platform.OS === "ios");

  phone.inFront = true;
  foreground.emit();
  await settle();
  expect(task()).toHaveProperty("foregroundService");
});

test("a connected car keeps fixes coming between trips, and unplugging leaves a trip's", async () => {
  const { location } = setUp();
  location.setCarConnected(true);
  await location.stopTrip();
  expect(task()).toBeDefined();

  await location.startTrip("drive");
  location.setCarConnected(false);
  await settle();
  expect(task()).toBeDefined();
});

test("only a walker uses the compass, with magnetic north when true north is unknown", async () => {
  const { location } = setUp();
  const headings = [];
  location.onCompass((heading) => headings.push(heading));
  await location.startTrip("walk");
  const [compass] = phone.compasses;
  compass.onValue({ trueHeading: 10, magHeading: 12 });
  compass.onValue({ trueHeading: -1, magHeading: 40 });
  expect(headings).toEqual([10, 40]);

  await location.startTrip("drive");
  expect(phone.compasses.size).toBe(0);
});
