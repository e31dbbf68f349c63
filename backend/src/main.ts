import { pino } from "pino";
import { readConfig } from "./config";
import { SetupError } from "./db/errors";
import { loadEnvFile } from "./envFile";
import { describeFault } from "./middleware/logging";
import { startServer } from "./server";

async function serve(): Promise<void> {
  loadEnvFile();
  const config = readConfig();
  const log = pino({ level: config.logLevel });
  const { url, region, close } = await startServer(config, log);

  // Node would print the error's message, which can quote a request.
  process.on("uncaughtException", (error) => {
    log.fatal(describeFault(error), "crashed");
    process.exit(1);
  });
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      log.info({ signal }, "stopping");
      void close();
    });
  }
  log.info({ url, region: region.name, version: region.version }, "listening");
}

try {
  await serve();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
