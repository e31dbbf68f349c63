import { readFile } from "node:fs/promises";

/** A file that can't be replayed. Its message names the cause, for the person who gave the file. */
export class InputError extends Error {}

export async function readText(path: string): Promise<string> {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
  } catch (error) {
    throw new InputError(`it can't be read (${(error as Error).message})`);
  }
}
