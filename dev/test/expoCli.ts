import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const PRODUCTION = { ELSEWAY_API_URL: "https://api.elseway.example" };

/** Runs Expo's command line in a project, offline and without this machine's build settings. */
export function expo(project: string, args: string[], settings: Record<string, string> = {}) {
  const { ELSEWAY_API_URL, SENTRY_DSN, NODE_TEST_CONTEXT, ...inherited } = process.env;
  const quiet = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  return promisify(execFile)(path.join(ROOT, "node_modules/.bin/expo"), args, {
    cwd: project,
    env: { ...inherited, ...quiet, ...settings },
    maxBuffer: Infinity,
  });
}

/** A folder that lasts until the process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "elseway-native-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
