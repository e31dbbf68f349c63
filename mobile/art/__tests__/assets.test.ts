import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { describe, test } from "node:test";
import { featureFilter, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import Pbf from "pbf";
import sharp from "sharp";
import wavefile from "wavefile";
import { APP_ICONS } from "@/data/appIcons";
import { LAYERS, SOURCES } from "@/lib/map/styleContract";
import { WORLDS } from "@/worlds/catalogue";
import { SOUND_NAMES } from "@/worlds/types";
import { GLYPH_RANGES } from "../glyphs/ranges";
import { assetPath } from "../output";
import { loudnessDecibels } from "../sound/master";
import { hertz } from "../sound/voices";
import { loadArt, loadWorld } from "../sources";
import { chromeFonts } from "../steps/fonts";
import { glyphFile, isComplete } from "../steps/indexes";
import { spriteSheet } from "../steps/sprites";
import { composeStyle } from "../style/compose";
import { stage } from "../tools/scene";
import { parseView } from "../tools/view";
import { SAMPLE_RATE } from "../types";
import { imagesNamed, unsupportedOnPhones } from "./styleChecks";

const NAMES =
  "St Mary’s Rd – Łódź Őrség Ștefan Đường Nguyễn Straße Ærø Οδός Αθηνάς Тверская ёЇґ № 5…";

const read = (name) => readFileSync(assetPath(name));
const readJson = (name) => JSON.parse(read(name).toString());

function glyphsOf(family) {
  const glyphs = new Map();
  const readGlyph = (tag, glyph, pbf) => {
    const field = { 1: "id", 3: "width", 4: "height", 7: "advance" }[tag];
    if (field) glyph[field] = pbf.readVarint();
    if (tag === 2) glyph.bitmap = pbf.readBytes();
  };
  const readStack = (tag, _, pbf) => {
    const glyph = tag === 3 && pbf.readMessage(readGlyph, {});
    if (glyph) glyphs.set(String.fromCodePoint(glyph.id), glyph);
  };
  for (const range of GLYPH_RANGES) {
    const file = new Pbf(read(`glyphs/${glyphFile(family, range)}`));
    file.readFields((_tag, _, pbf) => pbf.readMessage(readStack, null), null);
  }
  return glyphs;
}

function samplesOf(worldId, name) {
  const file = new wavefile.WaveFile(read(`worlds/${worldId}/${name}.wav`));
  return Float32Array.from(file.getSamples(), (sample) => sample / 32768);
}

for (const world of WORLDS) {
  describe(`${world.name}'s assets`, () => {
    const style = readJson(`worlds/${world.id}/style.json`);
    const spriteIndex = readJson(`worlds/${world.id}/sprites.json`);

    test("the style is valid, and keeps to what MapLibre Native supports", () => {
      assert.deepEqual(validateStyleMin(style), []);
      assert.deepEqual(style.layers.flatMap(unsupportedOnPhones), []);
    });

    test("every source is drawn, with the night above all scenery and under the route", () => {
      const drawn = new Set(style.layers.map((layer) => layer.source).filter(Boolean));
      assert.deepEqual(drawn, new Set(Object.values(SOURCES)));
      const ids = style.layers.map(({ id }) => id);
      for (const id of Object.values(LAYERS)) assert.ok(ids.includes(id), id);
      const night = ids.indexOf(LAYERS.night);
      assert.ok(night < style.layers.findIndex(({ source }) => source === SOURCES.route));
      const above = style.layers.slice(night).flatMap((layer) => layer["source-layer"] ?? []);
      assert.deepEqual(
        new Set(above),
        new Set(["house_number", "place_label", "road_label", "poi"]),
      );
    });

    test("tunnels are drawn over the buildings' footprints", () => {
      const footprints = style.layers.findLastIndex(
        (layer) => layer.type === "fill" && layer["source-layer"] === "building",
      );
      const tunnel = { type: 2 as const, properties: { class: "major", level: "tunnel" } };
      const tunnels = style.layers.findIndex(
        (layer) =>
          layer["source-layer"] === "road" &&
          featureFilter(layer.filter).filter({ zoom: 15 }, tunnel),
      );
      assert.ok(tunnels > footprints);
    });

    test("the sprite sheet holds exactly the images that the style names", () => {
      assert.deepEqual(Object.keys(spriteIndex).sort(), imagesNamed(style));
    });

    test("no line changes its pattern with zoom, which MapLibre GL JS fails to draw", () => {
      const changing = style.layers.filter(({ paint }) => paint?.["line-pattern"]?.[0] === "step");
      assert.deepEqual(changing, []);
    });

    test("every map font draws Latin, Greek and Cyrillic names in both cases", () => {
      const letters = new Set((NAMES + NAMES.toUpperCase()).replaceAll(" ", ""));
      for (const family of new Set(
        style.layers.flatMap((layer) => layer.layout?.["text-font"] ?? []),
      )) {
        const glyphs = glyphsOf(family);
        assert.ok(glyphs.get(" ").advance > 0);
        assert.ok(glyphs.get("0").height >= glyphs.get("8").height - 1, `${family} has a short 0`);
        for (const letter of letters) {
          const { bitmap, width, height } = glyphs.get(letter) ?? {};
          assert.ok(
            bitmap?.some((distance) => distance > 191),
            `${family} lacks ${letter}`,
          );
          assert.equal(bitmap.length, (width + 6) * (height + 6));
        }
      }
    });

    test("the screens' fonts, the preview and the sounds are bundled", () => {
      assert.ok(isComplete(world.id));
      const coverage = readJson("fonts/coverage.json");
      for (const family of chromeFonts(world)) {
        assert.ok(existsSync(assetPath(`fonts/${family}.ttf`)), family);
        assert.ok(coverage[family].some(([first, last]) => first <= 0x30 && last >= 0x5a));
      }
    });

    test("the committed style and sprites match their sources (if not, run `npm run art`)", async () => {
      const art = await loadArt(world.id);
      assert.deepEqual(style, composeStyle(world.id, art.map));
      const sheet = await spriteSheet(art);
      assert.deepEqual(spriteIndex, sheet.index);
      const files = [sheet.png, read(`worlds/${world.id}/sprites.png`)];
      const [fresh, committed] = await Promise.all(
        files.map((png) => sharp(png).flatten().raw().toBuffer()),
      );
      // Processors round antialiasing a little differently.
      assert.ok(fresh.every((value, index) => Math.abs(value - committed[index]) <= 4));
    });

    test("sounds are short, unclipped and free of clicks at their ends", () => {
      for (const name of SOUND_NAMES) {
        const samples = samplesOf(world.id, name);
        const seconds = samples.length / SAMPLE_RATE;
        const most = name === "turn" || name === "reroute" ? 1 : 2.5;
        assert.ok(seconds > 0.1 && seconds < most, `${name} lasts ${seconds} s`);
        assert.ok(
          samples.every((sample) => Math.abs(sample) < 0.9),
          name,
        );
        assert.ok(Math.abs(samples[0]) + Math.abs(samples.at(-1)) < 0.001, name);
      }
    });
  });
}

test("Elderchart's pale patterns have no solid edge to bleed beside a ship", async () => {
  const index = readJson("worlds/elderchart/sprites.json");
  for (const name of ["meadow", "sand", "furrows"]) {
    const { x: left, y: top, height } = index[name];
    const edge = sharp(read("worlds/elderchart/sprites.png")).extract({
      left,
      top,
      width: 1,
      height,
    });
    assert.equal(Math.max(...(await edge.extractChannel("alpha").raw().toBuffer())), 0, name);
  }
});

test("the support check notices what only the browser can draw", () => {
  const layer = {
    type: "symbol",
    layout: { "icon-overlap": "always", "icon-size": ["global-state", "size"] },
  };
  assert.deepEqual(unsupportedOnPhones(layer), ["icon-overlap", "global-state"]);
});

test("a view is dimmed only when it asks for night", async () => {
  const style = readJson(`worlds/${WORLDS[0].id}/style.json`);
  const veil = async (view) =>
    (await stage(style, parseView(view))).style.layers.find(({ id }) => id === LAYERS.night);
  assert.equal((await veil("zoom=3&night")).layout.visibility, "visible");
  assert.equal((await veil("zoom=3")).layout.visibility, "none");
});

test("all sounds are within 1 dB of each other", () => {
  const levels = WORLDS.flatMap(({ id }) =>
    SOUND_NAMES.map((name) => loudnessDecibels(samplesOf(id, name))),
  );
  assert.ok(
    Math.max(...levels) - Math.min(...levels) < 1,
    levels.map((level) => level.toFixed(1)).join(" "),
  );
});

test("every app icon is 1024 pixels square and opaque", async () => {
  for (const { id } of APP_ICONS) {
    const { width, height, hasAlpha } = await sharp(read(`icons/${id}.png`)).metadata();
    assert.deepEqual([id, width, height, hasAlpha], [id, 1024, 1024, false]);
  }
});

test("no coast of the overview jumps across the map at the antimeridian", () => {
  const land = readJson("overview.json").features.find(
    ({ properties }) => properties.kind === "land",
  );
  const rings = land.geometry.coordinates.flat();
  assert.ok(rings.some((ring) => ring.some(([lng]) => Math.abs(lng) > 185)));
  for (const ring of rings) {
    assert.deepEqual(ring[0], ring.at(-1));
    const jumps = ring
      .slice(1)
      .filter(([lng, lat], n) => lat > -85.1 && Math.abs(lng - ring[n][0]) > 45);
    assert.deepEqual(jumps, []);
  }
});

test("the squared Earth keeps land and sea where they are", () => {
  const { geometry } = readJson("overview.json").features.find(
    ({ properties }) => properties.kind === "squares",
  );
  const isLand = (lng, lat) =>
    geometry.coordinates.some(
      ([[[west, north], , [east, south]]]) =>
        lng >= west && lng < east && lat >= south && lat < north,
    );
  const [madrid, aliceSprings, chukotka] = [isLand(-3.7, 40.4), isLand(134, -24), isLand(-177, 67)];
  assert.deepEqual([madrid, aliceSprings, chukotka], [true, true, true]);
  const [biscay, hudsonBay, caspian] = [isLand(-5, 45.5), isLand(-86, 60), isLand(51, 42)];
  assert.deepEqual([biscay, hudsonBay, caspian], [false, false, false]);
});

test("all assets together weigh under 12 MB", () => {
  const files = readdirSync(assetPath(""), { recursive: true }).map((name) =>
    statSync(assetPath(name)),
  );
  const bytes = files.reduce((sum, file) => sum + (file.isFile() ? file.size : 0), 0);
  assert.ok(bytes < 12_000_000, `${bytes} bytes`);
});

test("notes and views are read as written, and mistakes are named", async () => {
  assert.equal(hertz("A5"), 880);
  assert.equal(hertz("C#4"), hertz("Db4"));
  assert.throws(() => hertz("H2"), /"H2" is not a note/);
  const { at, night, zoom } = parseView("at=49.29,-123.14&zoom=15&night");
  assert.deepEqual(
    { at, night, zoom },
    { at: { lat: 49.29, lng: -123.14 }, night: true, zoom: 15 },
  );
  assert.throws(() => parseView("zom=15"), /zom/);
  assert.throws(() => parseView("at=-123.14,49.29"), /at\.lat/);
  await assert.rejects(loadWorld("nowhere"), /The worlds are: .*afterglow/);
});
