import { aborted } from "node:util";
import { oraPromise } from "ora";
import { prepareDatabase } from "../../backend/src/db/setup";
import { loadEnvFile } from "../../backend/src/envFile";
import { startServer, type RunningServer } from "../../backend/src/server";
import { SAMPLE_TOWN_NAME } from "../town/name";
import { startAppServer } from "./support/appServer";
import { refuse } from "./support/arguments";
import { runCommand } from "./support/command";
import { ensureRegion, type RegionChoice } from "./support/devRegion";
import { readDevSettings, type DevSettings } from "./support/devSettings";

const usage = `Usage: npm run dev [-- --region FILE_OR_URL | --sample]

Starts the API and the app on the region that is loaded, or else on the sample town.
  --region FILE_OR_URL  first load an OpenStreetMap .osm.pbf extract, which then stays loaded
  --sample              first go back to the sample town

Reads DATABASE_URL, PORT (the API, 4000) and APP_PORT (8081) from the environment or .env.`;

function checkChoice({ region, sample }: RegionChoice): void {
  if (region?.trim() === "") refuse("--region needs a file or a web address.", usage);
  if (region && sample) refuse("Give --region or --sample, not both.", usage);
}

function announce({ appUrl, networkUrls }: DevSettings, { url, region }: RunningServer): void {
  const isSample = region.name === SAMPLE_TOWN_NAME;
  const note = ", a fictional town. For real streets: npm run dev -- --region FILE_OR_URL";
  console.log(
    [
      `\nElseway is ready. Open ${appUrl}\n`,
      `  Region   ${region.name}${isSample ? note : ""}`,
      `  API      ${url}`,
      ...networkUrls.map((address) => `  Network  ${address}`),
      "\nCtrl-C stops everything.\n",
    ].join("\n"),
  );
}

async function develop(choice: RegionChoice, stopped: AbortSignal): Promise<void> {
  checkChoice(choice);
  loadEnvFile();
  const settings = await readDevSettings();
  await prepareDatabase(settings.api.databaseUrl);

  const untilStopped = aborted(stopped, process);
  const app = startAppServer(settings);
  let api: RunningServer | undefined;
  try {
    await ensureRegion(settings.api, choice, stopped);
    api = await startServer(settings.api);
    const interrupted = untilStopped.then(() => stopped.throwIfAborted());
    await oraPromise(Promise.race([app.loaded, interrupted]), {
      text: "Building the app",
      discardStdin: false,
    });
    announce(settings, api);
    app.showOutput();
    await Promise.race([untilStopped, app.ended]);
  } finally {
    await Promise.all([app.close(), api?.close()]);
  }
}

await runCommand(
  { usage, options: { region: { type: "string" }, sample: { type: "boolean" } } },
  develop,
);
