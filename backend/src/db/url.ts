import { userInfo } from "node:os";

/**
 * The local server, as the current user. Linux packages let that user in only over their socket;
 * Homebrew and Postgres.app trust localhost. `PGHOST` and `PGPORT` apply as they do for psql.
 */
function defaultDatabaseUrl(): string {
  const usualHost = process.platform === "linux" ? "/var/run/postgresql" : "localhost";
  const parts = [userInfo().username, process.env.PGHOST || usualHost, "elseway"];
  const [user, host, database] = parts.map(encodeURIComponent);
  return `postgresql://${user}@${host}/${database}`;
}

/** `DATABASE_URL` if it is set, or else the default. */
export function configuredDatabaseUrl(): string {
  return process.env.DATABASE_URL?.trim() || defaultDatabaseUrl();
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);
}
