import { aborted } from "node:util";
import { behaviourSchema, FAULTS, LONGEST_DELAY_MS, startStandInApi } from "../standInApi/server";
import { refuse } from "./support/arguments";
import { runCommand } from "./support/command";
import { freePort } from "./support/ports";

const usage = `Usage: npm run stand-in [-- --port 4100 --delay MS --fault ${FAULTS.join("|")}]

Serves fixed replies for search, nearby and routes, with no database. It has no map tiles.
  --delay MS  wait this long before each reply
  --fault     drop the connection, answer 500 or 503, or answer with JSON of the wrong shape`;

const options = {
  port: { type: "string", default: "4100" },
  delay: { type: "string", default: "0" },
  fault: { type: "string", default: "none" },
} as const;

await runCommand({ usage, options }, async ({ port, delay, fault }, stopped) => {
  const { data: behaviour, error } = behaviourSchema.safeParse({
    delayMs: Number(delay),
    fault: fault.toLowerCase(),
  });
  if (error) {
    refuse(
      error.issues[0].path[0] === "fault"
        ? `--fault must be one of ${FAULTS.join(", ")}.`
        : `--delay must be a whole number of milliseconds from 0 to ${LONGEST_DELAY_MS}.`,
      usage,
    );
  }

  const { url, close } = await startStandInApi(await freePort("--port", port), behaviour);
  console.log(
    `The stand-in API is at ${url}\n\n` +
      `  Use it     ELSEWAY_API_URL=${url} npm run dev\n` +
      `  Change it  curl -X PUT ${url}/stand-in -d '{"delayMs": 2000, "fault": "503"}'\n`,
  );
  await aborted(stopped, process);
  await close();
});
