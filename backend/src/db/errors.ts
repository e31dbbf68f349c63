import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** A fault that whoever runs the command can put right. Print its message and nothing else. */
export class SetupError extends Error {}

const UNREACHABLE_CODE =
  /^(ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|08|57P0|53300)/;
const UNREACHABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** The driver's own error. Drizzle's wrapper quotes the query's parameters; this does not. */
export function driverError(error: unknown): NodeJS.ErrnoException {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

/** Whether a query failed because the server is down, restarting or out of connections. */
export function isDatabaseUnreachable(error: unknown): boolean {
  const { code = "", syscall, message } = driverError(error);
  return syscall === "connect" || UNREACHABLE_CODE.test(code) || UNREACHABLE_MESSAGE.test(message);
}

function adviceFor(error: unknown, url: string): string | undefined {
  const { code, message } = driverError(error);

  const { host, port, user, database } = new pg.Client(url);
  if (isDatabaseUnreachable(error)) {
    return (
      `PostgreSQL is not answering at ${host}, port ${port}. Start it ("sudo service postgresql start", ` +
      `or "brew services start postgresql" on macOS), or set DATABASE_URL to a server that is running.`
    );
  }
  if (code === "28000" && /role .* does not exist/.test(message)) {
    return `PostgreSQL has no role "${user}". Create it with: sudo -u postgres createuser --superuser ${user}`;
  }
  if (code?.startsWith("28") || message.startsWith("SASL")) {
    return `PostgreSQL did not let "${user}" in (${message}). Check the user and password in DATABASE_URL.`;
  }
  if ((code === "0A000" || code === "58P01") && message.includes("postgis")) {
    return (
      `The PostgreSQL server at ${host} has no PostGIS. Install it ("sudo apt install postgresql-postgis", ` +
      `or "brew install postgis" on macOS) and try again.`
    );
  }
  if (code === "42501") {
    return (
      `The role "${user}" may not set up the database "${database}" (${message}). ` +
      `Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" SUPERUSER'`
    );
  }
  if (code === "3D000" || code === "42P01") {
    return `The database "${database}" has no region yet. Load one with: npm run region:import -- FILE_OR_URL`;
  }
  if (code === "53100") return "The database server's disk is full. Free some space and try again.";
  return undefined;
}

/** A SetupError that says what to do, if the cause is a known one; otherwise the error itself. */
export function explainDatabaseError(error: unknown, url: string): unknown {
  const advice = error instanceof SetupError ? undefined : adviceFor(error, url);
  return advice ? new SetupError(advice, { cause: error }) : error;
}
