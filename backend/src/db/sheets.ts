/**
 * A sea can have a million vertices, so water is stored cut to sheets: zoom 12 tiles with a margin.
 * A tile reads only the sheet that it lies in, and never sees a cut edge.
 */
export const SHEET_ZOOM = 12;
export const SHEETS_PER_SIDE = 2 ** SHEET_ZOOM;
/** As a share of the sheet's width. A tile's buffer must not be wider. */
export const SHEET_MARGIN = 1 / 8;
/** Whole, simplified polygons, for tiles that are larger than a sheet. */
export const OVERVIEW_SHEET = -1;

export function sheetOf(z: number, x: number, y: number): number {
  if (z < SHEET_ZOOM) return OVERVIEW_SHEET;
  const shift = z - SHEET_ZOOM;
  return (x >> shift) * SHEETS_PER_SIDE + (y >> shift);
}
