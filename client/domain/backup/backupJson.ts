import { BackupError } from "./backupError";

/** A version 1 backup nests 7 levels. */
const MAX_DEPTH = 32;
const APP_FIELD_PATTERN = /"app"\s*:\s*"tuckjar"/;
/** A first line of at least three cells. */
const CSV_PATTERN = /^([^,;\t\n]{0,80}[,;\t]){2}/;

/** Returns the index of the quote that closes the string at `startIndex`, or the end of `text`. */
function findStringEnd(text: string, startIndex: number): number {
  let index = text.indexOf('"', startIndex + 1);
  while (index !== -1) {
    let backslashCount = 0;
    while (text[index - 1 - backslashCount] === "\\") backslashCount += 1;
    if (backslashCount % 2 === 0) return index;
    index = text.indexOf('"', index + 1);
  }
  return text.length;
}

/** Runs before `JSON.parse`, in which deep nesting exhausts the stack or the heap. */
function assertBalancedNesting(text: string): void {
  let depth = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') index = findStringEnd(text, index);
    else if (character === "{" || character === "[") depth += 1;
    else if (character === "}" || character === "]") depth -= 1;
    if (depth > MAX_DEPTH) throw new BackupError("tooDeep");
  }
  if (depth > 0) throw new BackupError("truncated");
}

/** Parses the text of a backup. For any other text, throws a `BackupError` that says what it is. */
export function parseBackupJson(fileText: string): unknown {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === "") throw new BackupError("empty");
  if (!/^[{[]/.test(text)) throw new BackupError(CSV_PATTERN.test(text) ? "csv" : "notJson");
  assertBalancedNesting(text);
  if (!APP_FIELD_PATTERN.test(text)) throw new BackupError("foreign");

  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError("damaged", "Some of its text is scrambled.");
  }
}
