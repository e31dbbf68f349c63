import assert from "node:assert/strict";
import { test } from "node:test";
import { metersBetween, type Step } from "@elseway/shared";
import { at, routeThrough } from "../../../../test/gridRoutes";
import { startTrip } from "./testPhone";

/** What a traveller hears from one prompt to the next. */

const WALKING = { mps: 1.4 };

test("a turn is not announced twice in a row with nearly the same distance", async () => {
  const phone = await startTrip("0,0 0,210 270,210 270,2000");
  await phone.stand([0, 0], 5);
  await phone.go("0,0 0,210 270,210", { mps: 8 });
  assert.deepEqual(phone.spoken, [
    "Set off onto Street 0",
    "In 200 metres, turn right onto Street 1",
    "Turn right onto Street 1",
    "In 200 metres, turn left onto Street 2",
    "Turn left onto Street 2",
  ]);
});

test("a long instruction is heard out before the next turn is announced", async () => {
  const instruction =
    "Cross the road and turn right onto the cycle path toward Corporation Road and walk your bike";
  const route = routeThrough("0,0 0,300 100,300 100,900", {
    speedMps: 5,
    steps: { 1: { instruction } },
  });
  const phone = await startTrip(route, { mode: "cycle" });
  let seconds = 0;
  const each = () => (seconds += Number(phone.spoken.at(-1) === instruction));
  await phone.go("0,0 0,300 50,300", { mps: 5, each });
  assert.ok(seconds >= 7, `${seconds} s`);
  assert.match(phone.spoken.at(-1)!, /^In \d+ metres, turn left/);
});

test("the way to set off is not cut short by the turn that it names", async () => {
  const phone = await startTrip("0,0 0,13 900,13", { mode: "walk" });
  await phone.go("0,0 0,5", WALKING);
  assert.deepEqual(phone.spoken, ["Set off onto Street 0, then turn right onto Street 1"]);
});

test("at motorway speed the 200 m prompt is short enough to finish", async () => {
  const exit: Partial<Step> = {
    instruction: "Take exit 26 onto Malpas Road toward Newport",
    sign: { exitNumber: "26" },
  };
  const phone = await startTrip(routeThrough("0,0 0,1500 900,1500", { steps: { 1: exit } }));
  await phone.go("0,0 0,1500", { mps: 30 });
  assert.deepEqual(phone.spoken.slice(1), [
    "In 800 metres, take exit 26 onto Malpas Road toward Newport",
    "In 200 metres, take exit 26",
    exit.instruction,
  ]);
});

test("with fixes 10 s apart, alone or in batches, the last chance to speak gives the distance", async () => {
  for (const fixesPerDelivery of [1, 10]) {
    const phone = await startTrip("0,0 0,1500 900,1500");
    for (let north = 0; north < 1400; north += 140) {
      const fixes = Array.from({ length: 10 }, (_, n) => phone.nextFix([0, north + (n + 1) * 14]));
      await phone.deliver(...fixes.slice(-fixesPerDelivery));
    }
    assert.equal(phone.spoken.at(-1), "In 100 metres, turn right onto Street 1");
  }
});

test("two outages in a row don't use up a turn's prompts", async () => {
  const phone = await startTrip("0,0 0,2000 900,2000");
  await phone.go("0,0 0,280");
  await phone.fix([0, 980], { seconds: 50 });
  await phone.fix([0, 1540], { seconds: 40 });
  await phone.go("0,1540 0,2000");
  assert.deepEqual(phone.spoken.slice(1), [
    "In 450 metres, turn right onto Street 1",
    "In 200 metres, turn right onto Street 1",
    "Turn right onto Street 1",
  ]);
});

test("someone who misses a turn is not told to take the one after it", async () => {
  const phone = await startTrip("0,0 0,500 40,500 40,2000", { offline: true });
  await phone.go("0,0 0,500 -20,545");
  assert.equal(phone.spoken.at(-1), "Turn right onto Street 1, then turn left");
});

test("arriving names a turn that is still ahead, and the side of the road", async () => {
  const steps = { 2: { instruction: "Your destination is on the left" } };
  const expected = {
    15: "Turn right onto Street 1, and you have arrived at Central Library, on the left",
    90: "You have arrived at Central Library, on the left",
  };
  for (const [east, text] of Object.entries(expected)) {
    const path = `0,0 0,300 ${east},300`;
    const phone = await startTrip(routeThrough(path, { steps }), { mode: "walk" });
    await phone.go(path, WALKING);
    assert.equal(phone.spoken.at(-1), text);
  }
});

test("a walker who stops for a new route is told which way it starts", async () => {
  const phone = await startTrip("0,0 0,900", { mode: "walk" });
  phone.answerWith("50,4 50,-300 0,-300 0,900");
  await phone.go("50,0 50,4", WALKING);
  await phone.stand([50, 4], 30);
  assert.deepEqual(phone.spoken.slice(1), ["Rerouting", "Set off onto Street 0"]);
});

test("a new route's turn just behind a walker comes after the way to face", async () => {
  const phone = await startTrip("0,0 0,900", { mode: "walk" });
  phone.answerWith("50,4 50,-4 0,-4 0,900");
  await phone.go("50,0 50,4", WALKING);
  assert.equal(phone.spoken.at(-1), "Set off onto Street 0, then turn right onto Street 1");
});

test("one noisy fix doesn't start a new route behind the walker", async () => {
  const phone = await startTrip("0,0 0,900", { mode: "walk" });
  await phone.go("0,0 32.2,0", WALKING);
  await phone.fix([33.6, -15], { speedMps: 1.4, heading: 90, accuracyMeters: 8 });
  assert.ok(metersBetween(phone.requests[0].origin, at([33.6, 0])) < 5);
});
