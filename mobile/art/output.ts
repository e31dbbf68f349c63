import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ASSETS = fileURLToPath(new URL("../assets", import.meta.url));

export function assetPath(name: string): string {
  return path.join(ASSETS, name);
}

/** Replaces a file in one step, so no reader ever sees half of it. Says whether it changed. */
export async function writeAsset(name: string, content: string | Uint8Array): Promise<boolean> {
  const file = assetPath(name);
  const bytes = Buffer.from(content);
  if (existsSync(file) && bytes.equals(await readFile(file))) return false;
  await mkdir(path.dirname(file), { recursive: true });
  const draft = path.join(path.dirname(file), `.${randomUUID()}`);
  await writeFile(draft, bytes);
  await rename(draft, file);
  return true;
}

/** What has been built into a folder, in order of name. */
export function builtIn(folder: string): string[] {
  const names = readdirSync(assetPath(folder));
  return names.filter((name) => name !== "index.ts" && !name.startsWith(".")).sort();
}

export async function keepOnly(folder: string, names: readonly string[]): Promise<void> {
  for (const stale of builtIn(folder).filter((name) => !names.includes(name))) {
    await rm(assetPath(`${folder}/${stale}`), { recursive: true, force: true });
  }
}

/** Source text, or an object of it. */
export type Listing = string | { [key: string]: Listing };

export function bundled(file: string): string {
  return `require("./${file}")`;
}

export function listingOf(keys: readonly string[], entry: (key: string) => Listing): Listing {
  return Object.fromEntries(keys.map((key) => [key, entry(key)]));
}

function sourceOf(listing: Listing, indent = ""): string {
  if (typeof listing === "string") return listing;
  const lines = Object.entries(listing).map(
    ([key, value]) => `${indent}  "${key}": ${sourceOf(value, `${indent}  `)},\n`,
  );
  return `{\n${lines.join("")}${indent}}`;
}

interface Index {
  name: string;
  /** The type from `assetTypes.ts` that `type` is built on. */
  uses: string;
  type: string;
  listing: Listing;
}

/** Writes the module through which the app reaches a folder's files. */
export function writeIndex(folder: string, { name, uses, type, listing }: Index): Promise<boolean> {
  const lines = [
    "// Written by `npm run art`.",
    "/* eslint-disable @typescript-eslint/no-require-imports */",
    `import type { ${uses} } from "../../src/worlds/assetTypes";`,
    "",
    `export const ${name}: ${type} = ${sourceOf(listing)};`,
    "",
  ];
  return writeAsset(`${folder}/index.ts`, lines.join("\n"));
}
