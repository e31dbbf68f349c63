import { createRequire } from "node:module";
import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Browser, JSHandle, Page } from "@playwright/test";
import type * as MapLibre from "maplibre-gl";
import sharp from "sharp";
import { glyphRange } from "../glyphs/ranges";
import { type SpriteSheet, spriteSheet } from "../steps/sprites";
import { composeStyle } from "../style/compose";
import type { WorldArt } from "../types";
import { launchChromium } from "./chromium";
import { type Scene, stage } from "./scene";
import type { View } from "./view";

declare const maplibregl: typeof MapLibre;

type Files = (name: string) => Buffer;

interface Easel {
  page: Page;
  map: JSHandle<MapLibre.Map>;
}

const LIBRARY = createRequire(import.meta.url).resolve("maplibre-gl");
/** Never reached: the page's requests for it are answered from memory. */
const ART = "http://art.localhost/";
const ANY_ORIGIN = { "access-control-allow-origin": "*" };
const PATIENCE_MS = 180_000;

/** The sprite sheet, and glyph ranges that are drawn when first asked for. */
function artFiles(sheet: SpriteSheet): Files {
  const glyphs: Record<string, Buffer> = {};
  return (name) => {
    if (name.endsWith(".png")) return sheet.png;
    if (name.endsWith(".json")) return Buffer.from(JSON.stringify(sheet.index));
    const [family, range] = name.split("/");
    return (glyphs[name] ??= Buffer.from(glyphRange(family, range)));
  };
}

/** An empty map on its own page. Views share it, since its shaders take longer than any picture. */
async function openEasel(browser: Browser, files: Files, scale: number): Promise<Easel> {
  const page = await browser.newPage({ deviceScaleFactor: scale });
  page.on("console", (message) => {
    if (!message.text().includes("GL Driver")) console.warn(message.text());
  });
  // Tiles are fetched from here too, because the API lets only the app's own origins read them.
  await page.route(/^http/, async (route) => {
    const address = route.request().url();
    if (address.startsWith(ART)) {
      return route.fulfill({ headers: ANY_ORIGIN, body: files(address.slice(ART.length)) });
    }
    const answer = await fetch(address).catch(() => null);
    if (!answer) return route.abort();
    const body = Buffer.from(await answer.arrayBuffer());
    return route.fulfill({ status: answer.status, headers: ANY_ORIGIN, body });
  });
  await page.setContent(
    '<body style="margin:0;overflow:hidden"><div id="map" style="height:100vh">',
  );
  await page.addScriptTag({ path: LIBRARY });
  const map = await page.evaluateHandle(
    () => new maplibregl.Map({ container: "map", attributionControl: false, fadeDuration: 0 }),
  );
  await map.evaluate((drawn) => {
    drawn.on("error", ({ error }) => (document.body.dataset.outcome ??= error.message));
  });
  return { page, map };
}

async function shoot({ page, map }: Easel, view: View, scene: Scene): Promise<Buffer> {
  const [width, height] = view.size;
  await page.setViewportSize({ width, height });
  const style: StyleSpecification = {
    ...scene.style,
    sprite: `${ART}sprites`,
    glyphs: `${ART}{fontstack}/{range}`,
  };
  await map.evaluate(
    (drawn, json) => {
      const next: Scene = JSON.parse(json);
      delete document.body.dataset.outcome;
      drawn.setStyle(next.style, { diff: false }).resize().jumpTo(next.camera);
      drawn.once("style.load", () =>
        drawn.once("idle", () => (document.body.dataset.outcome ??= "drawn")),
      );
    },
    JSON.stringify({ ...scene, style }),
  );
  const outcome = await page.getAttribute("[data-outcome]", "data-outcome", {
    timeout: PATIENCE_MS,
  });
  if (outcome !== "drawn") throw new Error(`The map could not be drawn whole: ${outcome}`);
  const picture = await page.screenshot({ timeout: PATIENCE_MS });
  return view.grey ? sharp(picture).greyscale().toBuffer() : picture;
}

/** Draws a world's map from its sources, in Chromium with MapLibre GL JS: a PNG for each view. */
export async function photograph(worldId: string, art: WorldArt, views: View[]): Promise<Buffer[]> {
  const style = composeStyle(worldId, art.map);
  const scenes = await Promise.all(views.map((view) => stage(style, view)));
  const files = artFiles(await spriteSheet(art));
  const browser = await launchChromium();
  const easels: Record<number, Easel> = {};
  try {
    const pictures: Buffer[] = [];
    for (const [index, view] of views.entries()) {
      easels[view.scale] ??= await openEasel(browser, files, view.scale);
      pictures.push(await shoot(easels[view.scale], view, scenes[index]));
    }
    return pictures;
  } finally {
    for (const { page } of Object.values(easels)) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
    }
    await browser.close();
  }
}
