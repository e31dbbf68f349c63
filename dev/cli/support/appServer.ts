import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { SetupError } from "../../../backend/src/db/errors";
import type { DevSettings } from "./devSettings";

export interface AppServer {
  /** Resolves once the page and its scripts have been built and served. */
  loaded: Promise<void>;
  /** Rejects when Expo ends. */
  ended: Promise<never>;
  /** Passes on what Expo prints from now on. Until then it is shown only after a failure. */
  showOutput(): void;
  close(): Promise<void>;
}

const DEV_PROJECT = fileURLToPath(new URL("../..", import.meta.url));
const POLL_MS = 250;
const GRACE_MS = 3000;

function expoCommand(): string {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve("expo/package.json");
  return join(dirname(manifest), (require(manifest) as { bin: { expo: string } }).bin.expo);
}

async function fetchOnceListening(url: URL, signal: AbortSignal): Promise<Response> {
  for (;;) {
    try {
      return await fetch(url, { signal, headers: { Accept: "text/html, */*" } });
    } catch {
      await delay(POLL_MS, undefined, { signal });
    }
  }
}

/** Asks for what a browser would, which makes Metro build it. */
async function servesApp(appUrl: string, signal: AbortSignal): Promise<boolean> {
  const page = await fetchOnceListening(new URL(appUrl), signal);
  const scripts = [...(await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)];
  for (const [, path] of scripts) {
    const script = await fetchOnceListening(new URL(path.replaceAll("&amp;", "&"), appUrl), signal);
    await script.arrayBuffer();
    if (!script.ok) return false;
  }
  return page.ok && scripts.length > 0;
}

/** Starts Expo's dev server for the dev project, offline and without telemetry. */
export function startAppServer({ api, appPort, appUrl }: DevSettings): AppServer {
  const expo = spawn(process.execPath, [expoCommand(), "start", "--port", String(appPort)], {
    cwd: DEV_PROJECT,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      // Otherwise Expo downloads the desktop debugger as it starts, even when offline.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_PORT: String(api.port),
    },
  });

  let heldOutput = "";
  let isShown = false;
  for (const stream of [expo.stdout, expo.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => {
      if (isShown) process.stdout.write(text);
      else heldOutput += text;
    });
  }
  const failure = (message: string): SetupError =>
    new SetupError(`${heldOutput.trim()}\n\n${message}`.trim());

  const gone = new AbortController();
  const exited = once(expo, "exit").finally(() => gone.abort());
  const ended = exited.then((): never => {
    throw failure("Expo's dev server has stopped. See its output above, then start again.");
  });
  const built = servesApp(appUrl, gone.signal).then(
    async (isServed) => {
      if (isServed) return;
      // Metro answers first and prints the reason just after.
      await delay(POLL_MS);
      throw failure("The app did not build. Fix the error above, then start again.");
    },
    () => ended,
  );
  const loaded = Promise.race([built, ended]);
  // The caller gets to this only after the import, by when it may have failed.
  loaded.catch(() => {});

  return {
    loaded,
    ended,
    showOutput() {
      isShown = true;
    },
    async close() {
      expo.kill();
      const deadline = setTimeout(() => expo.kill("SIGKILL"), GRACE_MS);
      await exited;
      clearTimeout(deadline);
    },
  };
}
