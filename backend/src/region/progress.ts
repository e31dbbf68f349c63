import ora, { type Ora } from "ora";
import { importRegion, type ImportOptions } from "./importRegion";
import type { Region } from "./region";

/** Imports a region, with a line on the terminal for each step. */
export async function importWithProgress(
  options: Omit<ImportOptions, "onProgress">,
): Promise<Region> {
  let shown: { step: string; line: Ora } | undefined;

  function onProgress(step: string, fraction?: number): void {
    if (shown?.step !== step) {
      shown?.line.succeed(shown.step);
      // Left to itself the spinner takes over the keyboard, and delays Ctrl-C.
      shown = { step, line: ora({ text: step, discardStdin: false }).start() };
    }
    if (fraction !== undefined) shown.line.text = `${step} ${Math.floor(fraction * 100)}%`;
  }

  try {
    const region = await importRegion({ ...options, onProgress });
    shown?.line.succeed(shown.step);
    return region;
  } catch (error) {
    shown?.line.fail();
    throw error;
  }
}
