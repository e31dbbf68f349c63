import { resolve } from "node:path";
import { z } from "zod";
import { SetupError } from "./db/errors";
import { DEFAULT_DATA_DIR } from "./region/region";

function whole(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

function commaList(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const originSchema = z
  .url({ protocol: /^https?$/, error: "must list origins such as https://app.example.com" })
  .transform((url) => new URL(url).origin);

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: "is not set; give PostgreSQL's address, as in .env.example" })
      .regex(/^postgres(ql)?:\/\//, { error: "must start with postgres://" }),
    HOST: z.string().optional(),
    PORT: whole(0, 65_535).default(4000),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    CORS_ORIGINS: commaList(originSchema).default([]),
    RATE_LIMIT_PER_MINUTE: whole(1, 1e9).default(1200),
    TRUST_PROXY: z
      .union([whole(0, 10), commaList(proxySchema)], {
        error: "must be the number of proxies in front of the API, or a list of their addresses",
      })
      .default(0),
    DRAIN_SECONDS: whole(0, 300).default(0),
    LOG_LEVEL: z
      .enum(["info", "warn", "error", "silent"], { error: "must be info, warn, error or silent" })
      .default("info"),
    OPERATOR_NAME: z.string().optional(),
    CONTACT_EMAIL: z.email({ error: "must be an email address" }).optional(),
    UV_THREADPOOL_SIZE: whole(1, 1024).default(4),
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR),
    corsOrigins: settings.CORS_ORIGINS,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    drainSeconds: settings.DRAIN_SECONDS,
    logLevel: settings.LOG_LEVEL,
    operator: { name: settings.OPERATOR_NAME, email: settings.CONTACT_EMAIL },
    threadPoolSize: settings.UV_THREADPOOL_SIZE,
  }));

export type Config = z.output<typeof settingsSchema>;

/** A blank setting counts as unset. The error names every wrong setting and quotes no value. */
export function readConfig(env: Record<string, string | undefined> = process.env): Config {
  const settings = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(settings);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new SetupError([...new Set(problems)].join("\n"));
}
