import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import * as z from "zod";

import { parseDeepLink } from "@/domain/deepLinks";
import { LIST_ID } from "@test/builders";

import { getWidgetColors } from "./buildSnapshot";
import { widgetSnapshotSchema } from "./snapshotSchema";
import { WIDGET_IMAGE_NAMES } from "./widgetImages";

const TARGET_DIRECTORY = path.join(__dirname, "../../targets/widgets");
const SWIFT_SCALARS: Record<string, string> = {
  string: "String",
  template_literal: "String",
  number: "Double",
  boolean: "Bool",
};

/** Returns the capture groups of each match of `pattern`. */
function findMatches(fileName: string, pattern: RegExp) {
  const source = readFileSync(path.join(TARGET_DIRECTORY, fileName), "utf8");
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

function describeSwiftType(type: string): unknown {
  if (type.endsWith("?")) return { optional: describeSwiftType(type.slice(0, -1)) };
  if (type.startsWith("[")) return [describeSwiftType(type.slice(1, -1))];

  const struct = findMatches("WidgetSnapshot.swift", /struct (\w+): Codable \{([^}]*)\}/g).find(
    ([name]) => name === type,
  );
  if (!struct) return type;
  const fields = [...struct[1].matchAll(/(?:let|var) (\w+): (\S+)/g)];
  return Object.fromEntries(
    fields.map(([, name, fieldType]) => [name, describeSwiftType(fieldType)]),
  );
}

function describeSchema(schema: z.ZodType): unknown {
  if (schema instanceof z.ZodNullable)
    return { optional: describeSchema(schema.unwrap() as z.ZodType) };
  if (schema instanceof z.ZodArray) return [describeSchema(schema.element as z.ZodType)];
  if (!(schema instanceof z.ZodObject)) return SWIFT_SCALARS[schema.type];
  const fields = Object.entries(schema.shape);
  return Object.fromEntries(fields.map(([name, field]) => [name, describeSchema(field)]));
}

it("decodes exactly the snapshot's fields, with the same types", () => {
  expect(describeSwiftType("WidgetSnapshot")).toStrictEqual(describeSchema(widgetSnapshotSchema));
});

it("opens only URLs that the app parses", () => {
  const urls = findMatches("DeepLink.swift", /URL\(string: "(.+)"\)/g).flat();

  const kinds = urls.map((url) => parseDeepLink(url.replace("\\(listId)", LIST_ID))?.kind);

  expect(kinds).toEqual(["quotes", "widgetHelp", "list", "addToList"]);
});

it("defaults to the colors of Peach and Cocoa", () => {
  expect(findMatches("WidgetTheme.swift", /(\w+): "(#\w{6})"/g)).toEqual([
    ...Object.entries(getWidgetColors("peach")),
    ...Object.entries(getWidgetColors("cocoa")),
  ]);
});

it("has an asset for every image name", () => {
  expect(readdirSync(path.join(TARGET_DIRECTORY, "Assets.xcassets"))).toEqual(
    expect.arrayContaining(WIDGET_IMAGE_NAMES.map((name) => `${name}.imageset`)),
  );
});
