/**
 * Matches a character outside ASCII, basic Cyrillic, kana, CJK ideographs and Hangul syllables.
 * Text without one skips Unicode normalization, which is the slowest step.
 */
const NORMALIZABLE_PATTERN = /[^ -~А-я、。ぁ-ゖァ-ー\u4e00-\u9fff\uac00-\ud7a3]/;

/**
 * Accents on Latin and Greek letters, and the optional dots of Cyrillic "ё". Marks in other scripts
 * distinguish letters (й and и, が and か), so they are kept.
 */
const ACCENTED_LETTER_PATTERN = /([a-zæøα-ωе])[\u0300-\u036f]+/g;

/** Characters that have no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  ı: "i",
  đ: "d",
  ð: "d",
  ħ: "h",
  þ: "th",
  ς: "σ",
  "‘": "'",
  "’": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
};
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

function removeAccents(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, "$1")
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENTS[character])
    .normalize("NFC");
}

/** Returns `text` without differences in letter case, accents, quotation marks or spacing. */
export function normalizeSearchText(text: string): string {
  if (!NORMALIZABLE_PATTERN.test(text) && !text.includes("  ")) return text.toLowerCase().trim();
  return removeAccents(text).replace(/\s+/g, " ").trim();
}
