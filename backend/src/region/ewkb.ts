/** Geometry as the hex text that COPY reads. */
import type { XY } from "../db/mercator";

const LITTLE_ENDIAN = 1;
const HAS_SRID = 0x20000000;
const SRID = 3857;
const SHAPE = { point: 1, line: 2, polygon: 3 };

/** `parts` are the shape's counts and runs of points, in order. */
function encode(shape: number, parts: (number | readonly XY[])[]): string {
  const fields = [shape | HAS_SRID, SRID, ...parts];
  const sizes = fields.map((field) => (typeof field === "number" ? 4 : field.length * 16));
  const bytes = Buffer.allocUnsafe(sizes.reduce((sum, size) => sum + size, 1));
  let offset = bytes.writeUInt8(LITTLE_ENDIAN);
  for (const field of fields) {
    if (typeof field === "number") {
      offset = bytes.writeUInt32LE(field, offset);
    } else {
      for (const [x, y] of field) offset = bytes.writeDoubleLE(y, bytes.writeDoubleLE(x, offset));
    }
  }
  return bytes.toString("hex");
}

export function pointEwkb(point: XY): string {
  return encode(SHAPE.point, [[point]]);
}

export function lineEwkb(line: readonly XY[]): string {
  return encode(SHAPE.line, [line.length, line]);
}

export function polygonEwkb(rings: readonly XY[][]): string {
  return encode(SHAPE.polygon, [rings.length, ...rings.flatMap((ring) => [ring.length, ring])]);
}
