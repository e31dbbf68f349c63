import { createWriteStream } from "node:fs";
import { basename, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { SetupError } from "../db/errors";

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** A command's argument. npm runs scripts in the project's root, wherever they were typed. */
export function sourceFromArgument(given: string): string {
  return isUrl(given) ? given : resolve(process.env.INIT_CWD ?? "", given);
}

/** The file's own name. A URL's query is left out, since it can hold a key. */
export function sourceName(source: string): string {
  if (!isUrl(source)) return basename(source);
  if (!URL.canParse(source)) throw new SetupError(`${source} is not a valid web address.`);
  const { pathname, host } = new URL(source);
  return basename(pathname) || host;
}

/** Where the extract is while it is imported: a download, or a link to the given file. */
export function workingPathOf(dataDir: string, version: string): string {
  return resolve(dataDir, `extract-${version}.osm.pbf`);
}

export async function download(
  url: string,
  path: string,
  signal: AbortSignal,
  onProgress: (fraction?: number) => void,
): Promise<void> {
  try {
    onProgress();
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) {
      throw new Error(`the server answered ${response.status} ${response.statusText}`.trim());
    }
    const totalBytes = Number(response.headers.get("content-length"));
    const body = response.body as unknown as AsyncIterable<Uint8Array>;
    async function* counted(): AsyncGenerator<Uint8Array> {
      let bytes = 0;
      for await (const chunk of body) {
        bytes += chunk.length;
        if (totalBytes > 0) onProgress(Math.min(1, bytes / totalBytes));
        yield chunk;
      }
    }
    await pipeline(counted, createWriteStream(path));
  } catch (error) {
    signal.throwIfAborted();
    const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    const reason = cause?.message || cause?.code || message;
    throw new SetupError(`The download of ${sourceName(url)} failed: ${reason}.`, { cause: error });
  }
}
