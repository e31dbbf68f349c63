import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { decodeLayer, encodeLayer } from "../mvt";
import { ORNAMENT_ROOM_POINTS } from "../scenery/ornaments";
import { makeScenery } from "../scenery/scenery";
import { distance, middleOf, rectangle, ringArea } from "../scenery/shapes";
import { spacingAt } from "../scenery/spacing";

/** What a coarse raster may be out by, in points. */
const SLACK = 3;
const EVERYWHERE = [rectangle(-40, -40, 592, 592)];
const WOOD = [{ fields: { kind: "wood" }, parts: EVERYWHERE }];

function scene(z, layers, x = 100) {
  return makeScenery(
    { z, x, y: 200 },
    {
      region: [{ fields: {}, parts: EVERYWHERE }],
      ...{ cover: [], water: [], waterway: [], depth: [], building: [], road: [] },
      ...{ poi: [], place_label: [], plot: [] },
      ...layers,
    },
  );
}

const area = (fields, ...box) => ({ fields, parts: [rectangle(...box)] });
const point = (x, y, fields = {}) => ({ fields, parts: [[{ x, y }]] });
const footOf = ({ parts }) => parts[0][0];
const housesOf = ({ scenery }) => scenery.filter(({ fields }) => fields.kind !== "tree");

function road(x1, y1, x2, y2, fields = {}) {
  const line = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  return { fields: { class: "minor", level: "ground", link: false, ...fields }, parts: [line] };
}

function building(x, y, side, fields = {}) {
  const defaults = { height: 8, area: 100, variant: (x * 31 + y * 17) % 840 };
  return area({ ...defaults, ...fields }, x - side / 2, y - side / 2, side, side);
}

function packedTown(fields) {
  const middles = Array.from({ length: 32 }, (_, index) => 8 + 16 * index);
  return middles.flatMap((y) => middles.map((x) => building(x, y, 14, fields)));
}

function distanceToRoad(spot, { parts: [[from, to]] }) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return distance(spot, { x: from.x + share * dx, y: from.y + share * dy });
}

function cellKindsAt({ cell }, x, y) {
  const holds = ([near, , far]) => near.x < x && x < far.x && near.y < y && y < far.y;
  return cell.flatMap(({ fields, parts }) => parts.filter(holds).map(() => fields.kind));
}

const CROSSROADS = [road(-40, 250, 552, 262), road(262, -40, 250, 552)];
const CROSSING = { x: 256, y: 256 };

describe("trees and houses", () => {
  test("never stand on a street or in water, wherever those run", () => {
    const coordinate = fc.integer({ min: -40, max: 552 });
    const ends = fc.tuple(coordinate, coordinate, coordinate, coordinate);
    const zooms = fc.integer({ min: 13, max: 16 });
    const shores = fc.integer({ min: 0, max: 200 });
    const property = fc.property(
      zooms,
      fc.array(ends, { maxLength: 6 }),
      shores,
      (z, all, shore) => {
        const roads = all.map((line) => road(...line));
        const { scenery } = scene(z, {
          cover: WOOD,
          road: roads,
          water: [area({}, -40, -40, shore + 40, 592)],
          building: packedTown().slice(0, 512),
        });
        const { streetHalfWidth, fromStreet } = spacingAt(z);
        assert.ok(scenery.length > 100);
        for (const foot of scenery.map(footOf)) {
          assert.ok(foot.x > shore);
          for (const street of roads) {
            assert.ok(distanceToRoad(foot, street) > 0.92 * (streetHalfWidth + fromStreet) - SLACK);
          }
        }
      },
    );
    fc.assert(property, { numRuns: 15 });
  });

  test("keep further from a junction than from a street", () => {
    for (const layers of [{ cover: WOOD }, { building: packedTown() }]) {
      const feet = scene(16, { ...layers, road: CROSSROADS }).scenery.map(footOf);
      const fromJunction = Math.min(...feet.map((foot) => distance(foot, CROSSING)));
      const fromStreet = Math.min(...feet.map((foot) => distanceToRoad(foot, CROSSROADS[0])));
      assert.ok(fromJunction > spacingAt(16).fromJunction - SLACK, `${fromJunction}`);
      assert.ok(fromStreet < 22, `${fromStreet}`);
    }
  });

  test("tall pictures keep further still from a junction", () => {
    const kindAt = (offset) => {
      const tall = building(256 + offset, 256 + offset, 10, { height: 60 });
      return housesOf(scene(16, { road: CROSSROADS, building: [tall] }))[0].fields.kind;
    };
    assert.deepEqual([kindAt(30), kindAt(42)], ["house", "tower"]);
  });

  test("keep back from a junction that lies in the next tile", () => {
    const roads = [road(-40, 256, 525, 256), road(525, -40, 525, 552)];
    const feet = scene(16, { cover: WOOD, road: roads }).scenery.map(footOf);
    const nearest = Math.min(...feet.map((foot) => distance(foot, { x: 525, y: 256 })));
    assert.ok(nearest > spacingAt(16).fromJunction - SLACK);
  });

  test("grow over a tunnel as if it were not there", () => {
    const tunnel = road(0, 256, 512, 256, { level: "tunnel" });
    assert.deepEqual(scene(16, { cover: WOOD, road: [tunnel] }), scene(16, { cover: WOOD }));
  });

  test("rows of trees run on evenly across a tile's edge", () => {
    const row = [0, 1].flatMap((offset) =>
      scene(15, { cover: WOOD }, 100 + offset)
        .scenery.filter((tree) => tree.fields.layout === "rows" && footOf(tree).y < 16)
        .map((tree) => footOf(tree).x + 512 * offset),
    );
    assert.deepEqual(new Set(row.slice(1).map((x, index) => x - row[index])), new Set([16]));
    assert.equal(row.length, 64);
  });

  test("houses are spaced across a tile's edge as they are inside it", () => {
    for (const z of [14, 15, 16]) {
      const feet = [0, 1].flatMap((offset) =>
        housesOf(scene(z, { building: packedTown() }, 100 + offset))
          .map(footOf)
          .map(({ x, y }) => ({ x: x + 512 * offset, y })),
      );
      const { betweenHouses } = spacingAt(z);
      const nearSeam = feet.filter(({ x }) => Math.abs(x - 512) < betweenHouses);
      assert.ok(nearSeam.length > 512 / betweenHouses / 1.5, "the seam is not a bare strip");
      for (const foot of nearSeam) {
        const others = feet.filter((other) => other !== foot);
        assert.ok(others.every((other) => distance(foot, other) > betweenHouses - SLACK));
      }
    }
  });

  test("do not depend on the order in which the database returns buildings", () => {
    const town = packedTown();
    assert.deepEqual(
      scene(15, { building: town.toReversed() }).scenery,
      scene(15, { building: town }).scenery,
    );
  });

  test("a house's kind follows its building", () => {
    const houses = housesOf(
      scene(16, {
        building: [
          building(50, 50, 12),
          building(120, 50, 12, { use: "shop" }),
          building(190, 50, 12),
          building(260, 50, 20, { use: "hall" }),
          building(330, 50, 20, { height: 40 }),
          building(420, 50, 60, { height: 40, area: 3000 }),
        ],
        poi: [point(192, 52, { category: "coffee" })],
      }),
    ).sort((a, b) => footOf(a).x - footOf(b).x);
    assert.deepEqual(
      houses.map(({ fields }) => fields.kind),
      ["house", "shop", "shop", "hall", "tower", "castle"],
    );
  });

  test("a house beside the kerb steps back from it", () => {
    const street = road(-40, 256, 552, 256);
    const [house] = housesOf(scene(16, { road: [street], building: [building(100, 267, 8)] }));
    assert.ok(footOf(house).y >= 273 && distance(footOf(house), { x: 100, y: 267 }) < 13);
  });

  test("urban land gets roadside cottages only where no buildings are mapped", () => {
    const street = road(-40, 256, 552, 256);
    const cover = [{ fields: { kind: "urban" }, parts: EVERYWHERE }];
    const suburb = scene(16, { cover, road: [street], building: [building(60, 282, 10)] });
    const feet = housesOf(suburb).map(footOf);
    assert.ok(feet.length > 12 && feet.every((foot) => distanceToRoad(foot, street) < 50));
    assert.equal(feet.filter((foot) => distance(foot, { x: 60, y: 282 }) < 35).length, 1);
    assert.ok(suburb.cube.filter(({ fields }) => fields.kind === "wall").length > 12);
    assert.deepEqual(housesOf(scene(16, { road: [street] })), []);
  });

  test("nothing is invented outside the mapped area", () => {
    const half = scene(14, { cover: WOOD, region: [area({}, -40, -40, 296, 592)] });
    assert.ok(half.scenery.length > 0 && half.scenery.every((tree) => footOf(tree).x < 256));
    assert.deepEqual([cellKindsAt(half, 252, 4), cellKindsAt(half, 260, 4)], [["wood"], []]);
  });
});

describe("cells", () => {
  test("cover the ground exactly once, stepping from land to deep water", () => {
    const coast = scene(14, {
      cover: [area({ kind: "park" }, 100, 100, 77, 131)],
      water: [area({}, 256, -40, 296, 592)],
      depth: [area({ band: 3 }, 263, -40, 289, 592), area({ band: 8 }, 304, -40, 248, 592)],
    });
    const middles = Array.from({ length: 64 }, (_, index) => 4 + 8 * index);
    assert.ok(middles.every((y) => middles.every((x) => cellKindsAt(coast, x, y).length === 1)));
    assert.deepEqual(
      [...new Set(middles.flatMap((x) => cellKindsAt(coast, x, 124)))],
      ["grass", "park", "sand", "shallow", "water", "deep"],
    );
  });

  test("an open shore is a row of sand within half a cell of the true one", () => {
    for (let shore = 96; shore < 104; shore++) {
      const coast = scene(14, { water: [area({}, shore, -40, 400, 592)] });
      const left = [88, 96, 104, 112].find((x) => cellKindsAt(coast, x + 4, 204)[0] === "shallow");
      assert.ok(Math.abs(left - shore) <= 5, `${left} for ${shore}`);
      assert.deepEqual(cellKindsAt(coast, left - 4, 204), ["sand"]);
    }
  });

  test("a canal narrower than a cell stays unbroken, wherever it lies", () => {
    for (let left = 96; left < 104; left++) {
      const canal = scene(14, { water: [area({}, left, -40, 3, 592)] });
      const kinds = [92, 100, 108].flatMap((x) => cellKindsAt(canal, x, 204));
      assert.ok(kinds.includes("shallow"), `at ${left}`);
    }
  });
});

describe("cubes and roofs", () => {
  test("cubes keep off streets, step down to junctions and have one roof each", () => {
    const { cube } = scene(16, { building: packedTown({ height: 90 }), road: CROSSROADS });
    const walls = cube.filter(({ fields }) => fields.kind === "wall");
    const roofs = cube.filter(({ fields }) => fields.kind === "roof");
    assert.equal(new Set(walls.map(({ parts }) => JSON.stringify(parts))).size, walls.length);
    assert.deepEqual(
      roofs.map(({ fields, parts }) => [fields.base, parts]),
      walls.map(({ fields, parts }) => [fields.top, parts]),
    );
    for (const corner of walls.flatMap(({ parts }) => parts[0])) {
      assert.ok(CROSSROADS.every((street) => distanceToRoad(corner, street) > SLACK));
    }
    const tallestWithin = (reach) =>
      Math.max(
        ...walls
          .filter(({ parts }) => distance(middleOf(parts[0]), CROSSING) < reach)
          .map(({ fields }) => fields.top),
      );
    assert.ok(walls.every(({ parts }) => distance(middleOf(parts[0]), CROSSING) > 38));
    assert.deepEqual([tallestWithin(50), tallestWithin(300)], [8, 32]);
  });

  test("some roofs carry a peak, in their middle", () => {
    const { cube } = scene(16, { building: packedTown({ height: 8 }) });
    const spots = (kind, level) =>
      cube
        .filter(({ fields }) => fields.kind === kind)
        .map(({ fields, parts }) => JSON.stringify([middleOf(parts[0]), fields[level]]));
    const [roofs, peaks] = [new Set(spots("roof", "top")), spots("peak", "base")];
    assert.ok(peaks.length > 0 && peaks.length < roofs.size / 2);
    assert.ok(peaks.every((peak) => roofs.has(peak)));
  });

  test("a tree is three boxes, one on another, and only close up", () => {
    const [trunk, crown, tip] = scene(16, { cover: WOOD }).cube.map(({ fields }) => fields);
    assert.deepEqual([trunk.kind, crown.kind, tip.kind], ["trunk", "leaves", "leaves"]);
    assert.deepEqual([trunk.base, crown.base, tip.base], [0, trunk.top, crown.top]);
    assert.deepEqual(scene(15, { cover: WOOD }).cube, []);
  });

  test("a roof is its footprint less a metre all round, courtyards included", () => {
    const block = building(100, 100, 40);
    block.parts.push(rectangle(95, 95, 10, 10).reverse());
    const { roof } = scene(16, { building: [block, building(300, 300, 1)] });
    const sides = roof[0].parts.map((ring) => Math.sqrt(Math.abs(ringArea(ring))).toFixed(2));
    assert.deepEqual(sides, ["38.33", "11.67"]);
    assert.equal(roof.length, 1);
  });
});

describe("ornaments", () => {
  const sea = [area({}, 130, -40, 422, 592)];

  test("lie just off every stretch of coast, and neighbours differ", () => {
    const inshore = scene(14, { water: sea }).ornament.filter((each) => footOf(each).x < 256);
    assert.equal(inshore.length, 2);
    for (const { x } of inshore.map(footOf)) {
      assert.ok(x - 130 >= ORNAMENT_ROOM_POINTS - SLACK && x - 130 < 70);
    }
    const [first, second] = inshore.map(({ fields }) => fields.variant);
    for (let count = 2; count <= 8; count++) assert.notEqual(first % count, second % count);
  });

  test("keep clear of bridges and names, and out of rivers", () => {
    const bridge = road(-40, 128, 552, 128, { level: "bridge" });
    const name = point(180, 384);
    const spots = scene(14, { water: sea, road: [bridge], place_label: [name] }).ornament;
    assert.ok(spots.length >= 2);
    for (const spot of spots.map(footOf)) {
      assert.ok(distanceToRoad(spot, bridge) >= 40 && distance(spot, footOf(name)) >= 70);
    }
    assert.deepEqual(scene(14, { water: [area({}, 100, -40, 60, 592)] }).ornament, []);
  });
});

test("a layer survives encoding", () => {
  const { cell } = scene(14, { water: [area({}, 100, 100, 200, 90)] });
  const decoded = decodeLayer(encodeLayer("cell", "polygons", cell), "cell");
  assert.equal(JSON.stringify(decoded), JSON.stringify(cell));
});
