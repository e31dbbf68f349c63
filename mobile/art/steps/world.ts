import { SOUND_NAMES } from "@/worlds/types";
import { writeAsset } from "../output";
import { masteredWav } from "../sound/master";
import type { WorldSource } from "../sources";
import { composeStyle } from "../style/compose";
import { buildIcon } from "./icons";
import { spriteSheet } from "./sprites";

/** A line for each layer keeps the file small and its changes readable. */
function styleJson({ world, art }: WorldSource): string {
  return JSON.stringify(composeStyle(world.id, art.map)).replaceAll('{"id":', '\n{"id":');
}

export async function buildWorld(source: WorldSource): Promise<void> {
  const { world, art } = source;
  const folder = `worlds/${world.id}`;
  const sheet = await spriteSheet(art);
  await writeAsset(`${folder}/sprites.png`, sheet.png);
  await writeAsset(`${folder}/sprites.json`, JSON.stringify(sheet.index));
  await writeAsset(`${folder}/style.json`, styleJson(source));
  for (const name of SOUND_NAMES) {
    await writeAsset(`${folder}/${name}.wav`, masteredWav(art.sounds[name]()));
  }
  for (const [index, { id }] of world.appIcons.entries()) await buildIcon(id, art.appIcons[index]);
}
