/**
 * MapLibre Native finds sprites and glyphs by a pattern in their address, but the bundler renames
 * its files and Android buries them in resources. So they are copied out to a folder, once.
 */
import { Asset } from "expo-asset";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { BundledFile } from "@/worlds/assetTypes";
import { GLYPH_FILES, OVERVIEW_SOURCE, WORLD_ASSETS } from "../assets";

export interface UnpackedFiles {
  glyphs: string;
  overview: string;
  sprite(worldId: string): string;
}

/** A file's text, or the bundled files that are joined to make it. */
type Makings = string | BundledFile[];

function listFiles(): [name: string, makings: Makings][] {
  // MapLibre asks for the "@2x" sheet on a phone, and for the plain one on many a car's screen.
  const sprites = Object.entries(WORLD_ASSETS).flatMap(([id, { spriteSheet, spriteIndex }]) =>
    [id, `${id}@2x`].flatMap((name): [string, Makings][] => [
      [`${name}.png`, [spriteSheet]],
      [`${name}.json`, JSON.stringify(spriteIndex)],
    ]),
  );
  // A glyph range with no file would hold back every label on its tile. MapLibre skips the glyphs
  // outside the range that it asked for, so one file of all a font's ranges answers any request.
  const fonts = Object.entries(GLYPH_FILES).map(([fontStack, ranges]): [string, Makings] => [
    `${fontStack}.pbf`,
    Object.values(ranges),
  ]);
  return [...sprites, ...fonts, ["overview.json", JSON.stringify(OVERVIEW_SOURCE.data)]];
}

async function bytesOf(file: BundledFile): Promise<Uint8Array> {
  // On Android the module's own Asset takes a picture's resource name for a file. A new one copies it.
  const { name, type, hash, uri } = Asset.fromModule(file);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

async function join(files: BundledFile[]): Promise<Uint8Array> {
  const parts = await Promise.all(files.map(bytesOf));
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** Writes whatever is missing, and removes what earlier releases of the app unpacked. */
export async function unpackFiles(): Promise<UnpackedFiles> {
  const files = listFiles();
  const contents = files.map(([, makings]) =>
    typeof makings === "string" ? makings : makings.map((file) => Asset.fromModule(file).hash),
  );
  const edition = await digestStringAsync(CryptoDigestAlgorithm.SHA1, contents.join());
  const editions = new Directory(Paths.cache, "map");
  const folder = new Directory(editions, edition);
  folder.create({ intermediates: true, idempotent: true });
  for (const other of editions.list()) if (other.name !== edition) other.delete();

  for (const [name, makings] of files) {
    if (new File(folder, name).exists) continue;
    const draft = new File(folder, "draft");
    draft.write(typeof makings === "string" ? makings : await join(makings));
    draft.rename(name);
  }

  const base = folder.uri.replace(/\/$/, "");
  return {
    glyphs: `${base}/{fontstack}.pbf`,
    overview: `${base}/overview.json`,
    sprite: (worldId) => `${base}/${worldId}`,
  };
}
