import { MANEUVERS } from "@elseway/shared";
import { ManeuverType, TrafficSide, TurnType } from "@iternio/react-native-auto-play";
import { act, render, screen } from "@testing-library/react-native";
import { AppRegistry, Image, processColor } from "react-native";
import { createNativeCar } from "@/components/car/nativeCar";
import { WORLDS } from "@/worlds/catalogue";
import { FASTEST, HOME, PLAN, startDriveHome } from "../../../../test/driveHome";
import { plugIn, pressGo, resetUnit, unit, unplug } from "../../../../test/headUnit";
import { createRecordingMap } from "../../../../test/recordingMap";
import { settle } from "../../../../test/settle";
import { panelManeuvers } from "../autoPlay/maneuvers";
import { startCar } from "../startCar";

jest.mock("react-native-nitro-modules", () => jest.requireActual("../../../../test/headUnit"));

let drive;

async function launch() {
  drive = await startDriveHome({
    car: createNativeCar(() => drive.runtime),
    map: createRecordingMap(),
  });
  startCar(drive.runtime);
  await drive.report();
}

async function after(action) {
  action();
  await settle();
}

const press = (buttons, title) => after(buttons.find((button) => button.title === title).onPress);
const trip = () => drive.stores.guidance.getState().trip;

async function guiding() {
  plugIn();
  await launch();
  await after(() => drive.runtime.guidance.start(PLAN));
}

beforeEach(() => {
  resetUnit();
  jest
    .spyOn(Image, "resolveAssetSource")
    .mockImplementation((file) =>
      file.uri ? file : { uri: JSON.stringify(file), width: 150, height: 150, scale: 1 },
    );
});

afterEach(() => expect(drive.services.crashReports.reported).toEqual([]));

test("a car that launches the app lists Home, previews its routes and guides on Go", async () => {
  plugIn();
  await launch();
  const [home] = unit.stack[0].sections[0].items;
  expect(home).toMatchObject({ title: { text: "Home" }, detailedText: { text: HOME.name } });

  await after(home.onPress);
  expect(unit.stack).toEqual([]);
  expect(unit.selector.text.startButtonTitle).toBe("Go");
  expect(unit.selector.trips.map(({ routeChoices }) => routeChoices)).toMatchObject([
    [
      {
        additionalInformationVariants: ["Fastest"],
        selectionSummaryVariants: ["2.5 km via Elm Row"],
      },
    ],
    [{ additionalInformationVariants: ["Alternative · Toll"] }],
  ]);

  const { selector } = unit;
  await after(() => selector.onTripSelected("slower", "slower"));
  expect(unit.selector).toBe(selector);

  await after(() => pressGo(1));
  expect(trip().route.id).toBe("slower");
  expect(unit.tripStarts).toBe(1);
  expect(unit.estimates.distanceRemaining).toEqual({ value: 2.5, unit: "kilometers" });
  expect(unit.maneuvers).toMatchObject([
    {
      maneuverType: ManeuverType.Turn,
      turnType: TurnType.NormalLeft,
      attributedInstructionVariants: [{ text: "Turn left: Mill Lane" }, { text: "Mill Lane" }],
      symbolImage: { width: 50, height: 50, scale: 3 },
    },
    { maneuverType: ManeuverType.Arrive },
  ]);
});

test("a Go that the app refuses closes the session that the car opened", async () => {
  plugIn();
  await launch();
  await after(unit.stack[0].sections[0].items[0].onPress);
  drive.stores.device.setState({ entitled: false });
  await after(() => pressGo(0));
  expect([trip(), unit.trip]).toEqual([null, null]);
  expect(unit.stack).toMatchObject([
    { message: { text: expect.stringMatching(/^Subscription needed/) } },
  ]);
});

test("the list can be put away and brought back", async () => {
  plugIn();
  await launch();
  await after(unit.stack[0].headerActions[0].onPress);
  expect(unit.stack).toEqual([]);
  await press(unit.buttons, "Where to?");
  expect(unit.stack).toHaveLength(1);
});

test("maneuvers keep their ids while only the distance changes, and all change together", async () => {
  await guiding();
  const ids = () => unit.maneuvers.map(({ id }) => id);
  const first = ids();
  await drive.driveTo(700);
  expect(ids()).toEqual(first);
  expect(unit.maneuvers[0].travelEstimates.distanceRemaining).toEqual({
    value: 800,
    unit: "meters",
  });

  await drive.driveTo(1400);
  expect(ids().filter((id) => first.includes(id))).toEqual([]);
  expect(unit.maneuvers[0].linkedLaneGuidance.lanes).toMatchObject([
    { isPreferred: false, highlightedAngle: 0, angles: [] },
    { isPreferred: true, highlightedAngle: 90, angles: [0] },
  ]);
});

test("each world gives the panel its colour, under a new id", async () => {
  await guiding();
  const ids = new Set();
  for (const world of WORLDS) {
    await after(() => drive.stores.settings.getState().change({ worldId: world.id }));
    expect(unit.maneuvers[0].cardBackgroundColor.darkColor).toBe(
      processColor(world.inks.turn.fill),
    );
    ids.add(unit.maneuvers[0].id);
  }
  expect(ids.size).toBe(WORLDS.length);
  expect(unit.tripStarts).toBe(1);
});

test("every maneuver has a kind, and a roundabout has an angle only with its exit number", async () => {
  await guiding();
  const { progress } = drive.stores.guidance.getState();
  function shown(change) {
    const route = { ...FASTEST, steps: FASTEST.steps.with(1, { ...FASTEST.steps[1], ...change }) };
    const look = { worldId: WORLDS[0].id, units: "km", panelId: 1 };
    return panelManeuvers({ route, destination: HOME, progress }, look)[0];
  }
  for (const maneuver of MANEUVERS)
    expect(ManeuverType[shown({ maneuver }).maneuverType]).toBeDefined();
  expect(shown({ maneuver: "u-turn", drivingSide: "left" })).toMatchObject({
    turnType: TurnType.UTurnRight,
    trafficSide: TrafficSide.Left,
  });
  const ring = (exit) => shown({ maneuver: "roundabout", roundabout: { exit, turnDegrees: -80 } });
  expect([ring(3).angle, ring(undefined).angle]).toEqual([-80, undefined]);
});

test("a notice is an alert that goes when it stops being true", async () => {
  await guiding();
  await after(() => drive.services.network.setOnline(false));
  expect(unit.alert.title.text).toBe("Offline. Rerouting is paused.");
  await after(() => drive.services.network.setOnline(true));
  expect(unit.alert).toBeNull();
});

test("Mute and a confirmed End act on the phone's trip", async () => {
  await guiding();
  await press(unit.buttons, "Mute");
  expect(drive.stores.guidance.getState().muted).toBe(true);
  expect(unit.buttons.map(({ title }) => title)).toEqual(["Unmute", "Overview", "End"]);

  await press(unit.buttons, "End");
  await after(() => unit.alert.onDidDismiss("timeout"));
  expect(trip()).not.toBeNull();

  await press(unit.buttons, "End");
  unit.alert.secondaryAction.onPress();
  await after(() => unit.alert.onDidDismiss("user"));
  expect([trip(), unit.trip]).toEqual([null, null]);
  expect(unit.stack[0].message.text).toMatch(/^Ended early/);
  await press(unit.stack[0].actions, "Done");
  expect(unit.stack).toMatchObject([{ title: { text: "Where to?" } }]);
});

test("unplugging leaves the trip running, but the car's own navigation ends it", async () => {
  await guiding();
  await after(unplug);
  await drive.driveTo(500);
  expect(unit.maneuvers).toEqual([]);

  await after(plugIn);
  expect(unit.trip.id).toBe(trip().id);
  expect(unit.estimates.distanceRemaining.value).toBe(2);

  await after(unit.map.onStopNavigation);
  expect(trip()).toBeNull();
});

test("the car's surface draws the trip inside its safe area, credited, and dims at night", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  await guiding();
  const world = WORLDS.find(({ lightMap }) => lightMap);
  drive.stores.settings.getState().change({ worldId: world.id });
  const Surface = register.mock.lastCall[1]();
  render(<Surface window={{ width: 800, height: 480, scale: 2 }} />);

  expect(await screen.findByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  const drawn = () => drive.services.map.renders.at(-1);
  expect(drawn()).toMatchObject({
    display: "car",
    worldId: world.id,
    guiding: true,
    dimmed: false,
    padding: { top: 44, left: 200 },
    routes: [{ option: { id: "fastest" } }],
  });

  await act(async () => drive.services.clock.tick(12 * 3_600_000));
  expect(drawn().dimmed).toBe(true);
});
