import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { createScratch } from "../../../test/database";
import { withDatabase } from "../client";
import { explainDatabaseError } from "../errors";
import { prepareDatabase } from "../setup";
import { siblingDatabaseUrl } from "../url";

async function scratchFor(t) {
  const scratch = await createScratch();
  t.after(() => scratch.drop());
  return scratch;
}

test("two commands can create and migrate one database at once", async (t) => {
  const { databaseUrl, db } = await scratchFor(t);
  await withDatabase(siblingDatabaseUrl(databaseUrl, "postgres"), (server) =>
    server.execute(`drop database ${new pg.Client(databaseUrl).database}`),
  );
  await Promise.all([prepareDatabase(databaseUrl), prepareDatabase(databaseUrl)]);
  assert.deepEqual((await db.execute("select * from regions")).rows, []);
});

test("each fault in the setup says what to do", async (t) => {
  const { databaseUrl, dataDir, db } = await scratchFor(t);
  const noServer = `postgresql://ada:secret@${encodeURIComponent(dataDir)}/maps`;
  await assert.rejects(prepareDatabase(noServer), ({ message }) => {
    assert.match(message, /PostgreSQL is not answering .* Start it/);
    return !message.includes("secret");
  });
  await assert.rejects(prepareDatabase("localhost/maps"), /not a PostgreSQL address/);

  const noRole = Object.assign(new Error('role "ada" does not exist'), { code: "28000" });
  assert.match(explainDatabaseError(noRole, noServer).message, /createuser --superuser ada$/);

  const noPostgis = await db.execute("create extension postgis_absent").catch((error) => error);
  assert.match(explainDatabaseError(noPostgis, databaseUrl).message, /has no PostGIS. Install it/);

  const other = await db.execute("select 1 / 0").catch((error) => error);
  assert.equal(explainDatabaseError(other, databaseUrl), other);
});

test("a sibling database keeps the server, the login and the options", () => {
  assert.equal(
    siblingDatabaseUrl("postgres://ada:pw@db:5433/maps?sslmode=require", "other"),
    "postgres://ada:pw@db:5433/other?sslmode=require",
  );
  assert.equal(siblingDatabaseUrl("postgres:///maps?host=/tmp", "b"), "postgres:///b?host=/tmp");
});
