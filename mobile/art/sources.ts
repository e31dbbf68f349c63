import { existsSync, readdirSync } from "node:fs";
import type { World } from "@/worlds/types";
import type { WorldArt } from "./types";

export interface WorldSource {
  world: World;
  art: WorldArt;
}

const FOLDER = new URL("../src/worlds/", import.meta.url);

/** The worlds that have art, whether or not they are in the catalogue yet. */
export function worldIds(): string[] {
  return readdirSync(FOLDER)
    .filter((id) => existsSync(new URL(`${id}/art/index.ts`, FOLDER)))
    .sort();
}

async function load<T>(id: string, file: string): Promise<T> {
  const address = new URL(`${id}/${file}`, FOLDER);
  if (!existsSync(address)) {
    throw new Error(
      `There is no src/worlds/${id}/${file}. The worlds are: ${worldIds().join(", ")}.`,
    );
  }
  return import(address.href);
}

export async function loadWorld(id: string): Promise<World> {
  const exported = Object.values(await load<Record<string, World>>(id, "index.ts"));
  const world = exported.find((value) => value.id === id);
  if (!world) throw new Error(`src/worlds/${id}/index.ts must export a World whose id is "${id}".`);
  return world;
}

export async function loadArt(id: string): Promise<WorldArt> {
  return (await load<{ default: WorldArt }>(id, "art/index.ts")).default;
}

export async function loadSource(id: string): Promise<WorldSource> {
  return { world: await loadWorld(id), art: await loadArt(id) };
}
