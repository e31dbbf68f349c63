import { constants, getPriority, setPriority } from "node:os";
import { tsImport } from "tsx/esm/api";

const EXTRA_NICENESS = 5;

// Workers start without Node flags, so this file loads the TypeScript itself.
const { finishTile } = await tsImport("./finishTile.ts", import.meta.url);

// Routing goes first when cores are short. Only Linux gives each thread a priority of its own.
if (process.platform === "linux") {
  setPriority(Math.min(getPriority() + EXTRA_NICENESS, constants.priority.PRIORITY_LOW));
}

export default finishTile;
