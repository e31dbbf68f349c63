import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { MANEUVERS, TURN_DIRECTIONS } from "@elseway/shared";
import { ApiError } from "@/lib/apiError";
import { arrowPictureName, lanePictureName } from "@/lib/car/pictures";
import { CAR_ROW_ICONS } from "@/lib/car/screen";
import { WORLDS } from "@/worlds/catalogue";
import { createStandInCar } from "../../../../../dev/car/standInCar";
import { FASTEST, HOME, PLAN, SLOWER, startDriveHome } from "../../../../test/driveHome";
import { aPlace } from "../../../../test/records";
import { settle } from "../../../../test/settle";
import { startCar } from "../startCar";

const TO_HOME = { kind: "choose-place", place: HOME };

async function inCar({ located = true } = {}) {
  const car = createStandInCar();
  const drive = await startDriveHome({ car });
  startCar(drive.runtime);
  car.connect();
  if (located) await drive.report();
  async function tap(intent) {
    car.send(intent);
    await settle();
  }
  return { ...drive, car, tap, screen: () => car.store.getState().view.screen };
}

test("lists Home and Work, then a few recents that aren't saved, then saved places", async () => {
  const { stores, screen, services } = await inCar();
  const { save, recordSearch } = stores.places.getState();
  for (const name of ["A", "B", "C", "D", "E"]) recordSearch(name, aPlace({ name }));
  services.clock.advance(1000);
  recordSearch("elm", HOME);
  recordSearch("nothing chosen", null);
  save(aPlace(), "favourite", "Books");
  save(aPlace(), "work", "Work");
  assert.deepEqual(
    screen().sections.map(({ rows }) => rows.map(({ title }) => title)),
    [["Home", "Work"], ["E", "D", "C", "B"], ["Books"]],
  );
});

test("says what to do about each obstacle, the most basic first", async () => {
  const { stores, services, screen, tap } = await inCar();
  stores.places.getState().unsave(stores.places.getState().saved[0].id);
  stores.settings.getState().change({ safetyAcknowledged: false });
  services.location.changeAccess({ permission: "denied" });
  await settle();
  stores.device.setState({ entitled: false });
  assert.equal(screen().message.title, "Subscription needed");

  stores.device.setState({ entitled: true });
  assert.equal(screen().message.title, "Location needed");

  services.location.changeAccess({ permission: "always" });
  await settle();
  assert.match(screen().message.advice, /obey traffic laws and road signs/);

  await tap(screen().message.action.intent);
  assert.equal(stores.settings.getState().safetyAcknowledged, true);
  assert.equal(screen().message.title, "No places yet");
});

test("waits for a position, then asks for driving routes under the user's settings", async () => {
  const { stores, services, screen, tap, report } = await inCar({ located: false });
  stores.settings.getState().change({ avoidTolls: true });
  await tap(TO_HOME);
  assert.equal(screen().message.title, "Finding your position");

  await report();
  assert.equal(screen().chosen, FASTEST);
  assert.deepEqual(
    services.api.routeRequests.map(({ mode, avoidTolls }) => [mode, avoidTolls]),
    [["drive", true]],
  );
});

test("offers Retry only where it can help", async () => {
  const { services, screen, tap } = await inCar();
  services.api.answerRoutes = () => Promise.reject(new ApiError("no_route"));
  await tap(TO_HOME);
  assert.equal(screen().message.action, undefined);

  services.api.answerRoutes = () => Promise.reject(new ApiError("unreachable"));
  await tap(TO_HOME);
  assert.equal(screen().message.title, "Can't reach directions right now");
  services.api.answerRoutes = async () => [FASTEST];
  await tap(screen().message.action.intent);
  assert.equal(screen().kind, "preview");
});

test("routes that come after Cancel are dropped", async () => {
  const { services, screen, tap } = await inCar();
  let answer;
  services.api.answerRoutes = () => new Promise((resolve) => (answer = resolve));
  await tap(TO_HOME);
  assert.equal(screen().message.title, "Finding routes");
  await tap({ kind: "back" });
  answer([FASTEST]);
  await settle();
  assert.equal(screen().kind, "destinations");
});

test("a refresh keeps the chosen way, outlives a failure and stops on unplugging", async () => {
  const { car, services, screen, tap } = await inCar();
  async function aMinuteLater(answerRoutes) {
    services.api.answerRoutes = answerRoutes;
    services.clock.tick(60_000);
    await settle();
  }
  await tap(TO_HOME);
  await tap({ kind: "choose-route", routeId: SLOWER.id });
  await aMinuteLater(async () => [FASTEST, { ...SLOWER, id: "renamed" }]);
  await aMinuteLater(() => Promise.reject(new ApiError("unreachable")));
  assert.equal(screen().chosen.id, "renamed");

  car.disconnect();
  await aMinuteLater(async () => [FASTEST]);
  assert.equal(services.api.routeRequests.length, 3);
});

test("Go, tapped twice, is one trip, which ends in a summary", async () => {
  const { stores, screen, tap, driveTo } = await inCar();
  await tap(TO_HOME);
  await tap({ kind: "go", routeId: FASTEST.id });
  await tap({ kind: "go", routeId: FASTEST.id });
  await driveTo(2500);

  assert.deepEqual(
    stores.trips.getState().trips.map(({ state }) => state),
    ["arrived"],
  );
  assert.equal(screen().message.title, "Arrived");
  assert.equal(screen().message.advice, "2.5 km travelled. 2 mileage earned.");
  await tap({ kind: "back" });
  assert.equal(screen().kind, "destinations");
});

test("plugging in and out changes nothing that is spoken", async () => {
  const alone = await startDriveHome();
  await alone.report();
  alone.runtime.guidance.start(PLAN);
  await alone.driveTo(2500);

  const { car, runtime, services, screen, driveTo } = await inCar();
  runtime.guidance.start(PLAN);
  await driveTo(750);
  car.disconnect();
  await driveTo(1400);
  car.connect();
  assert.equal(Math.round(screen().progress.metersToTurn), 100);
  await driveTo(2500);

  assert.ok(services.speech.spoken.length >= 5);
  assert.deepEqual(services.speech.spoken, alone.services.speech.spoken);
});

test("shows a reroute while it is asked for, then the new route", async () => {
  const { runtime, services, screen, driveTo } = await inCar();
  let answer;
  services.api.answerRoutes = () => new Promise((resolve) => (answer = resolve));
  runtime.guidance.start(PLAN);
  await driveTo(300);
  await driveTo(330, 100);
  assert.equal(screen().notice, "rerouting");
  answer([SLOWER]);
  await settle();
  assert.equal(screen().route.id, SLOWER.id);
});

test("every world has a picture for every maneuver, lane and list row", () => {
  const names = new Set(CAR_ROW_ICONS.map((icon) => `icon-${icon}`));
  for (const drivingSide of ["left", "right"]) {
    const addArrow = (step) => names.add(`arrow-${arrowPictureName({ ...step, drivingSide })}`);
    for (const maneuver of MANEUVERS) addArrow({ maneuver });
    for (let turnDegrees = -360; turnDegrees <= 360; turnDegrees += 5) {
      addArrow({ maneuver: "roundabout", roundabout: { turnDegrees } });
    }
    for (const direction of TURN_DIRECTIONS) {
      const lane = lanePictureName(direction, drivingSide);
      names.add(`lane-${lane}`).add(`other-lane-${lane}`);
    }
  }
  const folder = new URL("../../../../assets/car/", import.meta.url);
  const files = WORLDS.flatMap(({ id }) => [...names].map((name) => `${id}/${name}.png`));
  assert.deepEqual(
    files.filter((file) => !existsSync(new URL(file, folder))),
    [],
  );
});
