import { once } from "node:events";
import { createServer } from "node:net";
import { z } from "zod";
import { SetupError } from "../../../backend/src/db/errors";

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The port that a setting names, once it is known to be free. Messages name the `setting`. */
export async function freePort(setting: string, value: string | number): Promise<number> {
  const port = portSchema.safeParse(value).data;
  if (!port) throw new SetupError(`${setting} must be a whole number from 1 to 65535.`);
  const probe = createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port), "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === "EADDRINUSE"
        ? `Port ${port} is taken. Stop the program that has it, or set ${setting} to another.`
        : `Port ${port} cannot be opened (${code}). Set ${setting} to another.`,
    );
  }
  await once(probe.close(), "close");
  return port;
}
