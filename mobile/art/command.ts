import { ApiError } from "@/lib/apiError";

function explain(error: unknown): unknown {
  if (error instanceof ApiError) return `The API gave no answer for this view: ${error.message}.`;
  const isRefusal = error instanceof Error && (error.name === "Error" || "code" in error);
  return isRefusal ? error.message : error;
}

/** Runs a command. A refusal is printed as its message, and a fault in the art with its stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}
