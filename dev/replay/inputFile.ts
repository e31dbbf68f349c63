import { readFile } from "node:fs/promises";
import { detect } from "chardet";
import iconv from "iconv-lite";

/** A file that can't be replayed. Its message names the cause, for the person who gave the file. */
export class InputError extends Error {}

export async function readText(path: string): Promise<string> {
  try {
    const bytes = await readFile(path);
    return iconv.decode(bytes, detect(bytes) ?? "utf8");
  } catch (error) {
    throw new InputError(`it can't be read (${(error as Error).message})`);
  }
}
