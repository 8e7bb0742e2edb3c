// Parses the Swift and Kotlin sources. This finds syntax errors only, not type errors.
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { PROJECT_ROOT } from "./project";

const SOURCE_DIRECTORIES = ["targets", "modules"];
const LANGUAGES = [
  { language: "swift", extension: ".swift", invalidSource: "func run() { print(1 }\n" },
  { language: "kotlin", extension: ".kt", invalidSource: "fun run() { print(1 }\n" },
];

function listSourceFiles(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: "utf8" })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
}

/** The parser represents a missing token as a zero-width leaf, not as an `ERROR` node. */
function findSyntaxErrors(node: SgNode): string[] {
  const { start, end } = node.range();
  const position = `${start.line + 1}:${start.column + 1}`;
  if (node.kind() === "ERROR") return [`${position} unexpected ${node.text().split("\n")[0]}`];
  if (node.isLeaf() && start.index === end.index) return [`${position} missing ${node.kind()}`];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ kotlin, swift });

for (const { language, extension, invalidSource } of LANGUAGES) {
  describe(`${language} syntax`, () => {
    const sourceFiles = listSourceFiles(extension);

    it("finds source files", () => assert.notEqual(sourceFiles.length, 0));

    it("rejects a missing parenthesis", () => {
      assert.notDeepEqual(findSyntaxErrors(parse(language, invalidSource).root()), []);
    });

    for (const filePath of sourceFiles) {
      it(`accepts ${filePath}`, () => {
        const source = readFileSync(path.join(PROJECT_ROOT, filePath), "utf8");
        assert.deepEqual(findSyntaxErrors(parse(language, source).root()), []);
      });
    }
  });
}
