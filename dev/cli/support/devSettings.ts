import { networkInterfaces } from "node:os";
import { readConfig, type Config } from "../../../backend/src/config";
import { SetupError } from "../../../backend/src/db/errors";
import { configuredDatabaseUrl } from "../../../backend/src/db/url";
import { freePort } from "./ports";

export interface DevSettings {
  api: Config;
  appPort: number;
  appUrl: string;
  /** The app's addresses for other devices on this computer's networks. */
  networkUrls: string[];
}

const DEFAULT_APP_PORT = 8081;

/** The API's settings with defaults for development, on two ports that are free. */
export async function readDevSettings(): Promise<DevSettings> {
  const { APP_PORT, LOG_LEVEL } = process.env;
  const api = readConfig({
    ...process.env,
    DATABASE_URL: configuredDatabaseUrl(),
    LOG_LEVEL: LOG_LEVEL?.trim() || "warn",
  });
  await freePort("PORT", api.port);
  const appPort = await freePort("APP_PORT", APP_PORT?.trim() || DEFAULT_APP_PORT);
  if (appPort === api.port) {
    throw new SetupError(`PORT and APP_PORT are both ${appPort}. Set one of them to another port.`);
  }

  const urlOn = (host: string): string => new URL(`http://${host}:${appPort}`).origin;
  const appUrl = urlOn("localhost");
  const networkUrls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => urlOn(address));
  const corsOrigins = [...api.corsOrigins, appUrl, urlOn("127.0.0.1"), ...networkUrls];
  return { api: { ...api, corsOrigins }, appPort, appUrl, networkUrls };
}
