// Expo compiles only this file. The hook lets it import other TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { app } from "../mobile/app.config";

export default { ...app } satisfies ExpoConfig;
