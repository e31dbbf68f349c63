import { chromium, type Browser, type LaunchOptions } from "@playwright/test";
import which from "which";

/** The system's Chromium on software WebGL, so that maps draw the same on any computer. */
export function chromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!executablePath) {
    throw new Error("Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.");
  }
  return { executablePath, args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader"] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}
