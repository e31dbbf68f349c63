import android from "jest-expo/android/jest-preset.js";
import ios from "jest-expo/ios/jest-preset.js";

const SOURCES = "\\.[jt]sx?$";

/** Packages that ship only ES modules or TypeScript, beyond those that jest-expo knows. */
const UNCOMPILED = ["@iternio", "@maplibre", "@shopify", "cheap-ruler", "suncalc", "uuid"];

function project({ watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SOURCES];
  const [packages, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    rootDir: import.meta.dirname,
    roots: ["<rootDir>", "<rootDir>/../dev"],
    testMatch: ["**/*.test.tsx"],
    transform: {
      ...preset.transform,
      [SOURCES]: [transformer, { ...options, presets: ["babel-preset-expo"] }],
      "\\.pbf$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [packages.replace("(?!(", `(?!(${UNCOMPILED.join("|")}|`), ...ignored],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/jestSetup.ts"],
  };
}

/** Every `*.test.tsx` runs once as iOS and once as Android. */
export default { projects: [project(ios), project(android)], testTimeout: 60_000 };
