import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { getTableColumns, getTableName, type Table } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { from as copyFrom } from "pg-copy-streams";
import type { Database } from "../db/client";

/** A staged table fills in its own region. */
export type RowOf<T extends Table> = Omit<T["$inferInsert"], "regionId">;

interface Batch {
  keys: string[];
  lines: string[];
}

const ROWS_PER_SEND = 10_000;
const ESCAPES: Record<string, string> = { "\\": "\\\\", "\t": "\\t", "\n": "\\n", "\r": "\\r" };

function copyText(value: unknown): string {
  if (typeof value === "string") return value.replace(/[\\\t\n\r]/g, (found) => ESCAPES[found]);
  return value == null ? "\\N" : String(value);
}

/** Loads rows with COPY. The database takes in one lot while the caller makes the next. */
export class RowLoader {
  private batches = new Map<Table, Batch>();
  private waitingRows = 0;
  private sending: Promise<void> = Promise.resolve();

  constructor(private readonly db: Database) {}

  add<T extends Table>(table: T, row: RowOf<T>): void {
    let batch = this.batches.get(table);
    if (!batch) {
      const keys = Object.keys(getTableColumns(table)).filter((key) => key !== "regionId");
      batch = { keys, lines: [] };
      this.batches.set(table, batch);
    }
    batch.lines.push(batch.keys.map((key) => copyText(row[key as keyof RowOf<T>])).join("\t"));
    this.waitingRows++;
  }

  /** Call often: it holds the caller back when the database is the slower of the two. */
  async keepPace(): Promise<void> {
    if (this.waitingRows >= ROWS_PER_SEND) await this.startSending();
  }

  async flush(): Promise<void> {
    await this.startSending();
    await this.sending;
  }

  private async startSending(): Promise<void> {
    await this.sending;
    this.sending = this.send(this.batches);
    // A failure is thrown by the next call that waits for this lot.
    this.sending.catch(() => {});
    this.batches = new Map();
    this.waitingRows = 0;
  }

  private async send(batches: Map<Table, Batch>): Promise<void> {
    const client = await this.db.$client.connect();
    try {
      for (const [table, { keys, lines }] of batches) {
        const columns = keys.map((key) => `"${toSnakeCase(key)}"`).join(", ");
        const copy = copyFrom(`copy ${getTableName(table)} (${columns}) from stdin`);
        await pipeline(Readable.from(`${lines.join("\n")}\n`), client.query(copy));
      }
    } finally {
      client.release();
    }
  }
}
