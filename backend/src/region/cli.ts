import { parseArgs } from "node:util";
import { SetupError } from "../db/errors";
import { configuredDatabaseUrl } from "../db/url";
import { loadEnvFile } from "../envFile";
import { importWithProgress } from "./progress";
import { DEFAULT_DATA_DIR } from "./region";
import { sourceFromArgument } from "./source";

const USAGE = `Usage: npm run region:import -- FILE_OR_URL

Makes an OpenStreetMap .osm.pbf extract the current region. Reads DATABASE_URL and DATA_DIR.`;

const { values, positionals } = parseArgs({
  options: { help: { type: "boolean", short: "h" } },
  strict: false,
});
if (values.help) {
  console.log(USAGE);
  process.exit(0);
}
if (positionals.length !== 1 || Object.keys(values).length > 0) {
  console.error(USAGE);
  process.exit(2);
}

loadEnvFile();
const stop = new AbortController();
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stop.abort());

try {
  const [given] = positionals;
  const region = await importWithProgress({
    source: sourceFromArgument(given),
    databaseUrl: configuredDatabaseUrl(),
    dataDir: process.env.DATA_DIR?.trim() || DEFAULT_DATA_DIR,
    signal: stop.signal,
  });
  console.log(
    `Loaded ${region.name}: ${region.drivingSide}-hand traffic, speeds in ${region.speedUnit}. ` +
      "Restart the API to serve it.",
  );
} catch (error) {
  if (!stop.signal.aborted && !(error instanceof SetupError)) throw error;
  console.error(stop.signal.aborted ? "Stopped." : (error as SetupError).message);
  console.error("Nothing was imported, and any region loaded before is unchanged.");
  process.exitCode = 1;
}
