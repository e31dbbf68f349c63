import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** Prompts and fixes with the screen locked, without the unused "fetch" that expo-task-manager adds. */
export const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["audio", "location"];
    return mod;
  });
