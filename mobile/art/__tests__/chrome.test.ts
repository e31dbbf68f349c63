import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { Resvg } from "@resvg/resvg-js";
import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { APP_ICONS } from "@/data/appIcons";
import { laneShape, maneuverShape } from "@/worlds/arrowShapes";
import { worldById, WORLDS } from "@/worlds/catalogue";
import { svgDocument } from "@/worlds/svg";
import { FRAME_BLEED, FRAME_KINDS, ICON_NAMES } from "@/worlds/types";
import { FRAME_SIZES, LANE_SHAPES, MANEUVER_SHAPES } from "../tools/specimens";

extend([a11y]);

// prettier-ignore
const DRAWABLE_TAGS = [
  "g", "path", "rect", "circle", "ellipse", "line", "polygon", "polyline", "defs", "use",
  "linearGradient", "radialGradient", "stop", "clipPath",
];

function render(markup, width, height, { margin = 0, background = undefined } = {}) {
  const options = { background, font: { loadSystemFonts: false } };
  const image = new Resvg(svgDocument(markup, width, height, margin), options).render();
  const { pixels } = image;
  return (x, y) => {
    const start = ((y + margin) * image.width + x + margin) * 4;
    return pixels.subarray(start, start + 4);
  };
}

function grid(left, top, right, bottom, step) {
  const spots = [];
  for (let y = top; y < bottom; y += step)
    for (let x = left; x < right; x += step) spots.push([x, y]);
  return spots;
}

/** The contrast that nine tenths of an area keeps, which lets grain and hairlines pass. */
function contrastOver(pixel, spots, color) {
  const ratios = spots.map(([x, y]) => {
    const [r, g, b] = pixel(x, y);
    return colord({ r, g, b }).contrast(color);
  });
  return ratios.sort((a, b) => a - b)[Math.floor(ratios.length / 10)];
}

function spills(markup, width, height, allowance) {
  const margin = allowance + 1;
  const pixel = render(markup, width, height, { margin });
  const [right, bottom] = [width + allowance, height + allowance];
  return [
    ...grid(-margin, -margin, right, -allowance, 1),
    ...grid(-margin, bottom, right, bottom + 1, 1),
    ...grid(-margin, -margin, -allowance, bottom, 1),
    ...grid(right, -margin, right + 1, bottom, 1),
  ].some(([x, y]) => pixel(x, y)[3] > 24);
}

function roundabout(turnDegrees, drivingSide) {
  return maneuverShape({ maneuver: "roundabout", drivingSide, roundabout: { turnDegrees } });
}

test("each world is found by its id, and an unknown id gives the first", () => {
  assert.equal(worldById("withdrawn"), WORLDS[0]);
  for (const world of WORLDS.filter(({ available }) => available)) {
    assert.equal(worldById(world.id), world);
  }
});

test("the Icon Shop starts with the free brand icon, then rises from 20", () => {
  assert.deepEqual(APP_ICONS[0], { id: "default", name: "Elseway", cost: 0 });
  assert.equal(APP_ICONS[1].cost, 20);
  assert.equal(new Set(APP_ICONS.map(({ id }) => id)).size, 1 + 2 * WORLDS.length);
  assert.ok(APP_ICONS.slice(1).every(({ cost }, index) => cost > APP_ICONS[index].cost));
});

test("a roundabout is passed on the driving side, and left toward the exit", () => {
  for (const [side, sign] of [
    ["right", 1],
    ["left", -1],
  ]) {
    const { strokes, hub } = roundabout(0, side);
    assert.ok(strokes[0].shaft.every(([x]) => (x - hub[0]) * sign >= 0));
    assert.equal(roundabout(84, side).strokes[0].headDegrees, 90);
    assert.equal(roundabout(-50, side).strokes[0].headDegrees, -45);
  }
  assert.equal(roundabout(90, "right").hub[0], 100 - roundabout(-90, "left").hub[0]);
});

test("a U-turn crosses the oncoming traffic, in a lane as on the card", () => {
  for (const [drivingSide, sign] of [
    ["right", -1],
    ["left", 1],
  ]) {
    const shapes = [
      maneuverShape({ maneuver: "u-turn", drivingSide }),
      laneShape({ directions: ["u-turn"], use: "u-turn" }, drivingSide),
      laneShape({ directions: ["u-turn", "straight"], use: "u-turn" }, drivingSide),
    ];
    for (const { shaft } of shapes.map(({ strokes }) => strokes[0])) {
      assert.equal(Math.sign(shaft.at(-1)[0] - shaft[0][0]), sign);
    }
  }
});

for (const world of WORLDS) {
  describe(`${world.name}'s chrome`, () => {
    const { inks } = world;
    const least = (surface, role) => (surface === "turn" && role === "text" ? 7 : 4.5);
    const pieces = [
      ...FRAME_SIZES.map(([kind, w, h]) => [kind, world.frame(kind, w, h), w, h, FRAME_BLEED]),
      ...ICON_NAMES.map((name) => [name, world.icon(name, inks.panel), 24, 24, 1]),
      ...MANEUVER_SHAPES.map((shape, n) => [
        `hero ${n}`,
        world.arrow(shape, "hero", inks.turn),
        100,
        100,
        4,
      ]),
      ...LANE_SHAPES.flatMap((shape, n) =>
        ["small", "faint"].map((variant) => [
          `${variant} ${n}`,
          world.arrow(shape, variant, inks.tab),
          100,
          100,
          4,
        ]),
      ),
    ];

    test("inks keep 4.5:1, and 7:1 on the turn card", () => {
      const weak = Object.entries(inks).flatMap(([surface, ink]) =>
        ["text", "textDim", "accent"]
          .filter((role) => colord(ink[role]).contrast(ink.fill) < least(surface, role))
          .map((role) => `${surface}.${role}`),
      );
      assert.deepEqual(weak, []);
      for (const color of Object.values(inks).flatMap(Object.values))
        assert.match(color, /^#[\dA-F]{6}$/i);
    });

    test("text keeps that contrast on the frames and the backdrop as drawn", () => {
      const surfaces = [
        ...FRAME_SIZES.map(([kind, w, h]) => [kind, world.frame(kind, w, h), w, h]),
        ["ground", world.backdrop(390, 844), 390, 844],
      ];
      for (const [surface, markup, width, height] of surfaces) {
        const inset = Math.min(18, Math.round(height * 0.3));
        const spots = grid(16, inset, width - 16, height - inset, height > 200 ? 17 : 5);
        const ratio = contrastOver(render(markup, width, height), spots, inks[surface].text);
        assert.ok(ratio >= least(surface, "text"), `${surface} has ${ratio}:1`);
      }
    });

    test("markup keeps to what react-native-svg draws, at any size", () => {
      const odd = FRAME_KINDS.flatMap((kind) => [
        world.frame(kind, 24, 20),
        world.frame(kind, 287.33, 600.5),
      ]);
      for (const markup of [...pieces.map((piece) => piece[1]), ...odd, world.backdrop(320, 568)]) {
        const tags = [...markup.matchAll(/<(\w+)/g)].map(([, tag]) => tag);
        assert.ok(tags.length > 0);
        assert.deepEqual(
          tags.filter((tag) => !DRAWABLE_TAGS.includes(tag)),
          [],
        );
        assert.equal(
          / (style|class|filter|mask)=|NaN|undefined|Infinity/.exec(markup)?.[0],
          undefined,
        );
        for (const [, id] of markup.matchAll(/url\(#([^)]+)\)/g))
          assert.ok(markup.includes(` id="${id}"`), id);
      }
    });

    test("frames, icons and arrows stay in their boxes", () => {
      const spilled = pieces.filter(([, ...box]) => spills(...box)).map(([name]) => name);
      assert.deepEqual(spilled, []);
    });

    test("roundabout and U-turn arrows are mirrored for left-hand traffic", () => {
      const pairs = [
        ["right", "left"].map((drivingSide) => maneuverShape({ maneuver: "u-turn", drivingSide })),
        ...[0, 90, -90, 180].map((turn) => [roundabout(turn, "right"), roundabout(-turn, "left")]),
      ];
      for (const pair of pairs) {
        const [right, left] = pair.map((shape) =>
          render(world.arrow(shape, "hero", inks.turn), 100, 100, { background: inks.turn.fill }),
        );
        const difference = (across) =>
          grid(0, 0, 100, 100, 2).reduce(
            (sum, [x, y]) => sum + (right(x, y)[1] - left(across(x), y)[1]) ** 2,
            0,
          );
        // Light and shadow stay on their own sides, so a mirror image is close but not exact.
        assert.ok(difference((x) => 99 - x) < difference((x) => x) / 2);
      }
    });
  });
}
