/** Markup that `html` inserts without escaping. */
export interface Markup {
  markup: string;
}

type Interpolation = string | number | false | null | undefined | Markup | readonly Interpolation[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function serializeValue(value: Interpolation): string {
  if (typeof value === "number") return String(value);
  if (!value) return "";
  if (typeof value === "string")
    return value.replace(/[&<>"']/g, (character) => ENTITIES[character]);
  return "markup" in value ? value.markup : value.map(serializeValue).join("");
}

/** A template tag that escapes every interpolated string, so users' text always stays text. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { markup: strings.map((text, index) => text + serializeValue(values[index])).join("") };
}
