import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

/** From Android 12, `allowBackup` alone no longer stops a transfer to a new phone. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, "data_extraction_rules.xml"), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest({ ...config, android: { ...config.android, allowBackup: false } }, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

const withoutICloudBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

/** Keeps places, trips and history on this phone alone. */
export const withNoBackups: ConfigPlugin = (config) =>
  withRulesFile(withoutAndroidBackup(withoutICloudBackup(config)));
