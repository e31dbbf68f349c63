import { execFile } from "node:child_process";
import { mkdir, readdir } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import type { DrivingSide } from "@elseway/shared";

const run = promisify(execFile);

export interface GraphBuild {
  pbfPath: string;
  /** Created if it is missing. After a failure it holds scraps, which the caller removes. */
  graphDir: string;
  drivingSide: DrivingSide;
  signal?: AbortSignal;
}

/** The `valhalla` command passes no signal on, so ask it for the builder and run that directly. */
async function findBuilder(): Promise<string> {
  const packageDir = dirname(createRequire(import.meta.url).resolve("@valhallajs/valhallajs"));
  const command = join(packageDir, "bin", "valhalla-cli.js");
  const { stdout } = await run(process.execPath, [command, "print_bin_path"]);
  return join(stdout.trim(), "valhalla_build_tiles");
}

export async function hasGraph(graphDir: string): Promise<boolean> {
  const files = await readdir(graphDir, { recursive: true }).catch((): string[] => []);
  return files.some((file) => file.endsWith(".gph"));
}

/** Builds Valhalla's routing graph for an extract. The folder can be moved or copied afterwards. */
export async function buildGraph({
  pbfPath,
  graphDir,
  drivingSide,
  signal,
}: GraphBuild): Promise<void> {
  const config = {
    logging: { type: "" },
    mjolnir: {
      tile_dir: resolve(graphDir),
      // Extracts seldom hold a whole country boundary. Valhalla builds left-hand traffic when it
      // looks for one and finds none, and right-hand traffic when told not to look.
      data_processing: { use_admin_db: drivingSide === "left" },
    },
  };
  await mkdir(graphDir, { recursive: true });
  const builder = await findBuilder();
  try {
    await run(builder, ["--inline-config", JSON.stringify(config), resolve(pbfPath)], { signal });
  } catch (error) {
    signal?.throwIfAborted();
    const failure = error as { stderr?: string; signal?: string; code?: number | string };
    const reason = failure.stderr?.trim().split("\n").at(-1)?.trim();
    throw new Error(
      `Valhalla could not build the routing graph: ${reason || (failure.signal ?? failure.code)}`,
      { cause: error },
    );
  }
  if (!(await hasGraph(graphDir))) throw new Error("The extract holds no roads to route on.");
}
