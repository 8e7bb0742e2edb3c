/** Joins the letters and digits of `parts` with hyphens, which every file system and URI accepts. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = ["Tuckjar", ...parts].flatMap(
    (part) => part.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [],
  );
  return `${words.join("-")}.${extension}`;
}
