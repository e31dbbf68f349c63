import { open, type FileHandle } from "node:fs/promises";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { OSMTransform, parse } from "osm-pbf-parser-node";
import Pbf from "pbf";
import { SetupError } from "../../db/errors";

export type Tags = Record<string, string | undefined>;
export type OsmType = "node" | "way" | "relation";
export interface OsmNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}
export interface OsmWay {
  type: "way";
  id: number;
  refs: number[];
  tags?: Tags;
}
export interface OsmRelation {
  type: "relation";
  id: number;
  members: { type: OsmType; ref: number; role: string }[];
  tags?: Tags;
}
export type OsmItem = OsmNode | OsmWay | OsmRelation;

/** An `.osm.pbf` whose blocks can be read in any order. */
export interface Extract {
  /** What messages call it. */
  name: string;
  blockCount: number;
  readBlock(index: number): Promise<OsmItem[]>;
  close(): Promise<void>;
}

interface Span {
  start: number;
  length: number;
}

const LENGTH_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const CONVERT = "Convert it with: osmium cat FILE -o region.osm.pbf";
const OTHER_FORMATS: [opening: RegExp, fault: string][] = [
  [/<osm[\s>]/, `is OpenStreetMap XML, not PBF. ${CONVERT}`],
  [
    /^(\xef\xbb\xbf)?\s*[<{]/,
    "is a web page or a server's error message, not a map. Download the .osm.pbf again.",
  ],
  [/^(PK|BZh|.\x8b)/s, "is a compressed archive. Unpack it and give the .osm.pbf inside."],
];

const inflateAsync = promisify(inflate);

async function readSpan(file: FileHandle, { start, length }: Span): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, start);
  return buffer.subarray(0, bytesRead);
}

function decodeHeader(bytes: Buffer): { type: string; length: number } {
  return new Pbf(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.length = pbf.readVarint();
    },
    { type: "", length: 0 },
  );
}

function decodeBlob(bytes: Buffer): { raw?: Uint8Array; zlib?: Uint8Array } {
  return new Pbf(bytes).readFields<ReturnType<typeof decodeBlob>>((field, blob, pbf) => {
    if (field === 1) blob.raw = pbf.readBytes();
    if (field === 3) blob.zlib = pbf.readBytes();
  }, {});
}

function damaged(name: string, cause?: unknown): SetupError {
  return new SetupError(`${name} is damaged. Download it again.`, { cause });
}

async function checkFormat(file: FileHandle, name: string): Promise<void> {
  const stats = await file.stat();
  if (stats.isDirectory()) throw new SetupError(`${name} is a folder. Give an .osm.pbf file.`);
  if (stats.size === 0) throw new SetupError(`${name} is empty. Download it again.`);
  const opening = (await readSpan(file, { start: 0, length: 512 })).toString("latin1");
  if (opening.includes("OSMHeader")) return;
  const fault = OTHER_FORMATS.find(([pattern]) => pattern.test(opening))?.[1];
  throw new SetupError(`${name} ${fault ?? "is not an OpenStreetMap .osm.pbf file."}`);
}

async function findBlocks(file: FileHandle, name: string): Promise<Span[]> {
  const { size } = await file.stat();
  let position = 0;
  const take = (length: number): Span => {
    position += length;
    if (position > size) throw new SetupError(`${name} is cut short. Download it again.`);
    return { start: position - length, length };
  };

  const blocks: Span[] = [];
  while (position < size) {
    const headerLength = (await readSpan(file, take(LENGTH_BYTES))).readUInt32BE();
    if (headerLength === 0 || headerLength > MAX_HEADER_BYTES) throw damaged(name);
    const header = decodeHeader(await readSpan(file, take(headerLength)));
    const block = take(header.length);
    if (header.type === "OSMData") blocks.push(block);
  }
  return blocks;
}

async function decodeBlock(bytes: Buffer, name: string): Promise<OsmItem[]> {
  const { raw, zlib } = decodeBlob(bytes);
  const data = zlib ? await inflateAsync(zlib) : raw && Buffer.from(raw);
  if (!data) throw new SetupError(`${name} uses a compression other than zlib. ${CONVERT}`);
  return parse(data, new OSMTransform()) as OsmItem[];
}

/** Checks the frame of the whole file first, so a wrong or unfinished one is refused at once. */
export async function openExtract(path: string, name: string): Promise<Extract> {
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === "ENOENT"
        ? `There is no file at ${path}.`
        : `${path} cannot be read (${error.code}).`,
    );
  });
  const explain = (error: unknown): never => {
    throw error instanceof SetupError ? error : damaged(name, error);
  };
  try {
    await checkFormat(file, name);
    const blocks = await findBlocks(file, name);
    return {
      name,
      blockCount: blocks.length,
      readBlock: async (index) =>
        decodeBlock(await readSpan(file, blocks[index]), name).catch(explain),
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    return explain(error);
  }
}
