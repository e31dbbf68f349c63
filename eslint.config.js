import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/__tests__/**", "**/test/**", "e2e/**/*.spec.ts"];

const notShipped = {
  regex: "(^@elseway/dev|(^|\\./)(dev|test|e2e|bench|__tests__)/)",
  message: "Nothing that ships imports dev tooling or test doubles.",
};
const artSources = {
  regex: "(^|/)art(/|$)",
  message: "Art sources run at build time. Import what they write to assets/.",
};
const platform = {
  regex: "^(react|react-native|expo|zustand|@expo|@react-native)($|[-/])",
  message: "This layer is pure: no React, Expo or store.",
};
const layers = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join("|")})(/|$)`,
  message: "Imports point one way: app → components, hooks → store, services → lib → shared.",
});
const workspaces = (...names) => ({
  regex: `(^@elseway/|\\.\\./)(${names.join("|")})(/|$)`,
  message: "The app and the backend meet only in the shared workspace.",
});
const forbid = (files, ...patterns) => ({
  files,
  ignores: [...TESTS, "mobile/src/worlds/*/art/**"],
  rules: { "no-restricted-imports": ["error", { patterns: [notShipped, ...patterns] }] },
});
const inApp = [artSources, workspaces("backend")];

export default tseslint.config(
  { ignores: ["**/dist/", "**/.expo/", ".data/", "test-results/", "playwright-report/"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{mobile,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  { files: ["**/*.cjs"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  forbid(["shared/**"], workspaces("backend", "mobile"), platform),
  forbid(["backend/**"], workspaces("mobile")),
  forbid(["mobile/index.tsx", "mobile/app/**"], ...inApp),
  forbid(["mobile/src/**"], ...inApp, layers("app")),
  forbid(["mobile/src/{store,services}/**"], ...inApp, layers("app", "components", "hooks")),
  forbid(
    ["mobile/src/{lib,worlds,data}/**"],
    ...inApp,
    platform,
    layers("app", "components", "hooks", "store", "services"),
  ),
);
