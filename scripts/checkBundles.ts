// Exports the production Hermes bundles and checks them. Arguments are passed to `expo export`.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { FONT_FAMILIES } from "@/constants/typography";

import { PROJECT_ROOT, runExpoTool } from "./project";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "build/native");
const PLATFORMS = ["android", "ios"];
const MAX_BUNDLE_BYTES = 6_000_000;
const EXPECTED_FONT_NAMES = [...Object.values(FONT_FAMILIES), "Feather"].sort();

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8"));
}

runExpoTool("expo", [
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps", "--dump-assetmap"],
  ...process.argv.slice(2),
]);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  "metadata.json",
);

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

    it("lists its modules relative to the project root", () => {
      assert.ok(sources.includes("/client/App.tsx"));
    });

    it("contains no dev, test or benchmark module", () => {
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
        [],
      );
    });

    it(`is at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
      context.diagnostic(`${bundlePath} is ${size} bytes`);
      assert.ok(size <= MAX_BUNDLE_BYTES);
    });
  });
}

it("ships only the fonts in use", () => {
  const assets = Object.values(
    readJson<Record<string, { name: string; type: string }>>("assetmap.json"),
  );
  const fontNames = assets
    .filter(({ type }) => ["ttf", "otf"].includes(type))
    .map(({ name }) => name);
  assert.deepEqual(fontNames.sort(), EXPECTED_FONT_NAMES);
});
