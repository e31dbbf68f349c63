import { parseArgs, type ParseArgsConfig } from "node:util";

/** Ends a command over a wrong argument. */
export function refuse(message: string, usage: string): never {
  console.error(`${message}\n\n${usage}`);
  process.exit(2);
}

/** Reads the command line. A wrong one, or a call for help, ends the command with its usage. */
export function readArguments<const T extends ParseArgsConfig>(
  usage: string,
  config: T,
): ReturnType<typeof parseArgs<T>> {
  if (process.argv.includes("--help") || process.argv.includes("-h")) {
    console.log(usage);
    process.exit(0);
  }
  // npm keeps an option for itself unless "--" comes before it.
  const kept = Object.keys(config.options ?? {}).find((name) => process.env[`npm_config_${name}`]);
  if (kept) refuse(`Write "-- --${kept}", so that npm passes the option on.`, usage);
  try {
    return parseArgs(config);
  } catch (error) {
    refuse((error as Error).message, usage);
  }
}

/** The names in a comma-separated list, or all the known ones if there is no list. */
export function chooseFrom(known: string[], list: string | undefined, usage: string): string[] {
  const chosen = list?.split(",").map((name) => name.trim().toLowerCase()) ?? known;
  const unknown = chosen.find((name) => !known.includes(name));
  if (unknown === undefined) return chosen;
  refuse(`There is no "${unknown}". Choose from: ${known.join(", ")}.`, usage);
}
