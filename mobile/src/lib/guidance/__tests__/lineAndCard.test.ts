import assert from "node:assert/strict";
import { test } from "node:test";
import { metersBetween, rulerAt, toLngLat, type Step } from "@elseway/shared";
import fc from "fast-check";
import { at, routeThrough, spots } from "../../../../test/gridRoutes";
import { cardFor } from "../card";
import { bearingAt, lineOf, measureLine, pointAt, sliceLine } from "../line";
import { passesNear } from "../passes";

const WHOLE = { fromMeters: 0, toMeters: Infinity };
const lineThrough = (path: string) => measureLine(spots(path).map(at).map(toLngLat));

test("a line with repeated points gives the place and bearing at any distance", () => {
  const line = lineThrough("0,0 0,0 100,0 100,0 100,-50 100,-50");
  const expected = [
    [-5, "0,0", 90],
    [40, "40,0", 90],
    [120, "100,-20", 180],
    [999, "100,-50", 180],
  ] as const;
  for (const [meters, spot, bearing] of expected) {
    assert.ok(metersBetween(pointAt(line, meters), at(spots(spot)[0])) < 0.01);
    assert.equal(Math.round(bearingAt(line, meters)), bearing);
  }
  assert.equal(Math.round(measureLine(sliceLine(line, 40, 120)).lengthMeters), 80);
  assert.deepEqual(pointAt(lineThrough("7,7"), 3), at([7, 7]));
});

test("a line crosses the antimeridian the short way", () => {
  const line = measureLine([
    [179.999, -17],
    [-179.997, -17],
  ]);
  assert.ok(
    metersBetween(pointAt(line, line.lengthMeters / 2), { lat: -17, lng: -179.999 }) < 0.01,
  );
});

test("a route is decoded once", () => {
  const route = routeThrough("0,0 0,100");
  assert.equal(lineOf(route), lineOf(route));
});

test("a road that doubles back passes a point twice, and the outside of a corner once", () => {
  const line = lineThrough("0,0 0,500 20,500 20,0");
  const passesOf = (spot: string) =>
    passesNear(line, at(spots(spot)[0]), 25, WHOLE).map((pass) => Math.round(pass.alongMeters));
  assert.deepEqual(passesOf("5,100"), [100, 920]);
  assert.deepEqual(passesOf("-10,510"), [500]);
});

test("skipping the far parts of a line never misses its nearest point", () => {
  const spot = fc.tuple(fc.integer({ min: 0, max: 400 }), fc.integer({ min: 0, max: 400 }));
  const property = fc.property(
    fc.array(spot, { minLength: 2, maxLength: 40 }),
    spot,
    (path, target) => {
      const points = path.map(at).map(toLngLat);
      const line = measureLine(points);
      const ruler = rulerAt(at(target).lat);
      const point = toLngLat(at(target));
      const nearestMeters = ruler.distance(ruler.pointOnLine(points, point).point, point);
      const found = passesNear(line, at(target), 50.5, WHOLE).map((pass) => pass.asideMeters);
      fc.pre(line.lengthMeters > 0);
      if (nearestMeters > 50.5) assert.deepEqual(found, []);
      else assert.ok(Math.abs(Math.min(...found) - nearestMeters) < 0.001);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 2000 });
});

function wordsOf(steps: Record<number, Partial<Step>>, stepIndex = 1) {
  const route = routeThrough("0,0 0,100 100,100 100,200", { steps });
  const { kicker, title, sign, next } = cardFor(route, stepIndex, "Home");
  return [kicker, title, sign, next?.title];
}

test("the card names the action, the street, the sign and what comes next", () => {
  assert.deepEqual(wordsOf({}), ["Turn right", "Street 1", null, "Street 2"]);
  assert.deepEqual(wordsOf({}, 2), ["Turn left", "Street 2", null, "Home"]);
  assert.deepEqual(wordsOf({}, 3), ["Arrive", "Home", null, undefined]);
  const sign = { exitNumber: "25A", toward: "Caerleon" };
  assert.deepEqual(wordsOf({ 1: { sign } }), [
    "Exit 25A",
    "Street 1",
    "Toward Caerleon",
    "Street 2",
  ]);
});

test("a way with no name is described by its kind or by where it leads", () => {
  assert.equal(wordsOf({ 1: { streetName: "" } })[1], "Toward Street 2");
  assert.equal(wordsOf({ 1: { streetName: "" }, 2: { streetName: "" } })[1], "Toward Home");
  assert.equal(wordsOf({ 1: { streetName: "", maneuver: "exit-left" } })[1], "Exit ramp");
});

test("roundabout exits are counted in English", () => {
  const kickers = [1, 2, 3, 4, 11, undefined].map((exit) => {
    const roundabout = { exit, turnDegrees: 0, exitPointIndex: 5 };
    return wordsOf({ 1: { maneuver: "roundabout", roundabout } })[0]?.replace("Take the ", "");
  });
  assert.deepEqual(kickers, [
    "1st exit",
    "2nd exit",
    "3rd exit",
    "4th exit",
    "11th exit",
    "roundabout",
  ]);
});
