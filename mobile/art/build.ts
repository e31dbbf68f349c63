import { parseArgs } from "node:util";
import { BRAND_ICON } from "@/data/appIcons";
import { FALLBACK_FONT } from "@/worlds/types";
import { runCommand } from "./command";
import { keepOnly, writeAsset } from "./output";
import { loadSource, worldIds, type WorldSource } from "./sources";
import { buildCarPictures } from "./steps/carPictures";
import { buildGlyphs, chromeFonts, copyFont } from "./steps/fonts";
import { buildBrand, iconFiles } from "./steps/icons";
import { isComplete, writeIndexes } from "./steps/indexes";
import { overview } from "./steps/overview";
import { buildPreview } from "./steps/preview";
import { buildWorld } from "./steps/world";
import { mapFonts } from "./style/compose";

async function buildShared(): Promise<void> {
  await copyFont(FALLBACK_FONT);
  await buildGlyphs(FALLBACK_FONT);
  await buildBrand();
  await writeAsset("overview.json", JSON.stringify(overview()));
}

async function removeUnused(sources: WorldSource[]): Promise<void> {
  const worlds = sources.map(({ world }) => world);
  const fonts = [FALLBACK_FONT, ...worlds.flatMap(chromeFonts)];
  const icons = [BRAND_ICON, ...worlds.flatMap((world) => world.appIcons)];
  const used = {
    worlds: worlds.map(({ id }) => id),
    car: worlds.map(({ id }) => id),
    fonts: [...fonts.map((family) => `${family}.ttf`), "coverage.json", "licences.json"],
    glyphs: [FALLBACK_FONT, ...sources.flatMap(({ art }) => mapFonts(art.map))],
    icons: icons.flatMap(({ id }) => iconFiles(id)),
  };
  for (const [folder, names] of Object.entries(used)) await keepOnly(folder, names);
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { world: { type: "string" }, previews: { type: "string" } },
  });
  const ids = values.world ? [values.world] : worldIds();
  const sources = await Promise.all(ids.map(loadSource));
  if (!values.world) await buildShared();
  for (const source of sources) {
    for (const family of chromeFonts(source.world)) await copyFont(family);
    for (const family of mapFonts(source.art.map)) await buildGlyphs(family);
    await buildWorld(source);
    await buildCarPictures(source.world);
    if (values.previews) await buildPreview(source, values.previews);
    console.log(`Built ${source.world.name}.`);
  }
  if (!values.world) await removeUnused(sources);
  await writeIndexes();
  const unlisted = ids.filter((id) => !isComplete(id));
  if (unlisted.length > 0) {
    throw new Error(
      `The app can't show ${unlisted.join(" or ")} without a preview picture. Serve the sample ` +
        "town with `npm run dev`, then build again with `--previews API_ADDRESS`.",
    );
  }
});
