import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { runCommand } from "../command";
import { rasterise } from "../raster";
import { loadArt, loadWorld, worldIds } from "../sources";
import { arrowPage, framePage, type Piece, spritePage } from "./sheetPages";

const SCALE = 1.5;

await runCommand(async () => {
  const { values } = parseArgs({
    options: { world: { type: "string" }, out: { type: "string", default: tmpdir() } },
  });
  if (!values.world) throw new Error("Usage: npm run art:sheet -- --world ID [--out FOLDER]");
  const world = await loadWorld(values.world);
  const pages: Record<string, Piece> = { frames: framePage(world), arrows: arrowPage(world) };
  if (worldIds().includes(world.id)) pages.sprites = spritePage(await loadArt(world.id));
  for (const [name, { markup, width, height }] of Object.entries(pages)) {
    const file = path.join(values.out, `${world.id}-${name}.png`);
    await writeFile(file, rasterise(markup, width, height, SCALE));
    console.log(file);
  }
});
