import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { expo, PRODUCTION, ROOT, scratchFolder } from "./expoCli";

const PLATFORMS = ["ios", "android"];
const NOT_SHIPPED = /^(dev|e2e|bench|backend)\/|\/(test|__tests__|art)\/|\.web\.tsx?$/;
/** Small pictures come with expo-router. Anything larger from a library is an unused font. */
const MAX_LIBRARY_ASSET_BYTES = 50_000;

const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

async function exportBundles(workspace, settings, ...flags) {
  const folder = scratchFolder();
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // Hermes has no compiler for Linux on Arm.
  const options = ["--no-bytecode", "--source-maps", "--dump-assetmap", "--output-dir", folder];
  await expo(path.join(ROOT, workspace), ["export", ...platforms, ...options, ...flags], settings);

  const readJson = (file) => JSON.parse(readFileSync(path.join(folder, file), "utf8"));
  const bytesOf = (file) => statSync(path.join(folder, file)).size;
  const origins = Object.values(readJson("assetmap.json"));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
    return {
      platform,
      bytes: bytesOf(bundle),
      sources: readJson(`${bundle}.map`).sources.map((source) => source.replace(/^\//, "")),
      assets: [...new Set(assets.map((asset) => asset.path))].map((file) => {
        const { files, type } = origins.find(({ fileHashes }) =>
          fileHashes.includes(path.basename(file)),
        );
        return { source: path.relative(ROOT, files[0]), type, bytes: bytesOf(file) };
      }),
    };
  });
}

function assertHasRealAdapters({ sources }) {
  for (const file of ["device/locationTask.ts", "device/ducking.ts", "car/autoPlay/session.ts"]) {
    assert.ok(sources.includes(`mobile/src/services/${file}`), `${file} is bundled`);
  }
}

function assetSizes(assets) {
  const totals = {};
  for (const { type, bytes } of assets) totals[type] = (totals[type] ?? 0) + bytes;
  return Object.entries(totals)
    .map(([type, bytes]) => `${type} ${megabytes(bytes)}`)
    .join(", ");
}

test("the production bundles hold the app and nothing else", async (t) => {
  for (const bundle of await exportBundles("mobile", PRODUCTION)) {
    const { platform, bytes, sources, assets } = bundle;
    t.diagnostic(`${platform}: JavaScript ${megabytes(bytes)}, ${assetSizes(assets)}`);

    const isLibrary = (file) => file.includes("node_modules/");
    const own = [...sources, ...assets.map(({ source }) => source)].filter(
      (file) => !isLibrary(file),
    );
    assert.deepEqual(
      own.filter((file) => NOT_SHIPPED.test(file)),
      [],
    );
    assert.deepEqual(
      sources.filter((file) => file.includes("node_modules/maplibre-gl/")),
      [],
    );
    assert.deepEqual(
      assets.filter((asset) => isLibrary(asset.source) && asset.bytes > MAX_LIBRARY_ASSET_BYTES),
      [],
    );
    assertHasRealAdapters(bundle);
  }
});

test("the dev entry bundles for both phones, with the real GPS, audio and car", async () => {
  for (const bundle of await exportBundles("dev", {}, "--no-minify")) {
    assert.ok(bundle.sources.includes("dev/index.tsx"));
    assertHasRealAdapters(bundle);
  }
});
