import { CsvError, parse, type Info } from "csv-parse/sync";
import type { Fix } from "@/lib/fix";
import { InputError } from "./inputFile";

const REQUIRED_COLUMNS = ["ts", "lat", "lon", "accuracy_m"];
const DELIMITERS = [",", ";", "\t", "|"];
/** As seconds this is the year 5138, and as milliseconds 1973. */
const FIRST_MILLISECOND_STAMP = 1e11;
const LAST_MILLISECOND_STAMP = 1e14;
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d/;
const UNKNOWN = /^(|-|n\/?a|#n\/a|nan|null|none)$/i;

interface Row {
  line: number;
  cell(column: string): string;
}

function columnName(title: string): string {
  return title
    .replaceAll('"', "")
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, "_");
}

/** The header is the first line with the required columns, and shows what divides them. */
function findHeader(lines: string[]): { index: number; delimiter: string; columns: string[] } {
  let missing = REQUIRED_COLUMNS;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(columnName);
      const absent = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
      if (absent.length === 0) return { index, delimiter, columns };
      if (absent.length < missing.length) missing = absent;
    }
  }
  throw new InputError(`it has no column named ${missing.join(", ")}`);
}

function readRows(text: string): Row[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { index, delimiter, columns } = findHeader(lines);
  const records = parse(lines.slice(index + 1).join("\n"), {
    delimiter,
    info: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];

  return records.map(({ record, info }) => {
    const line = index + 1 + info.lines;
    if (record.slice(columns.length).some(Boolean)) {
      throw new InputError(
        `line ${line} has ${record.length} values for ${columns.length} columns`,
      );
    }
    return { line, cell: (column) => record[columns.indexOf(column)]?.trim() ?? "" };
  });
}

function refuse({ line, cell }: Row, column: string, expected: string): never {
  throw new InputError(`line ${line}: ${column} is "${cell(column)}", but must be ${expected}`);
}

function toNumber(text: string): number {
  const plain = text.replace("\u2212", "-");
  return NUMBER.test(plain) ? Number(plain.replace(",", ".")) : NaN;
}

/** In a row whose latitude is 37.39, "1,023" is not a little over one. */
function checkDecimalMark(row: Row, column: string): void {
  const [mark, rowMark] = [column, "lat"].map((name) => /[.,]/.exec(row.cell(name))?.[0]);
  if (mark && rowMark && mark !== rowMark) {
    refuse(row, column, `written with "${rowMark}" for decimals and no thousands separator`);
  }
}

/** Null where the recorder had no value. */
function numberIn(row: Row, column: string, limit: number = Infinity): number | null {
  if (UNKNOWN.test(row.cell(column))) return null;
  const value = toNumber(row.cell(column));
  if (Number.isNaN(value)) refuse(row, column, "a number");
  checkDecimalMark(row, column);
  if (Math.abs(value) > limit) refuse(row, column, `from -${limit} to ${limit}`);
  return value;
}

function timeIn(row: Row): number {
  const text = row.cell("ts");
  const stamp = toNumber(text);
  const fromStampMs = stamp < FIRST_MILLISECOND_STAMP ? stamp * 1000 : stamp;
  const timeMs = ISO_TIME.test(text) ? Date.parse(text) : fromStampMs;
  if (timeMs >= 0 && timeMs < LAST_MILLISECOND_STAMP) return Math.round(timeMs);
  return refuse(row, "ts", "epoch seconds, epoch milliseconds or an ISO 8601 time");
}

/** The fixes of a recorded trace, in order of time. The engine ignores one with no position. */
export function parseTrace(text: string): Fix[] {
  let rows: Row[];
  try {
    rows = readRows(text);
  } catch (error) {
    throw error instanceof CsvError ? new InputError(`it is not CSV (${error.message})`) : error;
  }
  return rows
    .map((row) => ({
      timeMs: timeIn(row),
      lat: numberIn(row, "lat", 90) ?? NaN,
      lng: numberIn(row, "lon", 180) ?? NaN,
      accuracyMeters: numberIn(row, "accuracy_m") ?? NaN,
      speedMps: numberIn(row, "speed_mps"),
      heading: numberIn(row, "bearing_deg"),
    }))
    .sort((a, b) => a.timeMs - b.timeMs);
}
