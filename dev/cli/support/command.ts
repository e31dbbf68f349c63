import { parseArgs, type ParseArgsConfig } from "node:util";
import { SetupError } from "../../../backend/src/db/errors";

type Options = NonNullable<ParseArgsConfig["options"]>;
type Values<T extends Options> = ReturnType<typeof parseArgs<{ options: T }>>["values"];

/** A wrong argument. Its message is printed above the usage. */
export class UsageError extends Error {}

function readArguments<T extends Options>(options: T): Values<T> {
  // npm keeps an option for itself unless "--" comes before it.
  const kept = Object.keys(options).find((name) => process.env[`npm_config_${name}`]);
  if (kept) throw new UsageError(`Write "-- --${kept}", so that npm passes the option on.`);
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

/**
 * Runs a command that lasts until it is stopped. `stopped` aborts on Ctrl-C, and `run` then frees
 * what it holds. A fault that the user can put right is printed as one message, with no stack.
 */
export async function runCommand<const T extends Options>(
  { usage, options }: { usage: string; options: T },
  run: (values: Values<T>, stopped: AbortSignal) => Promise<void>,
): Promise<void> {
  if (process.argv.includes("--help") || process.argv.includes("-h")) return console.log(usage);
  const stop = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop.abort());

  try {
    await run(readArguments(options), stop.signal);
  } catch (error) {
    if (stop.signal.aborted) return;
    if (error instanceof UsageError) {
      console.error(`${error.message}\n\n${usage}`);
      process.exitCode = 2;
    } else if (error instanceof SetupError) {
      console.error(error.message);
      process.exitCode = 1;
    } else {
      throw error;
    }
  }
}
