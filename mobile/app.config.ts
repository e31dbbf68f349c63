import type { ExpoConfig } from "expo/config";

export const app: ExpoConfig = {
  name: "Elseway",
  slug: "elseway",
  version: "1.0.0",
  scheme: "elseway",
  orientation: "default",
  web: { output: "single", bundler: "metro" },
  plugins: ["expo-router"],
};

export default app;
