import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { encodeLine } from "@elseway/shared";
import { aTrip } from "../../../test/records";
import { createClockText } from "../clockText";
import { coversLetters } from "../fontCoverage";
import { defaultLabel, isSearchable, labelSchema } from "../labels";
import { locationNeed } from "../locationNeed";
import { closeTrip, whyNoMileage } from "../mileage";
import { isAfterSunset } from "../night";
import { avoidanceWarning, keepChoice } from "../routeChoice";
import { formatDistance, formatDuration, resolveUnits } from "../units";

describe("closing a trip", () => {
  const close = (mode, drivenMeters, arrived) =>
    closeTrip(aTrip({ mode, state: "active" }), { arrived, drivenMeters, endedAtMs: 0 });

  for (const [mode, meters, arrived, state, mileage] of [
    ["drive", 12_400, true, "arrived", 12],
    ["cycle", 2_999, true, "arrived", 4],
    ["walk", 1_900, true, "arrived", 3],
    ["cycle", 251_000, true, "arrived", 500],
    ["drive", 8_000, false, "ended", 8],
    ["drive", 7_999, false, "abandoned", 0],
    ["walk", 499, true, "arrived", 0],
  ]) {
    it(`${mode} ${meters} m is ${state} and earns ${mileage}`, () => {
      const trip = close(mode, meters, arrived);
      assert.deepEqual([trip.state, trip.mileageEarned], [state, mileage]);
    });
  }

  it("says why nothing was earned", () => {
    assert.match(whyNoMileage(close("drive", 5000, false)), /80%/);
    assert.match(whyNoMileage(close("walk", 499, true)), /under 500 m/);
    assert.match(whyNoMileage(close("walk", 900, true)), /full kilometre/);
    assert.equal(whyNoMileage(close("walk", 1000, true)), null);
  });
});

describe("labels", () => {
  it("tidies spacing and composes accents", () => {
    assert.equal(labelSchema.parse("  Cafe\u0301 \n du\u00a0Port "), "Café du Port");
  });

  it("takes 1 to 40 characters as people count them", () => {
    for (const letter of ["a", "я", "家", "🇵🇹", "👩‍👩‍👧", "कि"]) {
      assert.ok(labelSchema.safeParse(letter.repeat(40)).success, letter);
      assert.match(labelSchema.safeParse(letter.repeat(41)).error.issues[0].message, /40/);
    }
    assert.equal(labelSchema.safeParse(" \u200b ").success, false);
  });

  it("searches only for what the backend takes", () => {
    assert.deepEqual(["a", "🍕", "ab", "東京"].map(isSearchable), [false, false, true, true]);
  });

  it("shortens a long name to a valid label", () => {
    assert.equal(defaultLabel("favourite", "🇵🇹".repeat(60)), `${"🇵🇹".repeat(39)}…`);
  });
});

describe("units and times", () => {
  const locale = (tag, more) => ({
    tag,
    region: tag.slice(3),
    measurementSystem: null,
    uses24HourClock: null,
    ...more,
  });

  it("follows the locale on auto", () => {
    assert.equal(resolveUnits("auto", locale("en-GB")), "mi");
    assert.equal(resolveUnits("auto", locale("pt-PT")), "km");
    assert.equal(resolveUnits("auto", locale("en-US", { measurementSystem: "metric" })), "km");
    assert.equal(resolveUnits("mi", locale("pt-PT")), "mi");
  });

  it("rounds distances to what can be read at a glance", () => {
    const inUnits = (units) => [123, 980, 12_400, 99_990].map((m) => formatDistance(m, units));
    assert.deepEqual(inUnits("km"), ["120 m", "1.0 km", "12.4 km", "100 km"]);
    assert.deepEqual(inUnits("mi"), ["400 ft", "0.6 mi", "7.7 mi", "62.1 mi"]);
  });

  it("gives durations in hours and minutes", () => {
    assert.deepEqual([5, 3590, 3900].map(formatDuration), ["1 min", "1 h", "1 h 5 min"]);
  });

  it("writes the time as the locale and the phone's clock setting do", () => {
    const evening = new Date(2027, 0, 4, 17, 25).getTime();
    const timeIn = (...args) => createClockText(locale(...args)).timeOf(evening);
    assert.deepEqual(timeIn("en-US"), { value: "5:25", unit: "PM" });
    assert.deepEqual(timeIn("de-DE"), { value: "17:25", unit: "" });
    assert.deepEqual(timeIn("en-US", { uses24HourClock: true }), { value: "17:25", unit: "" });
  });

  it("knows sunset, midnight sun included", () => {
    const london = { lat: 51.507, lng: -0.128 };
    assert.equal(isAfterSunset(london, Date.parse("2027-06-21T20:15Z")), false);
    assert.equal(isAfterSunset(london, Date.parse("2027-06-21T20:27Z")), true);
    assert.equal(isAfterSunset({ lat: 78, lng: 15 }, Date.parse("2027-06-21T23:00Z")), false);
  });
});

describe("the chosen route", () => {
  const via = (lat, firstLng, isFastest = false) => ({
    geometry: encodeLine([
      [firstLng, 0],
      [0.002, lat],
      [0.05, lat],
      [0.052, 0],
    ]),
    meters: 6000,
    isFastest,
  });

  it("stays chosen when a refresh moves its start and reorders the list", () => {
    const fresh = [via(-0.002, 0.001, true), via(0.002, 0.001)];
    assert.equal(keepChoice(fresh, via(0.002, 0, true)), fresh[1]);
  });

  it("gives way to the fastest when it is no longer offered", () => {
    const fresh = [via(0.004, 0), via(-0.002, 0, true)];
    assert.equal(keepChoice(fresh, via(0.002, 0)), fresh[1]);
  });

  it("warns only of what the user asked to avoid", () => {
    const route = { hasTolls: true, hasHighways: true };
    assert.equal(avoidanceWarning(route, { avoidTolls: false, avoidHighways: false }), null);
    assert.equal(
      avoidanceWarning(route, { avoidTolls: true, avoidHighways: false }),
      "No route there avoids tolls.",
    );
  });
});

it("a name with a letter that the font lacks is not covered", () => {
  assert.equal(coversLetters([[32, 255]], "São Bento → 12"), true);
  assert.equal(coversLetters([[32, 255]], "Ħamrun"), false);
});

it("location is asked for while it can be, and otherwise left to the system's settings", () => {
  const access = { permission: "while-in-use", canAskAgain: true, switchedOn: true, precise: true };
  const actionFor = (change) => locationNeed({ ...access, ...change })?.action;
  assert.equal(actionFor({}), undefined);
  assert.equal(actionFor({ permission: "unasked" }), "Allow");
  assert.equal(actionFor({ permission: "denied", canAskAgain: false }), "Settings");
  assert.equal(actionFor({ switchedOn: false }), "Settings");
  assert.equal(actionFor({ precise: false }), "Settings");
});
