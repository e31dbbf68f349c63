import Constants from "expo-constants";
import { z } from "zod";

const schema = z.object({ apiUrl: z.url().optional(), sentryDsn: z.url().optional() });

export type BuildSettings = z.infer<typeof schema>;

/** What app.config.ts put into this build. */
export function readBuildSettings(): BuildSettings {
  return schema.parse(Constants.expoConfig?.extra ?? {});
}
