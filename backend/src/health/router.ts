import { Refusal } from "@elseway/shared";
import { eq } from "drizzle-orm";
import { Router } from "express";
import { z } from "zod";
import type { Database } from "../db/client";
import { regions } from "../db/schema";
import type { Region } from "../region/region";
import { hasGraph } from "../routing/graph";

export const healthSchema = z.object({
  status: z.literal("ok"),
  region: z.object({ name: z.string(), version: z.string() }),
});

interface HealthDependencies {
  db: Database;
  region: Region;
  /** Aborted once the server has been told to stop. */
  stopping: AbortSignal;
}

export function createHealthRouter({ db, region, stopping }: HealthDependencies): Router {
  const { name, version, graphFolder } = region;
  return Router().get("/health", async (_req, res) => {
    if (stopping.aborted) throw new Refusal("unavailable", "The server is stopping.");
    if ((await db.$count(regions, eq(regions.version, version))) === 0) {
      throw new Refusal("unavailable", "This server's region has been replaced. Restart it.");
    }
    if (!(await hasGraph(graphFolder))) {
      throw new Refusal("unavailable", "The routing graph is missing.");
    }
    res.json({ status: "ok", region: { name, version } } satisfies z.infer<typeof healthSchema>);
  });
}
