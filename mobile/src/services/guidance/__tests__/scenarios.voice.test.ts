import assert from "node:assert/strict";
import { test } from "node:test";
import type { Step } from "@elseway/shared";
import { cardFor } from "@/lib/guidance/card";
import { maneuverShape } from "@/worlds/arrowShapes";
import { routeThrough } from "../../../../test/gridRoutes";
import { assertNear, settle, startTrip } from "./testPhone";

const ROUTE = "0,0 0,1500 1500,1500";
const NEVER = () => new Promise<void>(() => {});

test("a driver hears each turn at 800 m, at 200 m and at the maneuver", async () => {
  const phone = await startTrip(ROUTE);
  await phone.go(ROUTE, { jitter: 3 });
  assert.deepEqual(phone.spoken, [
    "Set off onto Street 0",
    "In 800 metres, turn right onto Street 1",
    "In 200 metres, turn right onto Street 1",
    "Turn right onto Street 1",
    "In 800 metres, arrive at your destination",
    "In 200 metres, arrive at your destination",
    "You have arrived at Central Library",
  ]);
});

test("a cyclist or a walker hears each turn at 100 m and at the maneuver", async () => {
  for (const [mode, mps] of [
    ["cycle", 5],
    ["walk", 1.4],
  ] as const) {
    const phone = await startTrip("0,0 0,300 300,300", { mode });
    await phone.go("0,0 0,290", { mps });
    assert.deepEqual(phone.spoken.slice(1), [
      "In 100 metres, turn right onto Street 1",
      "Turn right onto Street 1",
    ]);
  }
});

test("units and volume change mid-trip, and miles keep the same stages", async () => {
  const phone = await startTrip(ROUTE);
  phone.stores.settings.getState().change({ units: "mi", volume: 0.4 });
  await phone.go("0,0 0,1400", { mps: 10 });
  assert.deepEqual(phone.spoken.slice(1), [
    "In half a mile, turn right onto Street 1",
    "In 650 feet, turn right onto Street 1",
  ]);
  assert.deepEqual(phone.services.speech.volumes, [1, 0.4, 0.4]);
});

test("scenario 22: the last prompt is 2.5 s ahead at 120 km/h, and within 40 m at 30", async () => {
  for (const [kmh, leastMeters, mostMeters] of [
    [120, 84, 140],
    [30, 21, 40],
  ]) {
    const phone = await startTrip(ROUTE);
    let metersAhead = 0;
    const each = (meters: number) => {
      if (phone.timesSaid(/^Turn right/) > 0) metersAhead ||= 1500 - meters;
    };
    await phone.go("0,0 0,1500", { mps: kmh / 3.6, each });
    assert.ok(metersAhead >= leastMeters && metersAhead <= mostMeters, `${metersAhead} m`);
    assert.equal(phone.timesSaid(/^In (800|200) metres/), 2);
  }
});

test("scenario 23: a step of 150 m is announced with its true distance", async () => {
  const phone = await startTrip("0,0 0,1000 150,1000 150,3000");
  await phone.go("0,0 0,1000 150,1000", { mps: 8 });
  assert.deepEqual(
    phone.spoken.filter((text) => text.includes("Street 2")),
    ["In 150 metres, turn left onto Street 2", "Turn left onto Street 2"],
  );
});

test("close turns are chained, so that none is reached unannounced", async () => {
  const phone = await startTrip("0,0 0,1000 8,1000 8,1008 900,1008");
  await phone.go("0,0 0,990");
  assert.equal(phone.spoken.at(-1), "Turn right onto Street 1, then turn left, then turn right");
});

test("Start names the first turn at once if it is already due", async () => {
  const expected = {
    500: "Set off onto Street 0. In 500 metres, turn right onto Street 1",
    30: "Set off onto Street 0, then turn right onto Street 1",
    5: "Set off onto Street 0, then turn right onto Street 1",
  };
  for (const [north, text] of Object.entries(expected)) {
    const phone = await startTrip(`0,0 0,${north} 900,${north}`);
    await phone.stand([0, 0], 10);
    assert.deepEqual(phone.spoken, [text]);
  }
});

test("a turn at the very start of the route is still spoken", async () => {
  const route = routeThrough("0,0 0,1 900,1", { steps: { 1: { pointIndex: 0 } } });
  const phone = await startTrip(route);
  assert.deepEqual(phone.spoken, ["Set off onto Street 0, then turn right onto Street 1"]);
});

test("a new route's first turn is spoken at once if the user may already be at it", async () => {
  const phone = await startTrip(ROUTE, { mode: "walk" });
  phone.answerWith("50,4 50,20 1500,20");
  await phone.go("50,0 50,4", { mps: 1.4 });
  assert.deepEqual(phone.spoken.slice(1), ["Rerouting", "Turn right onto Street 1"]);
});

test("a batch of fixes, repeated and out of order, speaks only what is due at its end", async () => {
  const phone = await startTrip(ROUTE);
  const batch = Array.from({ length: 96 }, (_, index) => phone.nextFix([0, (index + 1) * 14]));
  await phone.deliver(...batch.toReversed(), ...batch);
  await phone.deliver(...batch.slice(0, 50));
  assert.deepEqual(phone.spoken.slice(1), ["In 150 metres, turn right onto Street 1"]);
  assertNear(phone.progress().drivenMeters, 1344, 1);
});

test("scenario 24: the 800 m prompt and the card name a numbered exit", async () => {
  const exit: Partial<Step> = {
    maneuver: "exit-right",
    instruction: "Take exit 26 toward Newport",
    streetName: "",
    sign: { exitNumber: "26", toward: "Newport" },
  };
  const phone = await startTrip(routeThrough(ROUTE, { steps: { 1: exit } }));
  await phone.go("0,0 0,750", { mps: 30 });
  assert.equal(phone.spoken.at(-1), "In 800 metres, take exit 26 toward Newport");
  const { kicker, title } = cardFor(phone.state().trip!.route, phone.progress().stepIndex, "Home");
  assert.deepEqual([kicker, title], ["Exit 26", "Toward Newport"]);
});

test("scenario 25: after speech that fails or never ends, music returns and the next plays", async () => {
  for (const outcome of [() => Promise.reject(new Error("No voice")), NEVER]) {
    const phone = await startTrip(ROUTE);
    phone.services.speech.outcome = outcome;
    await phone.go("0,0 0,1100");
    assert.equal(phone.services.speech.stops, 1);
    assert.equal(phone.state().speaking, false);
    await phone.go("0,1100 0,1350");
    assert.equal(phone.spoken.at(-1), "In 200 metres, turn right onto Street 1");
  }
});

test("scenario 26: in left-hand traffic the card's roundabout and U-turn are mirrored", async () => {
  for (const maneuver of ["roundabout", "u-turn"] as const) {
    const shafts = [];
    for (const drivingSide of ["right", "left"] as const) {
      const roundabout = { turnDegrees: 0, exitPointIndex: 61 };
      const route = routeThrough(ROUTE, { steps: { 1: { maneuver, drivingSide, roundabout } } });
      const { state, progress } = await startTrip(route);
      const { step } = cardFor(state().trip!.route, progress().stepIndex, "Home");
      // Every world skins this one shape.
      shafts.push(maneuverShape(step).strokes[0].shaft);
    }
    const [right, left] = shafts;
    assert.notDeepEqual(left, right);
    left.forEach(([x], index) => assertNear(x, 100 - right[index][0], 0.01));
  }
});

test("a roundabout's card counts down to its exit, and the next turn waits for that", async () => {
  const roundabout = { exit: 2, turnDegrees: 90, exitPointIndex: 64 };
  const route = routeThrough("0,0 0,1500 600,1500 600,3000", {
    steps: { 1: { maneuver: "roundabout", roundabout } },
  });
  const phone = await startTrip(route);
  await phone.go("0,0 0,1500 90,1500", { mps: 8 });
  assert.equal(phone.progress().stepIndex, 1);
  assertNear(phone.progress().metersToTurn, 10, 3);
  assert.equal(phone.timesSaid(/Street 2/), 0);
  await phone.go("90,1500 114,1500", { mps: 8 });
  assert.equal(phone.progress().stepIndex, 2);
  assert.equal(phone.spoken.at(-1), "In 500 metres, turn left onto Street 2");
});

test("mute stops speech, spends the prompts that it hides and leaves world sounds alone", async () => {
  const phone = await startTrip(ROUTE);
  phone.services.speech.outcome = NEVER;
  await phone.go("0,0 0,720");
  phone.guidance.setMuted(true);
  assert.equal(phone.services.speech.stops, 1);
  await phone.go("0,720 0,1500 800,1500");
  phone.guidance.setMuted(false);
  await phone.go("800,1500 1200,1500");
  assert.equal(phone.spoken.length, 2);
  assert.deepEqual(
    phone.services.sounds.played.map(({ name }) => name),
    ["start", "turn"],
  );
});

test("mute starts from the voice setting, follows it, and lasts for one trip", async () => {
  const phone = await startTrip(ROUTE, { settings: { voiceOn: false } });
  assert.deepEqual([phone.state().muted, phone.spoken], [true, []]);
  phone.stores.settings.getState().change({ voiceOn: true });
  assert.equal(phone.state().muted, false);
  phone.guidance.setMuted(true);
  await phone.start(ROUTE);
  assert.deepEqual([phone.state().muted, phone.spoken], [false, ["Set off onto Street 0"]]);
});

test("world sounds follow the world and the setting as they change", async () => {
  const phone = await startTrip(ROUTE);
  phone.stores.settings.getState().change({ worldSounds: false });
  await phone.go("0,0 0,1500 280,1500");
  phone.stores.settings.getState().change({ worldSounds: true, worldId: "sagebrush" });
  phone.answerWith("322,1600 1500,1600");
  await phone.go("280,1600 1500,1600");
  assert.deepEqual(
    phone.services.sounds.played.map(({ worldId, name }) => `${worldId} ${name}`),
    ["afterglow start", "sagebrush reroute", "sagebrush arrival"],
  );
});

test("a sound waits for speech to end, and speech cuts a sound short", async () => {
  const phone = await startTrip(ROUTE, { settings: { worldSounds: false } });
  const { speech, sounds } = phone.services;
  let endSpeech = () => {};
  speech.outcome = () => new Promise((resolve) => (endSpeech = resolve));
  sounds.outcome = NEVER;
  phone.stores.settings.getState().change({ worldSounds: true });
  await phone.start(ROUTE);
  assert.equal(sounds.played.length, 0);
  endSpeech();
  await settle();
  assert.equal(sounds.played.length, 1);
  await phone.go("0,0 0,700");
  assert.equal(phone.spoken.at(-1), "In 800 metres, turn right onto Street 1");
  assert.equal(sounds.stops, 1);
});
