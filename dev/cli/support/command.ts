import type { parseArgs, ParseArgsConfig } from "node:util";
import { SetupError } from "../../../backend/src/db/errors";
import { readArguments } from "./arguments";

type Options = NonNullable<ParseArgsConfig["options"]>;
type Values<T extends Options> = ReturnType<typeof parseArgs<{ options: T }>>["values"];

/**
 * Runs a command that lasts until it is stopped. `stopped` aborts on Ctrl-C, and `run` then frees
 * what it holds. A fault that the user can put right is printed as one message, with no stack.
 */
export async function runCommand<const T extends Options>(
  { usage, options }: { usage: string; options: T },
  run: (values: Values<T>, stopped: AbortSignal) => Promise<void>,
): Promise<void> {
  const { values } = readArguments(usage, { options });
  const stop = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop.abort());

  try {
    await run(values, stop.signal);
  } catch (error) {
    if (stop.signal.aborted) return;
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
