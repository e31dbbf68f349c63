import { resolve } from "node:path";
import { TRAVEL_MODES, travelModeSchema } from "@elseway/shared";
import { InputError, readText } from "../replay/inputFile";
import { replay } from "../replay/replay";
import { parseRoute } from "../replay/routeFile";
import { parseTrace } from "../replay/traceFile";
import { readArguments, refuse } from "./support/arguments";

const USAGE = `Usage: npm run -s replay -- --mode ${TRAVEL_MODES.join("|")} --route ROUTE TRACE.csv [TRACE.csv ...]

Feeds recorded fixes through the app's guidance, as if offline, and prints one JSON line per trace.
  ROUTE      a GeoJSON LineString feature, or a saved RouteOption
  TRACE.csv  columns ts, lat, lon, accuracy_m and, where known, speed_mps and bearing_deg`;

/** A file that can't be used is reported, and fails the command without stopping it. */
async function read<Value>(path: string, parse: (text: string) => Value): Promise<Value | null> {
  try {
    // npm runs scripts in the project's root, wherever the command was typed.
    return parse(await readText(resolve(process.env.INIT_CWD ?? ".", path)));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
    return null;
  }
}

const { values, positionals: tracePaths } = readArguments(USAGE, {
  allowPositionals: true,
  options: { mode: { type: "string" }, route: { type: "string" } },
});
const mode = travelModeSchema.safeParse(values.mode?.toLowerCase()).data;
if (!mode) refuse(`--mode must be one of ${TRAVEL_MODES.join(", ")}.`, USAGE);
if (!values.route) refuse("Give the planned route with --route.", USAGE);
if (tracePaths.length === 0) refuse("Give at least one trace.", USAGE);

const route = await read(values.route, (text) => parseRoute(text, mode));
if (route) {
  for (const trace of tracePaths) {
    const fixes = await read(trace, parseTrace);
    if (fixes) console.log(JSON.stringify({ trace, ...replay(route, mode, fixes) }));
  }
}
