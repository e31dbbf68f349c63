import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { TRAVEL_MODES, travelModeSchema, type TravelMode } from "@elseway/shared";
import { InputError, readText } from "../replay/inputFile";
import { replay } from "../replay/replay";
import { parseRoute } from "../replay/routeFile";
import { parseTrace } from "../replay/traceFile";

const USAGE = `Usage: npm run -s replay -- --mode ${TRAVEL_MODES.join("|")} --route ROUTE TRACE.csv [TRACE.csv ...]

Feeds recorded fixes through the app's guidance, as if offline, and prints one JSON line per trace.
  ROUTE      a GeoJSON LineString feature, or a saved RouteOption
  TRACE.csv  columns ts, lat, lon, accuracy_m and, where known, speed_mps and bearing_deg`;

function readArguments(): { mode: TravelMode; routePath: string; tracePaths: string[] } {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        mode: { type: "string" },
        route: { type: "string" },
        help: { type: "boolean", short: "h" },
      },
    });
    if (values.help) {
      console.log(USAGE);
      process.exit(0);
    }
    const mode = travelModeSchema.safeParse(values.mode?.toLowerCase()).data;
    if (!mode) throw new Error(`--mode must be one of ${TRAVEL_MODES.join(", ")}.`);
    if (!values.route) throw new Error("Give the planned route with --route.");
    if (positionals.length === 0) throw new Error("Give at least one trace.");
    return { mode, routePath: values.route, tracePaths: positionals };
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(2);
  }
}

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

const { mode, routePath, tracePaths } = readArguments();
const route = await read(routePath, (text) => parseRoute(text, mode));
if (route) {
  for (const trace of tracePaths) {
    const fixes = await read(trace, parseTrace);
    if (fixes) console.log(JSON.stringify({ trace, ...replay(route, mode, fixes) }));
  }
}
