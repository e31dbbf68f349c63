import assert from "node:assert/strict";
import { test } from "node:test";
import { createApi } from "@/services/api";
import { readConfig } from "../../../backend/src/config";
import { startServer } from "../../../backend/src/server";
import { sampleTown } from "../../../backend/test/sampleTown";
import { judgeTrip } from "../../test/judgedTrip";
import { LANDMARKS } from "../../town/landmarks";
import { ONE_PLAIN_ROUTE } from "../detour";

const { centre, centralLibrary, farPlace, offRoadPin } = LANDMARKS;
const TRIPS = [
  { name: "to the library", from: centre, to: centralLibrary, modes: ["drive", "cycle", "walk"] },
  { name: "by the motorway", from: centre, to: farPlace, modes: ["drive"] },
  { name: "to a pin in a wood", from: centre, to: offRoadPin, modes: ["drive"] },
  { name: "by the ferry", ...LANDMARKS.ferry, modes: ["drive", "walk"] },
] as const;

test("noisy trips on the real router arrive, with and without a wrong turn", async (t) => {
  const { databaseUrl, dataDir } = await sampleTown();
  const env = { DATABASE_URL: databaseUrl, DATA_DIR: dataDir, PORT: "0", LOG_LEVEL: "silent" };
  const server = await startServer(readConfig(env));
  t.after(server.close);
  const { routes } = createApi(server.url);

  for (const { name, from, to, modes } of TRIPS) {
    for (const mode of modes) {
      await t.test(`${mode} ${name}`, async () => {
        const [route] = await routes({ ...ONE_PLAIN_ROUTE, origin: from, destination: to, mode });
        const setup = { route, mode, routes, pin: to, seed: 1 };
        const straight = await judgeTrip(setup);
        const astray = await judgeTrip({ ...setup, wrongTurnAtMeters: 100 });
        assert.ok(straight.maneuvers > 0 && astray.tookWrongTurn);
        assert.deepEqual([straight.faults, astray.faults], [[], []]);
      });
    }
  }
});
