import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { metersBetween, movePoint, toLatLng, turnBetween } from "@elseway/shared";
import fc from "fast-check";
import {
  CAFE,
  CARDS,
  fixOn,
  guidingOn,
  ORIGIN,
  PHONE,
  routeBy,
} from "../../../../test/mapFixtures";
import { lineOf, measureLine, pointAt } from "../../guidance/line";
import type { MapContent, MapPuck } from "../content";
import { mercator, scaleAt } from "../mercator";
import { boundsPose, cameraOptions, followPose, pointPose } from "../pose";
import { ROUTE_BANDS } from "../routeBands";
import { createScene, type Frame } from "../scene";

const CORNER = routeBy("corner", [0, 300], [90, 900]);
const HOME: MapContent = { camera: { kind: "point", center: ORIGIN, zoom: 14.5 }, padding: CARDS };

function near(actual: number, expected: number, tolerance: number) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);
}

/** A renderer that draws 50 frames a second for as long as the scene moves. */
function play(content: MapContent, fix: MapPuck | null, reducedMotion = false) {
  const scene = createScene();
  const sources = {};
  let nowMs = 0;
  const player = {
    scene,
    sources,
    onFrame: (_: Frame) => {},
    run(change: { content?: MapContent; fix?: MapPuck | null } = {}, forMs = 20_000) {
      ({ content, fix } = { content, fix, ...change });
      scene.update(content, fix, nowMs);
      const endMs = nowMs + forMs;
      const frames: Frame[] = [];
      for (; nowMs < endMs && frames.at(-1)?.moving !== false; nowMs += 20) {
        frames.push(scene.frame(PHONE, nowMs, reducedMotion));
        Object.assign(sources, Object.fromEntries(frames.at(-1)!.overlays));
        player.onFrame(frames.at(-1)!);
      }
      nowMs = endMs;
      return frames;
    },
    drive(route, fromMeters: number, toMeters: number, everyMs = 1000) {
      const frames: Frame[] = [];
      for (let along = fromMeters; along <= toMeters; along += 15) {
        frames.push(...player.run({ fix: fixOn(route, along) }, everyMs));
      }
      return frames;
    },
    meters: (part: string) =>
      ROUTE_BANDS.flatMap((id) => sources[id]?.features ?? [])
        .filter(({ properties }) => properties.part === part)
        .reduce((sum, { geometry }) => sum + measureLine(geometry.coordinates).lengthMeters, 0),
  };
  player.run({}, 1000);
  return player;
}

const steps = (values: number[]) => values.slice(1).map((value, index) => value - values[index]);

describe("the puck", () => {
  for (const everyMs of [1000, 60]) {
    test(`glides round a corner on the road, at an even pace, with a fix every ${everyMs} ms`, () => {
      const player = play(guidingOn(CORNER), fixOn(CORNER, 0));
      player.drive(CORNER, 7, 187, everyMs);
      const pucks = player.drive(CORNER, 202, 397, everyMs).map(({ puck }) => puck!);
      for (const puck of pucks) {
        near(metersBetween(puck, pointAt(lineOf(CORNER), puck.alongMeters!)), 0, 0.01);
      }
      const even = (15 * 20) / everyMs;
      steps(pucks.map(({ alongMeters }) => alongMeters!)).forEach((step) =>
        near(step, even, even / 10),
      );
      near(pucks.at(-1)!.alongMeters!, 397 - 5, 5);
    });
  }

  test("comes to rest on the last fix, and then nothing more is drawn", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 0));
    player.drive(CORNER, 15, 330);
    assert.equal(player.run().at(-1)!.puck!.alongMeters, 330);
    const [again, ...more] = player.run({ fix: fixOn(CORNER, 330), content: guidingOn(CORNER) });
    assert.deepEqual([again.camera, again.overlays, more], [null, [], []]);
  });

  test("turns with the compass without breaking its stride", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 0));
    const before = player.run({ fix: fixOn(CORNER, 2) }, 400);
    const after = player.run({ fix: { ...fixOn(CORNER, 2), heading: 300 } }, 400);
    const strides = steps([...before, ...after].map(({ puck }) => puck!.alongMeters!));
    strides.forEach((stride) => near(stride, strides[0], 1e-9));
    assert.equal(after.at(-1)!.puck!.heading, 300);
  });

  test("jumps to a fix in another town", () => {
    const player = play(HOME, { ...ORIGIN, heading: 40, alongMeters: null });
    const far = { ...movePoint(ORIGIN, 50_000, 90), heading: null, alongMeters: null };
    assert.deepEqual(
      player.run({ fix: far }).map(({ puck }) => puck),
      [{ ...far, heading: 40 }],
    );
  });

  test("ignores a distance along a new route that the map has not been given yet", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 600));
    const astray = movePoint(fixOn(CORNER, 600), 60, 0);
    const frames = player.run({ fix: { ...astray, heading: 0, alongMeters: 0 } });
    assert.ok(frames.every(({ puck }) => metersBetween(puck!, astray) < 61));
    near(player.meters("behind"), 600, 0.1);
  });
});

describe("the route", () => {
  test("fades exactly at the puck in every frame", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 0));
    player.onFrame = ({ puck }) => {
      near(player.meters("behind"), puck!.alongMeters!, 0.01);
      near(player.meters("ahead"), lineOf(CORNER).lengthMeters - puck!.alongMeters!, 0.01);
    };
    assert.ok(player.drive(CORNER, 15, 1185, 100).length > 300);
  });

  test("of 300 km sends a few points a frame, and its far part once in 5 km", () => {
    const long = routeBy("long", [45, 300_000]);
    const sent = play(guidingOn(long), fixOn(long, 0))
      .drive(long, 15, 9000, 60)
      .flatMap(({ overlays }) => overlays);
    assert.equal(sent.filter(([id]) => id === "route-far").length, 1);
    for (const [, { features }] of sent.filter(([id]) => id === "route-near")) {
      assert.ok(features.flatMap(({ geometry }) => geometry.coordinates).length < 32);
    }
  });

  test("is whole in a preview, and is not sent again when only its time changes", () => {
    const preview = (label) => ({
      ...HOME,
      routes: [{ option: { ...CORNER }, chosen: true, label }],
    });
    const player = play(preview("4 min"), fixOn(CORNER, 500));
    assert.deepEqual([player.meters("behind"), Math.round(player.meters("ahead"))], [0, 1200]);
    const [{ overlays }] = player.run({ content: preview("5 min") });
    assert.deepEqual(
      overlays.map(([id]) => id),
      ["plates"],
    );
  });

  test("has its time where it runs apart from the others", () => {
    const east = routeBy("east", [0, 2000], [90, 300], [0, 600], [270, 300], [0, 500]);
    const west = routeBy("west", [0, 2000], [270, 300], [0, 600], [90, 300], [0, 500]);
    const routes = [east, west].map((option) => ({
      option,
      chosen: option === east,
      label: "9 min",
    }));
    const [first, second] = play({ ...HOME, routes }, null).sources.plates.features;
    assert.deepEqual(first.properties, { id: "east", text: "9 min", chosen: true });
    for (const [plate, side] of [
      [first, 90],
      [second, 270],
    ]) {
      near(plate.geometry.coordinates[0], movePoint(ORIGIN, 300, side).lng, 1e-4);
    }
  });

  test("keeps its tip in the band that has caps, right up to the arrival", () => {
    const { sources } = play(guidingOn(CORNER), fixOn(CORNER, 1190));
    const tip = sources["route-middle"].features.find(
      ({ properties }) => properties.part === "ahead",
    );
    near(metersBetween(toLatLng(tip.geometry.coordinates[0]), fixOn(CORNER, Infinity)), 0, 0.01);
  });

  // prettier-ignore
  const turns: [shape: string, side: string, ...legs: [number, number][]][] = [
    ["turns square", "above", [90, 300]],
    ["ends just round the corner", "right", [-90, 30]],
    ["forks right", "left", [20, 300]],
    ["forks left", "right", [-20, 300]],
    ["turns right and doubles back", "left", [90, 60], [0, 45], [-90, 300]],
    ["turns left and doubles back", "right", [-90, 60], [0, 45], [90, 300]],
  ];
  for (const [shape, side, ...legs] of turns) {
    test(`is left clear by the next street's plate when it ${shape}`, () => {
      for (const heading of [0, 135, 270]) {
        const onward = legs.map(([turn, meters]): [number, number] => [heading + turn, meters]);
        const route = routeBy(shape, [heading, 200], ...onward);
        const turnPlate = { ...fixOn(route, 200), pointIndex: 10, text: "Quay Street" };
        const [plate] = play({ ...guidingOn(route), turnPlate }, null).sources.plates.features;
        assert.deepEqual(plate.properties, { text: "Quay Street", side });
      }
    });
  }

  test("is joined to a destination only when that is off the road", () => {
    const end = fixOn(CORNER, Infinity);
    const player = play({ ...guidingOn(CORNER), destination: end }, null);
    assert.equal(player.sources["last-leg"], undefined);
    const destination = movePoint(end, 80, 0);
    player.run({ content: { ...guidingOn(CORNER), destination } });
    const [leg] = player.sources["last-leg"].features;
    assert.deepEqual(leg.geometry.coordinates.map(toLatLng), [
      { lat: end.lat, lng: end.lng },
      destination,
    ]);
  });

  test("and every marking are cleared for a screen that has none", () => {
    const turnPlate = { ...ORIGIN, pointIndex: 0, text: "Quay Street" };
    const player = play({ ...guidingOn(CORNER), destination: CAFE, pins: [CAFE], turnPlate }, null);
    player.run({ content: HOME });
    assert.deepEqual(
      Object.values(player.sources).map(({ features }) => features.length),
      [0, 0, 0, 0, 0, 0],
    );
  });
});

describe("the camera", () => {
  const heading = { ...ORIGIN, heading: 120 };

  test("follows tilted and heading-up, with the puck 71% down a phone", () => {
    const pose = followPose(heading, 17, PHONE, CARDS);
    assert.deepEqual([pose.pitch, pose.bearing, pose.shiftX], [55, 120, 0]);
    const { top, bottom } = cameraOptions(pose).padding;
    near((top + PHONE.height - bottom) / 2 / PHONE.height, 0.71, 0.001);
  });

  test("keeps the puck beside a side panel and above a tall card", () => {
    const wide = followPose(
      heading,
      17,
      { width: 800, height: 400 },
      { ...CARDS, top: 0, left: 300 },
    );
    assert.deepEqual([400 + wide.shiftX, 200 + wide.shiftY], [550, 198]);
  });

  test("fits bounds inside the padding", () => {
    const far = movePoint(ORIGIN, 5000, 10);
    const pose = boundsPose([ORIGIN.lng, ORIGIN.lat, far.lng, far.lat], PHONE, CARDS);
    const northOf = ({ lat, lng }) => mercator.forward([lng, lat])[1] * scaleAt(pose.zoom);
    const down = (point) => PHONE.height / 2 + pose.shiftY + northOf(pose.center) - northOf(point);
    near(down(far), CARDS.top + 56, 0.5);
    near(down(ORIGIN), PHONE.height - CARDS.bottom - 28, 0.5);
  });

  test("stays in the view whatever the padding, even for bounds of no size", () => {
    const edge = fc.integer({ min: 0, max: 3000 });
    const side = fc.integer({ min: 1, max: 2000 });
    const paddings = fc.record({ top: edge, right: edge, bottom: edge, left: edge });
    const inView = fc.property(
      fc.record({ width: side, height: side }),
      paddings,
      (size, padding) =>
        [
          pointPose(ORIGIN, 15, size, padding),
          followPose(heading, 17, size, padding),
          boundsPose([5, 5, 5, 5], size, padding),
          boundsPose([-180, -90, 180, 90], size, padding),
        ].every(
          ({ zoom, shiftX, shiftY }) =>
            zoom >= 0 &&
            zoom <= 17 &&
            Math.abs(shiftX) < size.width / 2 &&
            Math.abs(shiftY) < size.height / 2,
        ),
    );
    fc.assert(inView, { seed: 1 });
  });

  test("flies from a preview into the trip, then turns and zooms without a jolt", () => {
    const player = play(HOME, fixOn(CORNER, 240));
    const flight = player.run({ content: guidingOn(CORNER) }, 1000);
    assert.ok(
      steps(flight.map(({ camera }) => camera!.pitch)).every((step) => step >= 0 && step < 2.5),
    );
    assert.deepEqual([flight[0].riding, flight.at(-1)!.riding], [false, true]);

    const closer = { ...guidingOn(CORNER), camera: { kind: "follow", zoom: 16 } } as const;
    const ride = [...player.run({ content: closer }, 100), ...player.drive(CORNER, 255, 400)];
    ride.slice(1).forEach(({ camera, puck }, index) => {
      near(turnBetween(ride[index].camera!.bearing, camera!.bearing), 0, 1.6);
      near(camera!.zoom, ride[index].camera!.zoom, 0.04);
      assert.equal(metersBetween(camera!.center, puck!), 0);
    });
    near(ride.at(-1)!.camera!.bearing, 90, 1);
    assert.equal(ride.at(-1)!.camera!.zoom, 16);
  });

  test("has turned the corner by the next frame of a very slow renderer", () => {
    const scene = createScene();
    const content = guidingOn(CORNER);
    scene.update(content, fixOn(CORNER, 290), 0);
    scene.frame(PHONE, 0, false);
    scene.update(content, fixOn(CORNER, 310), 1000);
    near(scene.frame(PHONE, 3000, false).camera!.bearing, 90, 1);
  });

  test("stays where the user left it until it is given a new camera", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 0));
    player.scene.yieldTo({ center: movePoint(ORIGIN, 200, 90), zoom: 16, bearing: 0, pitch: 55 });
    assert.ok(player.drive(CORNER, 15, 60).every(({ camera, riding }) => !camera && !riding));
    assert.equal(player.run({ content: guidingOn(CORNER) }).at(-1)!.riding, true);
  });

  test("levels out when a free map takes over from a trip, but not for a pan during one", () => {
    const player = play(guidingOn(CORNER), fixOn(CORNER, 600));
    player.run({ content: { ...guidingOn(CORNER), camera: { kind: "free" } } });
    assert.equal(player.scene.pose()!.pitch, 55);
    player.run({ content: { ...HOME, camera: { kind: "free" } } });
    assert.deepEqual([player.scene.pose()!.pitch, player.scene.pose()!.bearing], [0, 0]);
  });

  test("and the puck go straight there with reduced motion", () => {
    const player = play(HOME, fixOn(CORNER, 0), true);
    const frames = player.run({ content: guidingOn(CORNER), fix: fixOn(CORNER, 15) });
    assert.deepEqual(
      frames.map(({ camera, puck }) => [camera!.pitch, puck!.alongMeters]),
      [[55, 15]],
    );
  });
});

test("a point can be seen tilted, and the next flat view levels out again", () => {
  const player = play(HOME, null);
  player.run({ content: { ...HOME, camera: { ...HOME.camera, pitch: 45 } } });
  assert.equal(player.scene.pose()!.pitch, 45);
  player.run({ content: HOME });
  assert.equal(player.scene.pose()!.pitch, 0);
});
